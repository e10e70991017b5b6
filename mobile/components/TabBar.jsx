import { View } from 'react-native';
import { PAGE_WIDTH, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export const TAB_BAR_CLEARANCE = 76;

const ICONS = {
  Dashboard: 'home',
  Benchmarks: 'trophy',
  Habits: 'calendar-check',
  Learn: 'school',
  Profile: 'account',
};

const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.dock, { bottom: Math.max(insets.bottom, space.m) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ name }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`}
                size={24}
                tone={tone}
              />
              <AppText kind="small" tone={tone} inFixedShape numberOfLines={1} adjustsFontSizeToFit>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '88%',
    minWidth: 304,
    maxWidth: PAGE_WIDTH - 2 * space.xxl,
    paddingHorizontal: space.s,
    borderRadius: 32,
    backgroundColor: theme.isDark ? theme.raised : theme.card,
    boxShadow: theme.floatingShadow,
  },
  tab: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
  },
}));

export default TabBar;
