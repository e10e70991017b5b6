import { isStaff } from '@fitness-benchmark-tracker/rules';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import TabBar from '../../components/TabBar';
import { useMe } from '../../data/me';
import Benchmarks from '../tabs/Benchmarks';
import Dashboard from '../tabs/Dashboard';
import Habits from '../tabs/Habits';
import Learn from '../tabs/Learn';
import Profile from '../tabs/Profile';
import DrawnAhead from './DrawnAhead';
import { NO_HEADER } from './Navigation';

const Tab = createBottomTabNavigator();

// Staff are not asked for a division, since many never test.
const nextStep = ({ user, division }) => {
  if (isStaff(user)) return null;
  if (user.membershipStatus === 'none') return 'Facility';
  return user.membershipStatus === 'verified' && !division ? 'Division' : null;
};

/** Opens the step that the member still owes, once for each launch and cycle. */
const useNextStepPrompt = (navigation) => {
  const me = useMe();
  const screen = nextStep(me);
  const prompt = screen && `${screen} ${me.cycle.id}`;
  const lastPrompt = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (!prompt || prompt === lastPrompt.current) return;
      lastPrompt.current = prompt;
      navigation.navigate(screen);
    }, [navigation, prompt, screen]),
  );
};

const OPTIONS = { ...NO_HEADER, lazy: false };

const drawAhead = ({ children }) => <DrawnAhead>{children}</DrawnAhead>;
const drawTabBar = (props) => <TabBar {...props} />;

const Tabs = ({ navigation }) => {
  useNextStepPrompt(navigation);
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
