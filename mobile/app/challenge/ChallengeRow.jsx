import { countText } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useCycleSessions } from '../../data/challenge';

const ChallengeRow = () => {
  const navigation = useNavigation();
  const { length } = useCycleSessions();
  return (
    <ListRow
      icon="fire"
      title="Challenge"
      subtitle={`${countText(length, 'session')} this cycle`}
      onPress={() => navigation.navigate('Challenge')}
    />
  );
};

export default ChallengeRow;
