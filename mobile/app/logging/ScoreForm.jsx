import { cycleName, meetsGoal, scoreInCycle, scoreText } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import LeaveGuard from '../../components/LeaveGuard';
import Pill from '../../components/Pill';
import { useDraftState, useDraftStore } from '../../data/drafts';
import { useMe } from '../../data/me';
import { draftKey } from '../../data/scoreDrafts';
import { conflictOf, useLogScore } from '../../data/scores';
import { useLoadUnit } from '../../data/units';
import { hasFields } from '../../data/write';
import { joinFacts, resultText } from '../../utils/format';
import Clock from '../clock/Clock';
import MarkTiles from './MarkTiles';
import { lateEntryFor } from './lateEntry';
import ReplaceDialog from './ReplaceDialog';
import SaveFooter from './SaveFooter';
import ScoreFields from './ScoreFields';
import { useMarks } from './useMarks';
import { useDraftedFields } from './useScoreFields';

const GoalPill = ({ movement, goal, typed }) => {
  const label = `Goal ${scoreText(movement, goal)}`;
  return meetsGoal({ value: typed }, goal) ? (
    <Pill icon="check" tone="success" label={`${label} · met`} />
  ) : (
    <Pill icon="flag-checkered" label={label} />
  );
};

/** One movement's form. `onward` is the way on that it offers when a save is slow or fails. */
const ScoreForm = ({ movement, cycleId, onward, onSaved }) => {
  const navigation = useNavigation();
  const me = useMe();
  const loadUnit = useLoadUnit();
  const drafts = useDraftStore();
  const isKept = useDraftState((state) => state.isKept);
  const marks = useMarks(movement, cycleId);
  const slot = { cycleId, movementId: movement.id };
  const fields = useDraftedFields(movement, draftKey(slot), marks.suggestedKg);
  const write = useLogScore({ onSaved });
  const [isTiming, setTiming] = useState(false);
  const existing = scoreInCycle(me.scores, movement.id, cycleId);
  const conflict = conflictOf(write);

  // The form comes back new, and so with its value focused.
  if (isTiming) {
    const stop = () => setTiming(false);
    return <Clock movement={movement} aim={marks.aim} onEnd={stop} onCancel={stop} />;
  }

  const submit = () => {
    const figures = fields.read();
    if (!figures) return;
    // Trying a replace again does not ask twice.
    const isRetry = write.canRetry || write.busy;
    if (isRetry && hasFields(write.input, figures)) write.retry();
    else write.run({ ...slot, ...figures });
  };
  const keepOld = () => {
    drafts.remove(draftKey(slot));
    write.reset();
  };

  return (
    <DetailScreen
      eyebrow={joinFacts(
        lateEntryFor(me, cycleId) ? 'Late entry' : 'Log score',
        cycleName(cycleId),
      )}
      title={movement.name}
      summary={
        existing &&
        `You logged ${resultText(movement, existing, loadUnit)}. Saving asks before it replaces that.`
      }
      footer={
        <SaveFooter write={write} onward={onward} onSave={submit} onClock={() => setTiming(true)} />
      }
    >
      <MarkTiles movement={movement} marks={marks} />
      <ScoreFields
        movement={movement}
        fields={fields}
        startAt={marks.previous?.value ?? marks.target?.value}
        aside={
          marks.goal > 0 && (
            <GoalPill movement={movement} goal={marks.goal} typed={fields.value.value} />
          )
        }
        onSubmit={submit}
      />
      <Button
        kind="link"
        compact
        icon="book-open-variant"
        label="Standards and scaling"
        onPress={() => navigation.navigate('Guide', { movementId: movement.id })}
      />
      {conflict && (
        <ReplaceDialog
          movement={movement}
          conflict={conflict}
          scores={me.scores}
          onReplace={() => write.run({ ...conflict.request, replace: true })}
          onCancel={keepOld}
          onDismiss={write.reset}
        />
      )}
      <LeaveGuard when={fields.isChanged && !isKept} />
    </DetailScreen>
  );
};

export default ScoreForm;
