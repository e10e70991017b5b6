import { scoreText, movementById, personalRecord } from '@fitness-benchmark-tracker/rules';
import Notice from '../../components/Notice';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { joinFacts, resultText } from '../../utils/format';
import NewRecords from './NewRecords';

const recordNote = (movement, { score, previousBest }, record) => {
  if (!record || score.value === 0) return null;
  if (record.value < previousBest) return `Your PR is now ${scoreText(movement, record.value)}`;
  if (score.value === previousBest) return 'Matched your PR';
  return `${scoreText(movement, record.value - score.value)} short of your PR`;
};

/** What a save did: the banner for a new PR, and otherwise a quiet line. */
const OutcomeNotice = ({ answer }) => {
  const { scores } = useMe();
  const loadUnit = useLoadUnit();
  const movement = movementById(answer.score.movementId);
  if (answer.newRecord) return <NewRecords movementId={movement.id} />;
  return (
    <Notice
      tone="success"
      title={joinFacts(`${movement.name} saved`, resultText(movement, answer.score, loadUnit))}
      message={recordNote(movement, answer, personalRecord(scores, movement.id))}
    />
  );
};

export default OutcomeNotice;
