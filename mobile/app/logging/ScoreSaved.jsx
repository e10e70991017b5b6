import { cycleName, MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import Row from '../../components/Row';
import { useMe } from '../../data/me';
import { joinFacts } from '../../utils/format';
import { unloggedMovements } from '../../utils/program';
import ScoreOutcome from '../records/ScoreOutcome';
import MovementChips from './MovementChips';

/** What a save came to, and the way `onward` to the next movement if one is left to test. */
const ScoreSaved = ({ answer, drafts, onward, onPick, onDone }) => {
  const { scores } = useMe();
  const { cycleId } = answer.score;
  const logged = MOVEMENTS.length - unloggedMovements(scores, cycleId).length;

  return (
    <DetailScreen
      eyebrow={joinFacts(cycleName(cycleId), `${logged} of ${MOVEMENTS.length} logged`)}
      title="Score saved"
      footer={
        <Row wraps>
          <Button kind={onward ? 'quiet' : 'primary'} grows label="Done" onPress={onDone} />
          {onward && <Button grows {...onward} />}
        </Row>
      }
    >
      <ScoreOutcome answer={answer} />
      <Card label="So far">
        <MovementChips scores={scores} drafts={drafts} cycleId={cycleId} onPick={onPick} />
      </Card>
    </DetailScreen>
  );
};

export default ScoreSaved;
