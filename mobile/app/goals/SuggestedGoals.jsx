import {
  cycleName,
  movementById,
  personalRecord,
  scoreText,
} from '@fitness-benchmark-tracker/rules';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import EmptyState from '../../components/EmptyState';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import RiseIn from '../../components/RiseIn';
import Row from '../../components/Row';
import WriteNotice from '../../components/WriteNotice';
import { MOVEMENT_ICONS } from '../../constants/icons';
import { useSetGoals } from '../../data/goals';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { haptics } from '../../services/haptics';
import { resultText } from '../../utils/format';
import CycleTurnedNotice from '../recap/CycleTurnedNotice';
import { suggestionsFor } from './suggestions';

const SuggestionRow = ({ movementId, targetValue }) => {
  const movement = movementById(movementId);
  const record = personalRecord(useMe().scores, movementId);
  const loadUnit = useLoadUnit();
  return (
    <ListRow
      icon={MOVEMENT_ICONS[movementId]}
      title={movement.name}
      subtitle={record ? `PR ${resultText(movement, record, loadUnit)}` : 'Your division’s target'}
      value={scoreText(movement, targetValue)}
      valueLabel="Goal"
    />
  );
};

/** Goals that one tap accepts. With `opensCycle` it is the last step of a new cycle. */
const SuggestedGoals = ({ navigation, route }) => {
  const me = useMe();
  const write = useSetGoals({
    onSaved: () => {
      haptics.commit();
      navigation.goBack();
    },
  });
  // The accepted goals stay in view while the screen slides away.
  const goals = write.status === 'saved' ? write.input.goals : suggestionsFor(me);

  const footer = (
    <>
      <WriteNotice write={write} />
      {goals.length > 0 && (
        <Button label="Accept goals" onPress={() => write.run({ cycleId: me.cycle.id, goals })} />
      )}
      {route.params?.opensCycle && !write.error && (
        <Row wraps>
          <Button kind="quiet" grows label="Not now" onPress={navigation.goBack} />
          <Button
            kind="quiet"
            grows
            label="Set my own"
            onPress={() => navigation.replace('Goals')}
          />
        </Row>
      )}
    </>
  );

  return (
    <DetailScreen
      eyebrow={cycleName(me.cycle.id)}
      title="Suggested goals"
      summary="Each is a small step past your PR. You can change them all quarter."
      busy={write.busy}
      footer={footer}
    >
      <CycleTurnedNotice subject="A goal saved" />
      <Group>
        {goals.map((goal, order) => (
          <RiseIn key={goal.movementId} order={order}>
            <SuggestionRow {...goal} />
          </RiseIn>
        ))}
      </Group>
      {goals.length === 0 && (
        <EmptyState
          icon="flag-checkered"
          title="Nothing left to suggest"
          message="Your goals are set. Change them from Benchmarks."
        />
      )}
    </DetailScreen>
  );
};

export default SuggestedGoals;
