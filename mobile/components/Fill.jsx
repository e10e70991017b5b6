import { StyleSheet, View } from 'react-native';

/** The part of a row that takes the room left over. */
const Fill = ({ style, ...props }) => <View style={[styles.fill, style]} {...props} />;

const styles = StyleSheet.create({ fill: { flex: 1, gap: 2 } });

export default Fill;
