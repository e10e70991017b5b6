import {
  scoreText,
  cycleName,
  fullDate,
  gapToGoal,
  MOVEMENTS,
  personalRecord,
  readNumber,
  scoreLimit,
} from '@fitness-benchmark-tracker/rules';
import { useEffect, useState } from 'react';
import AppText from '../../components/AppText';
import BusyOverlay from '../../components/BusyOverlay';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import LeaveGuard from '../../components/LeaveGuard';
import Notice from '../../components/Notice';
import NumberField from '../../components/NumberField';
import WriteNotice from '../../components/WriteNotice';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { useSetGoal } from '../../data/goals';
import { haptics } from '../../services/haptics';
import { resultText } from '../../utils/format';
import { nextRecordText, ownGoal, ownTarget } from '../../utils/program';
import { useField } from '../../utils/useField';

const progressText = (movement, goal, record) => {
  if (goal === null) return 'No goal yet';
  const gap = gapToGoal(goal, record);
  return gap === 0 ? 'Goal reached' : `${scoreText(movement, gap)} to go`;
};

const GoalCard = ({ movement, setUnsaved }) => {
  const me = useMe();
  const loadUnit = useLoadUnit();
  const goal = ownGoal(me, movement.id);
  const record = personalRecord(me.scores, movement.id);
  const field = useField(String(goal ?? ''), (text) => readNumber(scoreLimit(movement), text));
  const isUnsaved = field.isChanged && field.value !== goal;

  useEffect(() => {
    setUnsaved((unsaved) => ({ ...unsaved, [movement.id]: isUnsaved }));
  }, [setUnsaved, movement.id, isUnsaved]);

  const write = useSetGoal({
    onSaved: () => {
      field.reset();
      haptics.commit();
    },
  });
  const save = () =>
    field.check() && write.run({ movementId: movement.id, targetValue: field.value });

  return (
    <Card
      label={movement.name}
      aside={record ? `PR ${resultText(movement, record, loadUnit)}` : 'No PR yet'}
    >
      <AppText kind="heading" aria-live="polite">
        {progressText(movement, goal, record)}
      </AppText>
      {record && (
        <AppText kind="note" tone="secondary">
          {nextRecordText(me.scores, movement)}
        </AppText>
      )}
      {goal !== null && goal < record?.value && (
        <Notice message={`This goal is below your PR of ${scoreText(movement, record.value)}.`} />
      )}
      <NumberField
        label="Goal"
        name={`${movement.name} goal`}
        limit={scoreLimit(movement)}
        startAt={record ? record.value + 1 : ownTarget(me, movement.id)?.targetValue}
        onSubmitEditing={save}
        {...field.input}
      />
      <WriteNotice write={write} />
      {isUnsaved && (
        <Button label="Save goal" aria-label={`Save goal: ${movement.name}`} onPress={save} />
      )}
      {write.busy && <BusyOverlay />}
    </Card>
  );
};

const Goals = () => {
  const { cycle } = useMe();
  // Gathered here, so that leaving asks once however many cards were typed in.
  const [unsaved, setUnsaved] = useState({});
  return (
    <DetailScreen
      eyebrow={cycleName(cycle.id)}
      title="Goals"
      summary={`Counted from your PR. Change them until ${fullDate(cycle.endDate)}.`}
    >
      {MOVEMENTS.map((movement) => (
        <GoalCard key={`${cycle.id} ${movement.id}`} movement={movement} setUnsaved={setUnsaved} />
      ))}
      <LeaveGuard when={Object.values(unsaved).includes(true)} />
    </DetailScreen>
  );
};

export default Goals;
