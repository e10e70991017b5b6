import { View } from 'react-native';
import { corner, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** `tiles` is a list of `{ icon, value, label, detail }`. Inside a card they are `raised`. */
const StatTiles = ({ tiles, raised }) => {
  const styles = useStyles();
  return (
    <Row gap={10} wraps style={styles.tiles}>
      {tiles.map(({ icon, value, label, detail }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, value, detail].filter(Boolean).join(', ')}
          style={[styles.tile, raised && styles.raised]}
        >
          {icon && <Icon name={icon} size={18} />}
          <AppText kind="figure" centered>
            {value}
          </AppText>
          <AppText kind="label" tone="secondary" centered>
            {label}
          </AppText>
          {detail ? (
            <AppText kind="small" tone="secondary" centered>
              {detail}
            </AppText>
          ) : null}
        </View>
      ))}
    </Row>
  );
};

const useStyles = themedStyles((theme) => ({
  tiles: { alignItems: 'stretch', alignSelf: 'stretch' },
  raised: { backgroundColor: theme.raised, boxShadow: 'none' },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 3,
    paddingVertical: space.m,
    paddingHorizontal: space.xs,
    borderRadius: corner.l,
    backgroundColor: theme.card,
    boxShadow: theme.cardShadow,
  },
}));

export default StatTiles;
