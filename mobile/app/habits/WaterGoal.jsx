import { fluidOunces, HABIT_LIMITS, WATER_STEP_ML } from '@fitness-benchmark-tracker/rules';
import BusyOverlay from '../../components/BusyOverlay';
import Card from '../../components/Card';
import Select from '../../components/Select';
import WriteNotice from '../../components/WriteNotice';
import { phoneDate } from '../../context/TodayContext';
import { useHabitDay, useSetWaterGoal } from '../../data/habits';
import { joinFacts } from '../../utils/format';
import { millilitres, useShowsOunces } from './waterText';

const { min, max } = HABIT_LIMITS.waterGoalMl;
const GOALS_ML = Array.from(
  { length: (max - min) / WATER_STEP_ML + 1 },
  (_, index) => min + index * WATER_STEP_ML,
);

const GoalPicker = ({ goalMl }) => {
  const showsOunces = useShowsOunces();
  const write = useSetWaterGoal();
  const labelOf = (ml) => joinFacts(millilitres(ml), showsOunces && `${fluidOunces(ml)} fl oz`);
  return (
    <Card>
      <Select
        label="Daily water goal"
        options={GOALS_ML.map((value) => ({ value, label: labelOf(value) }))}
        value={goalMl}
        placeholder={labelOf(goalMl)}
        onChange={(waterGoalMl) => write.run({ date: phoneDate(), waterGoalMl })}
      />
      <WriteNotice write={write} title="Goal not changed" />
      {write.busy && <BusyOverlay />}
    </Card>
  );
};

/** Shows the goal that today's water is held to, so that the screen never has two. */
const WaterGoal = () => <GoalPicker goalMl={useHabitDay().waterGoalMl} />;

export default WaterGoal;
