import { countText } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useCycleSessionCount } from '../../data/challenge';

const ChallengeRow = () => {
  const navigation = useNavigation();
  const count = useCycleSessionCount();
  return (
    <ListRow
      icon="fire"
      title="Challenge"
      subtitle={`${countText(count, 'session')} this cycle`}
      onPress={() => navigation.navigate('Challenge')}
    />
  );
};

export default ChallengeRow;
