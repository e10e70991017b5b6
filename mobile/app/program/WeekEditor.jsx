import {
  addDays,
  checkBenchmarkWeek,
  cycleName,
  daysBetween,
  daysEndingOn,
  daysOfCycle,
  LONGEST_WEEK_DAYS,
  readNumber,
  weekDates,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DayPicker from '../../components/DayPicker';
import DetailScreen from '../../components/DetailScreen';
import FieldNote from '../../components/FieldNote';
import NumberField from '../../components/NumberField';
import Segmented from '../../components/Segmented';
import { useMe } from '../../data/me';
import { useApi } from '../../data/api';
import { useField } from '../../utils/useField';
import { useStaffAction } from '../staff/useStaffAction';

const LENGTH = { label: 'The week', min: 1, max: LONGEST_WEEK_DAYS, unit: 'days', whole: true };

const WeekForm = ({ cycle, children }) => {
  const api = useApi();
  const { facility } = useMe();
  const [start, setStart] = useState(cycle.benchmarkWeekStart);
  const length = useField(
    String(daysBetween(cycle.benchmarkWeekStart, cycle.benchmarkWeekEnd) + 1),
    (text) => readNumber(LENGTH, text),
  );
  const days = length.value ?? 1;
  const week = { benchmarkWeekStart: start, benchmarkWeekEnd: addDays(start, days - 1) };
  const refused = checkBenchmarkWeek(cycle, week);

  const save = useStaffAction(async () => {
    await api.put(`staff/benchmark-weeks/${cycle.id}`, week);
    return `The ${cycleName(cycle.id)} week is now ${weekDates(week)}.`;
  });

  const footer = (
    <>
      {save.outcome}
      <FieldNote problem={refused?.reason} />
      <Button label="Save week" onPress={() => length.check() && !refused && save.run()} />
    </>
  );

  return (
    <DetailScreen
      eyebrow={facility.name}
      title="Benchmark week"
      summary="Moving the week never removes a score."
      busy={save.busy}
      footer={footer}
    >
      {children}
      <Card label="Tap the first day" aside={weekDates(week)}>
        <DayPicker
          chosen={daysEndingOn(week.benchmarkWeekEnd, days)}
          {...daysOfCycle(cycle)}
          onPick={setStart}
        />
        <NumberField label="Length in days" limit={LENGTH} {...length.input} />
      </Card>
    </DetailScreen>
  );
};

const WeekEditor = () => {
  const { cycle, nextCycle } = useMe();
  const [cycleId, setCycleId] = useState(cycle.id);
  const shown = cycleId === nextCycle.id ? nextCycle : cycle;
  return (
    <WeekForm key={shown.id} cycle={shown}>
      <Segmented
        label="Quarter"
        options={[cycle, nextCycle].map(({ id }) => ({ value: id, label: cycleName(id) }))}
        value={shown.id}
        onChange={setCycleId}
      />
    </WeekForm>
  );
};

export default WeekEditor;
