import { memo } from 'react';
import { View } from 'react-native';
import { PAGE_WIDTH, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export const TAB_BAR_CLEARANCE = 76;

const ICONS = {
  Dashboard: { selected: 'home', other: 'home-outline' },
  Benchmarks: { selected: 'trophy', other: 'trophy-outline' },
  Habits: { selected: 'calendar-check', other: 'calendar-check-outline' },
  Learn: { selected: 'school', other: 'school-outline' },
  Profile: { selected: 'account', other: 'account-outline' },
};

const Tab = memo(function Tab({ route: { key, name }, isSelected, navigation }) {
  const tone = isSelected ? 'accent' : 'secondary';
  // Screens listen for this, such as to scroll to the top when their own tab is tapped.
  const press = () => {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  };

  return (
    <Touchable role="tab" aria-selected={isSelected} style={useStyles().tab} onPress={press}>
      <Icon name={ICONS[name][isSelected ? 'selected' : 'other']} size={24} tone={tone} />
      <AppText kind="small" tone={tone} inFixedShape numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </AppText>
    </Touchable>
  );
});

const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.dock, { bottom: Math.max(insets.bottom, space.m) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            route={route}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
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
