import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, space } from '../constants/theme';
import Button from './Button';
import EmptyState from './EmptyState';

/** Sits outside every provider, so what it draws relies on none of them. */
class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  componentDidCatch() {
    this.props.onCatch?.();
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          title="The app hit a problem"
          message={`Nothing that you saved is lost. ${error.message}`}
        >
          <Button label="Start again" onPress={() => this.setState({ error: null })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.l, backgroundColor: darkTheme.canvas },
});

export default ErrorBoundary;
