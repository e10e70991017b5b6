import { isVerified } from '@fitness-benchmark-tracker/rules';
import Card from '../../components/Card';
import Group from '../../components/Group';
import { useMe } from '../../data/me';
import AccountActions from '../account/AccountActions';
import DivisionRow from '../division/DivisionRow';
import ExportMine from '../exports/ExportMine';
import HealthSetting from '../health/HealthSetting';
import UnitSwitch from '../logging/UnitSwitch';
import MembershipRows from '../membership/MembershipRows';
import Reminders from '../reminders/Reminders';
import StaffRow from '../staff/StaffRow';
import TabScreen from './TabScreen';

const Profile = () => {
  const { user } = useMe();

  return (
    <TabScreen eyebrow={user.email} title="Profile">
      <Group>
        <StaffRow />
        <MembershipRows />
        <DivisionRow />
      </Group>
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
