import { isVerified } from '@fitness-benchmark-tracker/rules';
import Card from '../../components/Card';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import { useMe } from '../../data/me';
import { joinFacts } from '../../utils/format';
import AccountActions from '../account/AccountActions';
import DivisionRow from '../division/DivisionRow';
import ExportMine from '../exports/ExportMine';
import HealthSetting from '../health/HealthSetting';
import UnitSwitch from '../logging/UnitSwitch';
import Reminders from '../reminders/Reminders';
import TabScreen from './TabScreen';

const STATUS_NAMES = {
  none: 'Not requested',
  pending: 'Pending',
  verified: 'Verified',
  rejected: 'Rejected',
};

const STAFF_TOOLS = [
  {
    screen: 'PendingMembers',
    icon: 'account-check',
    title: 'Pending members',
    subtitle: 'Approve or reject',
  },
  {
    screen: 'WeekEditor',
    icon: 'calendar-edit',
    title: 'Benchmark week',
    subtitle: 'Move its dates',
  },
  {
    screen: 'LateEntry',
    icon: 'clock-plus-outline',
    title: 'Late entry',
    subtitle: 'Let a member log after the week',
  },
  {
    screen: 'ProgramEditor',
    icon: 'bullseye-arrow',
    title: 'Targets and guides',
    subtitle: 'For each movement and division',
  },
];

const Profile = ({ navigation }) => {
  const { user, facility } = useMe();
  const isStaff = user.role === 'staff';

  return (
    <TabScreen eyebrow={user.email} title="Profile">
      <Group>
        <ListRow
          icon="map-marker"
          title={facility?.name ?? 'Choose your gym'}
          subtitle={joinFacts(
            isStaff ? 'Staff' : STATUS_NAMES[user.membershipStatus],
            user.membershipNumber,
          )}
          onPress={isStaff ? undefined : () => navigation.navigate('Facility')}
        />
        <DivisionRow />
      </Group>
      {isStaff && (
        <Group label="Staff">
          {STAFF_TOOLS.map(({ screen, ...row }) => (
            <ListRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
          ))}
        </Group>
      )}
      <Group label="Settings">
        <Card>
          <UnitSwitch />
        </Card>
        {isVerified(user) && <HealthSetting />}
        {isVerified(user) && <Reminders />}
      </Group>
      <AccountActions>
        <ExportMine />
      </AccountActions>
    </TabScreen>
  );
};

export default Profile;
