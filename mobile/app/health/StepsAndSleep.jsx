import {
  checkNumber,
  HABIT_LIMITS,
  readNumber,
  weekdayDate,
} from '@fitness-benchmark-tracker/rules';
import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import LeaveGuard from '../../components/LeaveGuard';
import Notice from '../../components/Notice';
import NumberField from '../../components/NumberField';
import WriteNotice from '../../components/WriteNotice';
import { useHabitDay, useTypeFigures } from '../../data/habits';
import { changedFields } from '../../data/write';
import { allValid, useField } from '../../utils/useField';
import { useHealth } from './HealthProvider';

const HOURS = { label: 'Sleep', min: 0, max: 24, unit: 'hours', whole: false };
const MINUTES = { label: 'Minutes', min: 0, max: 59, unit: 'minutes', whole: true };

/** `problemWith(value)` can find fault with a number that is within its own limit. */
const useFigure = (limit, figure, problemWith) => {
  const field = useField(String(figure ?? ''), (text) => {
    const { value, problem } = readNumber(limit, text, { optional: true });
    return { value, problem: problem ?? problemWith?.(value) };
  });
  return { ...field, input: { ...field.input, limit } };
};

const sleepFrom = (hours, minutes) =>
  hours === null && minutes === null ? null : Math.round(hours * 60 + minutes);

const SyncNote = ({ isTypedIn }) => {
  const { status, storeName } = useHealth();
  if (status !== 'connected') return null;
  const lead = isTypedIn ? 'This day no longer syncs' : 'Once you save, this day stops syncing';
  return (
    <Notice message={`${lead} from ${storeName}. Clear both steps and sleep to sync it again.`} />
  );
};

const StepsAndSleep = ({ navigation, route }) => {
  // As it stood on opening, so that a sync meanwhile is not mistaken for typing.
  const [day] = useState(useHabitDay(route.params.date));
  const { syncDay } = useHealth();
  const write = useTypeFigures({ onSaved: () => syncDay(day.date) });

  const hasSleep = day.sleepMinutes !== null;
  const steps = useFigure(HABIT_LIMITS.steps, day.steps);
  const hours = useFigure(HOURS, hasSleep ? Math.floor(day.sleepMinutes / 60) : null);
  const minutes = useFigure(
    MINUTES,
    hasSleep ? day.sleepMinutes % 60 : null,
    (value) => checkNumber(HOURS, sleepFrom(hours.value ?? 0, value) / 60)?.reason,
  );
  const fields = [steps, hours, minutes];

  const save = () => {
    if (!allValid(...fields)) return;
    const figures = { steps: steps.value, sleepMinutes: sleepFrom(hours.value, minutes.value) };
    write.run({ date: day.date, values: changedFields(figures, day) });
  };

  // After a draw, by which time the guard has stood down.
  const isSaved = write.status === 'saved';
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <DetailScreen
      eyebrow={weekdayDate(day.date)}
      title="Steps and sleep"
      summary="Leave a figure blank if you do not have it."
      footer={<Button label="Save" onPress={save} />}
    >
      <LeaveGuard when={!isSaved && fields.some(({ isChanged }) => isChanged)} />
      <SyncNote isTypedIn={day.source === 'manual'} />
      <WriteNotice write={write} />
      <Card>
        <NumberField
          label="Steps"
          step={500}
          startAt={5000}
          onSubmitEditing={save}
          {...steps.input}
        />
      </Card>
      <Card>
        <NumberField label="Sleep hours" startAt={7} onSubmitEditing={save} {...hours.input} />
        <NumberField label="Sleep minutes" step={15} onSubmitEditing={save} {...minutes.input} />
      </Card>
    </DetailScreen>
  );
};

export default StepsAndSleep;
