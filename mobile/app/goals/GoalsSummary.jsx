import { cycleName, MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useMe } from '../../data/me';
import { goalProgress } from './goalProgress';

/** One row that says how near each goal is, and opens Goals. */
const GoalsSummary = () => {
  const navigation = useNavigation();
  const me = useMe();
  const lines = MOVEMENTS.flatMap((movement) => {
    const { goal, text } = goalProgress(me, movement);
    return goal === null ? [] : `${movement.name} ${goal} · ${text}`;
  });
  return (
    <ListRow
      icon="flag-checkered"
      title="Goals"
      subtitle={lines.join('\n') || `None set for ${cycleName(me.cycle.id)} yet`}
      onPress={() => navigation.navigate('Goals')}
    />
  );
};

export default GoalsSummary;
