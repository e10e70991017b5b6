import {
  HABITS,
  habitsDoneOn,
  hydrationTaps,
  isHabitDone,
  losesWaterUnticked,
  shortDate,
  waterAfter,
} from '@fitness-benchmark-tracker/rules';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import WaitingPill from '../../components/WaitingPill';
import WriteNotice from '../../components/WriteNotice';
import { HABIT_ICONS } from '../../constants/icons';
import { phoneDate } from '../../context/TodayContext';
import { useHabitDay, useTickHabit } from '../../data/habits';
import { haptics } from '../../services/haptics';
import { millilitres } from './waterText';

const UntickDialog = ({ date, onConfirm, onCancel }) => {
  const day = useHabitDay(date);
  const { waterMl } = waterAfter(day, hydrationTaps(day, false));
  return (
    <ConfirmDialog
      icon="water-minus"
      title="Untick hydration?"
      message={`Your water for ${shortDate(date)} drops from ${millilitres(day.waterMl)} to ${millilitres(waterMl)}.`}
      confirmLabel="Untick"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
};

// So that a tap redraws one row and not five: the compiler memoises nothing inside a `map`.
const HabitCheck = memo(function HabitCheck({ date, habit, isDone, asksFirst }) {
  const tick = useTickHabit();
  // The dialog keeps the day that it was opened on, through midnight.
  const [askedOn, setAskedOn] = useState(null);

  const change = (changeOn, isNowDone) => {
    haptics.tick();
    setAskedOn(null);
    tick.run({ date: changeOn, habitId: habit.id, isDone: isNowDone });
  };
  const press = () => {
    // The clock is read at the tap, in case midnight has passed since the last draw.
    const tappedOn = date ?? phoneDate();
    if (asksFirst) setAskedOn(tappedOn);
    else change(tappedOn, !isDone);
  };

  return (
    <>
      <CheckRow icon={HABIT_ICONS[habit.id]} label={habit.name} checked={isDone} onPress={press} />
      <WriteNotice write={tick} />
      {askedOn && (
        <UntickDialog
          date={askedOn}
          onConfirm={() => change(askedOn, false)}
          onCancel={() => setAskedOn(null)}
        />
      )}
    </>
  );
});

/** A day's five habits. With no `date`, today's. */
const Checklist = ({ date }) => {
  const day = useHabitDay(date);
  return (
    <Card
      label={date ? shortDate(date) : 'Today'}
      aside={day.waiting ? <WaitingPill /> : `${habitsDoneOn(day)} of ${HABITS.length} done`}
    >
      <View>
        {HABITS.map((habit) => (
          <HabitCheck
            key={habit.id}
            date={date}
            habit={habit}
            isDone={isHabitDone(day, habit.id)}
            asksFirst={habit.id === 'hydration' && losesWaterUnticked(day)}
          />
        ))}
      </View>
    </Card>
  );
};

export default Checklist;
