import {
  checkNumber,
  HABIT_LIMITS,
  readNumber,
  weekdayDate,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import FailureNotice from '../../components/FailureNotice';
import NumberField from '../../components/NumberField';
import { useAction } from '../../utils/useAction';
import { allValid, useField } from '../../utils/useField';
import { useEditHabitDay, useHabitDays } from '../../data/habits';

const HOURS = { label: 'Sleep', min: 0, max: 24, unit: 'hours', whole: false };
const MINUTES = { label: 'Minutes', min: 0, max: 59, unit: 'minutes', whole: true };

const useFigure = (limit, figure) => {
  const field = useField(String(figure ?? ''), (text) =>
    readNumber(limit, text, { optional: true }),
  );
  return { ...field, input: { ...field.input, limit } };
};

const sleepFrom = (hours, minutes) =>
  hours === null && minutes === null ? null : Math.round(hours * 60 + minutes);

const StepsAndSleep = ({ navigation, route }) => {
  const { dayOn } = useHabitDays();
  // As it stood on opening, so that a sync meanwhile is not mistaken for typing.
  const [day] = useState(() => dayOn(route.params.date));
  const editDay = useEditHabitDay();
  const hasSleep = day.sleepMinutes !== null;
  const steps = useFigure(HABIT_LIMITS.steps, day.steps);
  const hours = useFigure(HOURS, hasSleep ? Math.floor(day.sleepMinutes / 60) : null);
  const minutes = useFigure(MINUTES, hasSleep ? day.sleepMinutes % 60 : null);

  const save = useAction(async () => {
    if (!allValid(steps, hours, minutes)) return;
    const sleepMinutes = sleepFrom(hours.value, minutes.value);
    const refused = checkNumber(HABIT_LIMITS.sleepMinutes, sleepMinutes ?? 0);
    if (refused) throw new Error(refused.reason);
    await editDay(day.date, () => ({
      ...(steps.value !== day.steps && { steps: steps.value }),
      ...(sleepMinutes !== day.sleepMinutes && { sleepMinutes }),
    }));
    navigation.goBack();
  });

  return (
    <DetailScreen
      eyebrow={weekdayDate(day.date)}
      title="Steps and sleep"
      summary="A sync never overwrites a day that you type in. Clear both to sync it again."
      footer={<Button label="Save" onPress={save.run} />}
    >
      <FailureNotice error={save.error} />
      <Card>
        <NumberField
          label="Steps"
          step={500}
          startAt={5000}
          onSubmitEditing={save.run}
          {...steps.input}
        />
      </Card>
      <Card>
        <NumberField label="Sleep hours" startAt={7} onSubmitEditing={save.run} {...hours.input} />
        <NumberField
          label="Sleep minutes"
          step={15}
          onSubmitEditing={save.run}
          {...minutes.input}
        />
      </Card>
    </DetailScreen>
  );
};

export default StepsAndSleep;
