import {
  cycleName,
  daysEndingOn,
  daysOfCycle,
  shortDate,
  weekDates,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import DayPicker from '../../components/DayPicker';
import DetailScreen from '../../components/DetailScreen';
import FieldNote from '../../components/FieldNote';
import LeaveGuard from '../../components/LeaveGuard';
import NumberField from '../../components/NumberField';
import Segmented from '../../components/Segmented';
import WriteNotice from '../../components/WriteNotice';
import { useMe } from '../../data/me';
import { ownerMark, ResetButton } from './Ownership';
import { useWeekForm, WEEK_LENGTH } from './useWeekForm';
import WithProgram from './WithProgram';

const OVER = 'Members will need late entry to log a score this quarter.';

const isOver = (week, today) => week.benchmarkWeekEnd < today;

const WeekCard = ({ form: { cycle, week, days, length, pick, isChanged, resetWeek }, today }) => (
  <Card label={weekDates(week)} aside={isChanged ? 'Unsaved' : ownerMark(cycle.isOwn)}>
    {/* The key turns the calendar to the week's month when that is reset or the quarter changes. */}
    <DayPicker
      key={cycle.benchmarkWeekStart}
      chosen={daysEndingOn(week.benchmarkWeekEnd, days)}
      today={today}
      {...daysOfCycle(cycle)}
      onPick={pick}
    />
    <NumberField label="Length in days" limit={WEEK_LENGTH} {...length.input} />
    {cycle.isOwn && (
      <ResetButton
        what="week"
        message={`It will be ${weekDates(cycle.network)}${
          isOver(cycle.network, today) ? `, which is over. ${OVER}` : '.'
        }`}
        onReset={resetWeek}
      />
    )}
  </Card>
);

const SaveWeek = ({ form, today }) => {
  const { cycle, week, move, reset, isChanged, problem } = form;
  const [isWarning, setWarning] = useState(false);
  const savedText = ({ answer }) =>
    !isChanged &&
    answer &&
    weekDates(answer.cycle) === weekDates(cycle) &&
    `The ${cycleName(cycle.id)} week is now ${weekDates(cycle)}.`;
  const save = () => {
    setWarning(false);
    form.save();
  };
  const ask = () => {
    if (!form.length.check() || problem) return;
    if (isOver(week, today)) setWarning(true);
    else save();
  };

  return (
    <>
      <WriteNotice write={move} saved={savedText(move)} />
      <WriteNotice write={reset} title="Not reset" saved={savedText(reset)} />
      <FieldNote problem={problem} />
      <Button label="Save week" disabled={!isChanged} onPress={ask} />
      {isWarning && (
        <ConfirmDialog
          destructive
          icon="calendar-alert"
          title="Save a week in the past?"
          message={`${weekDates(week)} is already over. ${OVER}`}
          confirmLabel="Save anyway"
          onCancel={() => setWarning(false)}
          onConfirm={save}
        />
      )}
    </>
  );
};

// Both quarters' forms stay alive, so that looking at one keeps what was picked in the other.
const WeekForms = ({ heading, program: { today, cycles } }) => {
  const forms = [useWeekForm(cycles[0]), useWeekForm(cycles[1])];
  const [shown, setShown] = useState(0);
  const form = forms[shown];
  const options = forms.map(({ cycle, isChanged }, value) => ({
    value,
    label: `${cycleName(cycle.id)}${isChanged && value !== shown ? ' · unsaved' : ''}`,
  }));

  return (
    <DetailScreen
      {...heading}
      summary={`Today is ${shortDate(today)}. Tap the week’s first day. Moving it never removes a score.`}
      busy={form.move.busy || form.reset.busy}
      footer={<SaveWeek form={form} today={today} />}
    >
      <Segmented label="Quarter" options={options} value={shown} onChange={setShown} />
      <WeekCard form={form} today={today} />
      <LeaveGuard when={forms.some(({ isChanged }) => isChanged)} />
    </DetailScreen>
  );
};

const WeekEditor = () => {
  const heading = {
    eyebrow: useMe().facility.name,
    title: 'Benchmark week',
  };
  return (
    <WithProgram heading={heading}>
      {(program) => <WeekForms key={program.cycles[0].id} heading={heading} program={program} />}
    </WithProgram>
  );
};

export default WeekEditor;
