import { useState } from 'react';
import Card from '../../components/Card';
import { useHabitHistory } from '../../data/habits';
import { calendarView } from './calendarViews';
import HabitRings from './HabitRings';
import HeatMap from './HeatMap';

/** The rings, which are also the filter of the calendar under them. */
const HabitCalendar = ({ weeks, selected, onSelect }) => {
  const days = useHabitHistory();
  const [habitId, setHabitId] = useState(null);
  const view = calendarView(habitId);
  const counts = new Map(days.map((day) => [day.date, view.countOn(day)]));

  return (
    <Card label="Calendar" aside={habitId ? 'Tap the ring again for all' : 'Tap a ring or a day'}>
      <HabitRings chosenId={habitId} onChoose={setHabitId} />
      <HeatMap weeks={weeks} view={view} counts={counts} selected={selected} onSelect={onSelect} />
    </Card>
  );
};

export default HabitCalendar;
