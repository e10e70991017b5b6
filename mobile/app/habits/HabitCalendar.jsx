import { HABITS, isHabitDone } from '@fitness-benchmark-tracker/rules';
import Card from '../../components/Card';
import HeatMap from './HeatMap';
import { useToday } from '../../context/TodayContext';
import { useHabitDays } from '../../data/habits';

const HabitCalendar = ({ selected, onSelect }) => {
  const { days } = useHabitDays();
  const counts = new Map(
    days.map((day) => [day.date, HABITS.filter(({ id }) => isHabitDone(day, id)).length]),
  );
  return (
    <Card label="Calendar" aside="Tap a day to fill it in">
      <HeatMap today={useToday()} counts={counts} selected={selected} onSelect={onSelect} />
    </Card>
  );
};

export default HabitCalendar;
