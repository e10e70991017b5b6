import { isStaff, standingOf } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useMe } from '../../data/me';
import { joinFacts } from '../../utils/format';
import { STANDING_NAMES } from './standings';

const MembershipRows = () => {
  const navigation = useNavigation();
  const { user, facility } = useMe();
  return (
    <>
      <ListRow
        icon="account"
        title={user.name ?? 'Add your name'}
        subtitle="Your name, and what staff can see"
        onPress={() => navigation.navigate('Name')}
      />
      <ListRow
        icon="map-marker"
        title={facility?.name ?? 'Choose your gym'}
        subtitle={joinFacts(
          isStaff(user) ? 'Staff' : STANDING_NAMES[standingOf(user)],
          user.membershipNumber,
        )}
        onPress={isStaff(user) ? undefined : () => navigation.navigate('Facility')}
      />
    </>
  );
};

export default MembershipRows;
