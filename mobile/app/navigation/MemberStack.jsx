import { isVerified } from '@fitness-benchmark-tracker/rules';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMe } from '../../context/MeContext';
import Challenge from '../challenge/Challenge';
import StepsAndSleep from '../habits/StepsAndSleep';
import Guide from '../learn/Guide';
import Division from '../membership/Division';
import Facility from '../membership/Facility';
import { useScheduledReminders } from '../profile/useScheduledReminders';
import EditScore from '../scores/EditScore';
import Goals from '../scores/Goals';
import LogScore from '../scores/LogScore';
import Movement from '../scores/Movement';
import WeekSummary from '../scores/WeekSummary';
import LateEntry from '../staff/LateEntry';
import PendingMembers from '../staff/PendingMembers';
import ProgramEditor from '../staff/ProgramEditor';
import TargetEditor from '../staff/TargetEditor';
import WeekEditor from '../staff/WeekEditor';
import Navigation, { NO_HEADER } from './Navigation';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const FOR_EVERYONE = { Tabs, Facility, Guide };
const FOR_VERIFIED = {
  Division,
  LogScore,
  WeekSummary,
  Movement,
  EditScore,
  Goals,
  StepsAndSleep,
  Challenge,
};
const FOR_STAFF = { PendingMembers, WeekEditor, LateEntry, ProgramEditor, TargetEditor };

// A screen that leaves the list closes by itself, so losing a right never strands anyone on it.
const MemberStack = () => {
  const { user } = useMe();
  useScheduledReminders();
  const screens = {
    ...FOR_EVERYONE,
    ...(isVerified(user) && FOR_VERIFIED),
    ...(user.role === 'staff' && FOR_STAFF),
  };

  return (
    <Navigation home="Tabs">
      <Stack.Navigator screenOptions={NO_HEADER}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </Navigation>
  );
};

export default MemberStack;
