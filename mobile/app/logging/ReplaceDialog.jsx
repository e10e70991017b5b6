import { scoreText, cycleName, personalRecord, withScore } from '@fitness-benchmark-tracker/rules';
import ConfirmDialog from '../../components/ConfirmDialog';
import StatTiles from '../../components/StatTiles';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { loadOf } from '../../utils/format';

const ReplaceDialog = ({ movement, conflict: { existing, request }, onReplace, onCancel }) => {
  const { scores } = useMe();
  const loadUnit = useLoadUnit();
  const before = personalRecord(withScore(scores, existing), movement.id);
  const after = personalRecord(
    withScore(scores, { ...existing, value: request.value, hidden: false }),
    movement.id,
  );
  const tile = (label, score) => ({
    label,
    value: scoreText(movement, score.value),
    detail: loadOf(score, loadUnit),
  });

  const notes = [
    existing.hidden
      ? 'The old score is hidden; the new one will show.'
      : 'The old value stays in its edit history.',
    after.value < before?.value && `Your PR would drop from ${before.value} to ${after.value}.`,
  ];

  return (
    <ConfirmDialog
      icon="swap-horizontal"
      title={`Replace your ${cycleName(existing.cycleId)} score?`}
      message={notes.filter(Boolean).join(' ')}
      cancelLabel="Keep old"
      confirmLabel="Replace"
      onConfirm={onReplace}
      onCancel={onCancel}
    >
      <StatTiles raised tiles={[tile('Old', existing), tile('New', request)]} />
    </ConfirmDialog>
  );
};

export default ReplaceDialog;
