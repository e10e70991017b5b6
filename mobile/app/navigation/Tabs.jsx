import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../../components/TabBar';
import { useNextStepPrompt } from '../recap/useNextStepPrompt';
import Benchmarks from '../tabs/Benchmarks';
import Dashboard from '../tabs/Dashboard';
import Habits from '../tabs/Habits';
import Learn from '../tabs/Learn';
import Profile from '../tabs/Profile';
import DrawnAhead from './DrawnAhead';
import { NO_HEADER } from './Navigation';

const Tab = createBottomTabNavigator();

const OPTIONS = { ...NO_HEADER, lazy: false };

const drawAhead = ({ children }) => <DrawnAhead>{children}</DrawnAhead>;
const drawTabBar = (props) => <TabBar {...props} />;

const Tabs = () => {
  useNextStepPrompt();
  return (
    <Tab.Navigator screenOptions={OPTIONS} screenLayout={drawAhead} tabBar={drawTabBar}>
      <Tab.Screen name="Dashboard" component={Dashboard} />
      <Tab.Screen name="Benchmarks" component={Benchmarks} />
      <Tab.Screen name="Habits" component={Habits} />
      <Tab.Screen name="Learn" component={Learn} />
      <Tab.Screen name="Profile" component={Profile} />
    </Tab.Navigator>
  );
};

export default Tabs;
