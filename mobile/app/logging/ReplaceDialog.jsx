import { cycleName, personalRecord, scoreText, withScore } from '@fitness-benchmark-tracker/rules';
import ConfirmDialog from '../../components/ConfirmDialog';
import StatTiles from '../../components/StatTiles';
import { useLoadUnit } from '../../data/units';
import { loadOf } from '../../utils/format';

const recordDrop = (scores, existing, value) => {
  const [before, after] = [existing, { ...existing, value, hidden: false }].map(
    (score) => personalRecord(withScore(scores, score), score.movementId)?.value,
  );
  return after < before && `Your PR would drop from ${before} to ${after}.`;
};

/**
 * Asks whether `request`'s figures replace the `existing` score, whose own are null when it is
 * hidden from a coach. Given the member's `scores`, it says when their PR would drop.
 */
const ReplaceDialog = ({
  movement,
  conflict: { existing, request },
  scores,
  title = `Replace your ${cycleName(existing.cycleId)} score?`,
  onReplace,
  onCancel,
  onDismiss,
}) => {
  const loadUnit = useLoadUnit();
  const tile = (label, score) => ({
    label,
    value: score.value === null ? 'Hidden' : scoreText(movement, score.value),
    detail: loadOf(score, loadUnit),
  });
  const notes = [
    existing.hidden
      ? 'The old score is hidden; the new one will show.'
      : 'The old value stays in its edit history.',
    scores && recordDrop(scores, existing, request.value),
  ];

  return (
    <ConfirmDialog
      icon="swap-horizontal"
      title={title}
      message={notes.filter(Boolean).join(' ')}
      cancelLabel="Keep old"
      confirmLabel="Replace"
      onConfirm={onReplace}
      onCancel={onCancel}
      onDismiss={onDismiss}
    >
      <StatTiles raised tiles={[tile('Old', existing), tile('New', request)]} />
    </ConfirmDialog>
  );
};

export default ReplaceDialog;
