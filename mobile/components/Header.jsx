import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import AppText from './AppText';
import Fill from './Fill';
import IconButton from './IconButton';
import Row from './Row';

/** With `onBack` it is a detail header; without, a tab's. */
const Header = ({ eyebrow, title, summary, action, onBack }) => (
  <View style={styles.header}>
    <Row>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="chevron-left" label="Back" onPress={onBack} />
        </View>
      )}
      <Fill>
        {eyebrow ? (
          <AppText kind="eyebrow" tone="secondary">
            {eyebrow}
          </AppText>
        ) : null}
        <AppText kind={onBack ? 'title' : 'largeTitle'} role="heading" aria-level={1}>
          {title}
        </AppText>
      </Fill>
      {action}
    </Row>
    {summary ? (
      <AppText kind="note" tone="secondary">
        {summary}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  header: { gap: space.s, paddingHorizontal: space.xs, paddingBottom: space.xs },
  back: { marginLeft: -space.xs, marginRight: space.xs },
});

export default Header;
