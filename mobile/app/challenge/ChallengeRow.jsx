import { counted } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useCycleSessions } from './useSessions';

const ChallengeRow = () => {
  const navigation = useNavigation();
  const { length } = useCycleSessions();
  return (
    <ListRow
      icon="fire"
      title="Challenge"
      subtitle={`${counted(length, 'session')} this cycle`}
      onPress={() => navigation.navigate('Challenge')}
    />
  );
};

export default ChallengeRow;
