import { isStaff } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../data/me';
import WaitingRow from './WaitingRow';

/** The way in to the staff tools. It draws nothing for a member. */
const StaffRow = () => {
  const navigation = useNavigation();
  const { user, facility } = useMe();
  return (
    isStaff(user) && (
      <WaitingRow
        icon="whistle"
        title="Staff tools"
        subtitle={facility.name}
        onPress={() => navigation.navigate('StaffHome')}
      />
    )
  );
};

export default StaffRow;
