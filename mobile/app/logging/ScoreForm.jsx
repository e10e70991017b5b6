import {
  scoreText,
  cycleName,
  isWeekOpen,
  personalRecord,
  scoreBefore,
  scoreInCycle,
  shiftCycle,
  shownLoadKg,
  suggestedLoadKg,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import DetailScreen from '../../components/DetailScreen';
import LeaveGuard from '../../components/LeaveGuard';
import StatTiles from '../../components/StatTiles';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { joinFacts, loadOf, NO_VALUE, resultText } from '../../utils/format';
import { ownTarget } from '../../utils/program';
import ReplaceDialog from './ReplaceDialog';
import SaveFooter from './SaveFooter';
import ScoreFields from './ScoreFields';
import { useScoreFields } from './useScoreFields';
import { useSaveScore } from './useSaveScore';

const ScoreForm = ({ movement, cycleId, onSaved }) => {
  const me = useMe();
  const loadUnit = useLoadUnit();
  const target = ownTarget(me, movement.id);
  const previous = scoreBefore(me.scores, movement.id, cycleId);
  const existing = scoreInCycle(me.scores, movement.id, cycleId);
  const isLate = cycleId !== me.cycle.id || !isWeekOpen(me.cycle, me.today);

  // Held still, so that a refresh never changes the load under the member's thumb.
  const [initial] = useState(() => ({
    loadKg: suggestedLoadKg(me.scores, movement.id, {
      recommendedLoadKg: shownLoadKg(movement, target, loadUnit),
    }),
  }));
  const fields = useScoreFields(movement, initial);
  const saving = useSaveScore({ movementId: movement.id, cycleId, onSaved });
  const submit = () => {
    const figures = fields.read();
    if (figures) saving.save(figures);
  };

  const tile = (label, score) => ({
    label,
    value: score ? scoreText(movement, score.value) : NO_VALUE,
    detail: score && loadOf(score, loadUnit),
  });
  const isLastQuarter = !previous || previous.cycleId === shiftCycle(cycleId, -1).id;
  const tiles = [
    tile(isLastQuarter ? 'Last quarter' : cycleName(previous.cycleId), previous),
    tile('PR', personalRecord(me.scores, movement.id)),
    target
      ? tile('Target', {
          value: target.targetValue,
          loadKg: shownLoadKg(movement, target, loadUnit),
        })
      : { ...tile('Target'), detail: 'No division' },
  ];

  return (
    <DetailScreen
      eyebrow={joinFacts(isLate ? 'Late entry' : 'Log score', cycleName(cycleId))}
      title={movement.name}
      summary={
        existing &&
        `You logged ${resultText(movement, existing, loadUnit)}. Saving asks before it replaces that.`
      }
      busy={saving.busy}
      footer={<SaveFooter label="Save score" error={saving.error} onPress={submit} />}
    >
      <StatTiles tiles={tiles} />
      <ScoreFields
        movement={movement}
        fields={fields}
        startAt={previous?.value ?? target?.targetValue}
        onSubmit={submit}
      />
      {saving.conflict && (
        <ReplaceDialog
          movement={movement}
          conflict={saving.conflict}
          scores={me.scores}
          onReplace={saving.replace}
          onCancel={saving.keepExisting}
        />
      )}
      <LeaveGuard when={fields.value.isChanged} />
    </DetailScreen>
  );
};

export default ScoreForm;
