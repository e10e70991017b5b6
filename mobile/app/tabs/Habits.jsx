import { addDays, HABIT_RING_DAYS, ringWeeks, weekdayDate } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useToday } from '../../context/TodayContext';
import { weekStart } from '../../services/weekStart';
import Checklist from '../habits/Checklist';
import HabitCalendar from '../habits/HabitCalendar';
import Streaks from '../habits/Streaks';
import Water from '../habits/Water';
import WaterGoal from '../habits/WaterGoal';
import HealthReadouts from '../health/HealthReadouts';
import TabScreen from './TabScreen';

const Habits = () => {
  const today = useToday();
  // A pick lapses with the day it was made on, so the morning always opens on today.
  const [pick, setPick] = useState(null);
  const date = pick?.madeOn === today ? pick.date : today;
  const show = (picked) => setPick({ date: picked, madeOn: today });
  const earlierDate = date === today ? undefined : date;
  const weeks = ringWeeks(today, weekStart());

  return (
    <TabScreen membersOnly eyebrow={`Last ${HABIT_RING_DAYS} days`} title="Habits">
      <HabitCalendar weeks={weeks} selected={date} onSelect={show} />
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
      <Checklist date={earlierDate} />
      <Water date={earlierDate} />
      <HealthReadouts date={earlierDate} />
      <Streaks weeks={weeks} />
      <WaterGoal />
    </TabScreen>
  );
};

export default Habits;
