import { cycleName, percentOf, scoreText } from '@fitness-benchmark-tracker/rules';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import RiseIn from '../../components/RiseIn';
import { MOVEMENT_ICONS } from '../../constants/icons';
import { useLoadUnit } from '../../data/units';
import { joinFacts, loadOf, NO_VALUE, resultText } from '../../utils/format';
import ScoreMarks from '../records/ScoreMarks';

const ResultRow = ({ movement, score, target, goal, judged }) => {
  const loadUnit = useLoadUnit();
  const row = { icon: MOVEMENT_ICONS[movement.id], title: movement.name };
  const goalText = goal !== null && !judged?.meetsGoal && `Goal ${goal}`;
  if (!score || score.hidden) {
    const why = score ? 'Hidden' : 'Not tested';
    return <ListRow {...row} subtitle={joinFacts(why, goalText)} value={NO_VALUE} />;
  }

  const { previous } = judged;
  const lines = [
    joinFacts(target && `${percentOf(score.value, target.targetValue)}% of target`, goalText),
    previous && `${cycleName(previous.cycleId)}: ${resultText(movement, previous, loadUnit)}`,
  ];
  return (
    <ListRow
      {...row}
      subtitle={lines.filter(Boolean).join('\n')}
      value={scoreText(movement, score.value)}
      valueLabel={loadOf(score, loadUnit)}
    >
      <ScoreMarks score={score} judged={judged} showsRecord={judged.setRecord}>
        {judged.meetsGoal && <Pill icon="flag-checkered" tone="success" label="Goal met" />}
      </ScoreMarks>
    </ListRow>
  );
};

/** A row for each of a quarter's `results`. */
const ResultRows = ({ results, ...heading }) => (
  <Group {...heading}>
    {results.map((result, order) => (
      <RiseIn key={result.movement.id} order={order + 1}>
        <ResultRow {...result} />
      </RiseIn>
    ))}
  </Group>
);

export default ResultRows;
