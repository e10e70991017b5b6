import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import DrawnInTurn from '../../components/DrawnInTurn';
import TabBar from '../../components/TabBar';
import { LaggingMe } from '../../data/me';
import { useNextStepPrompt } from '../recap/useNextStepPrompt';
import { NO_HEADER } from './Navigation';

const Tab = createBottomTabNavigator();

const TABS = {
  Dashboard: () => require('../tabs/Dashboard').default,
  Benchmarks: () => require('../tabs/Benchmarks').default,
  Habits: () => require('../tabs/Habits').default,
  Learn: () => require('../tabs/Learn').default,
  Profile: () => require('../tabs/Profile').default,
};

const OPTIONS = { ...NO_HEADER, lazy: false };

// A tab out of sight is built and kept current in the background, so a visit only has to show it.
const DrawnAhead = ({ children }) => {
  const isFocused = useIsFocused();
  return (
    <LaggingMe lags={!isFocused}>
      <DrawnInTurn isNeeded={isFocused}>{children}</DrawnInTurn>
    </LaggingMe>
  );
};

const drawAhead = ({ children }) => <DrawnAhead>{children}</DrawnAhead>;
const drawTabBar = (props) => <TabBar {...props} />;

const Tabs = () => {
  useNextStepPrompt();
  return (
    <Tab.Navigator screenOptions={OPTIONS} screenLayout={drawAhead} tabBar={drawTabBar}>
      {Object.entries(TABS).map(([name, getComponent]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
};

export default Tabs;
