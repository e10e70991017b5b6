import { addDays, HABIT_RING_DAYS, weekdayDate } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useToday } from '../../context/TodayContext';
import DayCards from '../habits/DayCards';
import HabitCalendar from '../habits/HabitCalendar';
import WaterGoal from '../habits/WaterGoal';
import TabScreen from './TabScreen';

const Habits = () => {
  const today = useToday();
  // A pick lapses with the day it was made on, so the morning always opens on today.
  const [pick, setPick] = useState(null);
  const date = pick?.madeOn === today ? pick.date : today;
  const show = (picked) => setPick({ date: picked, madeOn: today });

  return (
    <TabScreen membersOnly eyebrow={`Last ${HABIT_RING_DAYS} days`} title="Habits">
      <HabitCalendar selected={date} onSelect={show} />
      <Row>
        <IconButton
          repeats
          icon="chevron-left"
          label="Previous day"
          disabled={date <= addDays(today, 1 - HABIT_RING_DAYS)}
          onPress={() => show(addDays(date, -1))}
        />
        <Fill>
          <AppText kind="strong" centered aria-live="polite">
            {weekdayDate(date)}
          </AppText>
        </Fill>
        <IconButton
          repeats
          icon="chevron-right"
          label="Next day"
          disabled={date >= today}
          onPress={() => show(addDays(date, 1))}
        />
      </Row>
      <DayCards date={date === today ? undefined : date} />
      <WaterGoal />
    </TabScreen>
  );
};

export default Habits;
