import { daysBetween, HABIT_RING_DAYS } from '@fitness-benchmark-tracker/rules';
import Notice from '../../components/Notice';
import RiseIn from '../../components/RiseIn';
import WriteNotice from '../../components/WriteNotice';
import { useToday } from '../../context/TodayContext';
import { useHabitDay, useTickHabit } from '../../data/habits';
import { haptics } from '../../services/haptics';
import { joinFacts } from '../../utils/format';
import { sessionText } from './sessionText';

/** Confirms a session, and offers to tick Workout on its day. */
const SessionLogged = ({ session }) => {
  const { date } = session;
  const { workout } = useHabitDay(date);
  const isInCalendar = daysBetween(date, useToday()) < HABIT_RING_DAYS;
  const tick = useTickHabit();

  const tickWorkout = () => {
    haptics.tick();
    tick.run({ date, habitId: 'workout', isDone: true });
  };

  return (
    <RiseIn>
      <Notice
        isUrgent
        tone="success"
        title="Session logged"
        message={joinFacts(sessionText(session), workout && 'Workout ticked')}
        actions={isInCalendar && !workout ? [{ label: 'Tick Workout', onPress: tickWorkout }] : []}
      />
      <WriteNotice write={tick} />
    </RiseIn>
  );
};

export default SessionLogged;
