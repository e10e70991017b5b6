import { View } from 'react-native';
import { corner, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Fill from './Fill';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

/** A row that is its own card. `children` go under the subtitle, and `trailing` at the right. */
const ListRow = ({
  icon,
  name,
  title,
  subtitle,
  value,
  valueLabel,
  trailing,
  onPress,
  children,
}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container aria-label={name} style={styles.row} onPress={onPress}>
      {icon && <IconDisc name={icon} />}
      <Fill style={styles.words}>
        <AppText kind="headline">{title}</AppText>
        {subtitle ? (
          <AppText kind="note" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Fill>
      {value !== undefined && (
        <View style={styles.value}>
          <AppText kind="figure">{value}</AppText>
          <AppText kind="label" tone="secondary">
            {valueLabel}
          </AppText>
        </View>
      )}
      {trailing}
      {onPress && value === undefined && <Icon name="chevron-right" tone="secondary" />}
    </Container>
  );
};

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.m,
    minHeight: 60,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    borderRadius: corner.m,
    backgroundColor: theme.card,
    boxShadow: theme.cardShadow,
  },
  words: { minWidth: '45%' },
  value: { alignItems: 'flex-end', gap: 2 },
}));

export default ListRow;
