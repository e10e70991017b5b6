import { standingOf } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useMe } from '../../data/me';
import { refusalNote } from './standings';

const noteFor = ({ user, facility }) =>
  refusalNote(standingOf(user), facility) ??
  {
    none: {
      title: 'Choose your gym',
      message: 'Benchmarks, habits and the challenge open once your gym verifies you.',
      action: 'Find my gym',
    },
    pending: {
      title: 'Waiting for your gym',
      message: `Pending at ${facility?.name}. This opens as soon as a coach verifies you; Learn is open now.`,
      action: 'Check my request',
    },
  }[user.membershipStatus];

const MembershipLock = () => {
  const navigation = useNavigation();
  const { action, ...note } = noteFor(useMe());
  return (
    <EmptyState icon="lock-outline" {...note}>
      <Button label={action} onPress={() => navigation.navigate('Facility')} />
    </EmptyState>
  );
};

export default MembershipLock;
