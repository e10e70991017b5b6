import {
  scoreText,
  countText,
  cycleName,
  MOVEMENTS,
  scoreBefore,
  scoreInCycle,
} from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import RiseIn from '../../components/RiseIn';
import { MOVEMENT_ICONS } from '../../constants/icons';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { loadOf, resultText } from '../../utils/format';
import OutcomeNotice from '../records/OutcomeNotice';
import ScoreMarks from '../records/ScoreMarks';

const verdict = (results) => {
  const compared = results.filter(({ score, previous }) => previous && !score.hidden);
  if (compared.length === 0) return 'This is your baseline. Next quarter is measured against it.';
  const improved = compared.filter(({ score, previous }) => score.value > previous.value);
  return `Up on ${improved.length} of ${countText(compared.length, 'movement')} since your last test.`;
};

/** The week against the quarter before. `answer` is the save that has just completed it, if any. */
const WeekResults = ({ cycleId, answer }) => {
  const navigation = useNavigation();
  const { scores } = useMe();
  const loadUnit = useLoadUnit();
  const results = MOVEMENTS.map((movement) => ({
    movement,
    score: scoreInCycle(scores, movement.id, cycleId),
    previous: scoreBefore(scores, movement.id, cycleId),
  })).filter(({ score }) => score);

  return (
    <DetailScreen
      eyebrow={`${cycleName(cycleId)} · all four logged`}
      title="Your week"
      summary={verdict(results)}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      {answer && <OutcomeNotice answer={answer} />}
      <Group>
        {results.map(({ movement, score, previous }, order) => (
          <RiseIn key={movement.id} order={order}>
            <ListRow
              icon={MOVEMENT_ICONS[movement.id]}
              title={movement.name}
              subtitle={
                previous
                  ? `${cycleName(previous.cycleId)}: ${resultText(movement, previous, loadUnit)}`
                  : 'First score'
              }
              value={scoreText(movement, score.value)}
              valueLabel={loadOf(score, loadUnit)}
            >
              <ScoreMarks movement={movement} score={score} scores={scores} />
            </ListRow>
          </RiseIn>
        ))}
      </Group>
    </DetailScreen>
  );
};

export default WeekResults;
