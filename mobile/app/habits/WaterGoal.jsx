import { addDays, withCommas, HABIT_LIMITS, WATER_STEP_ML } from '@fitness-benchmark-tracker/rules';
import BusyOverlay from '../../components/BusyOverlay';
import Card from '../../components/Card';
import FailureNotice from '../../components/FailureNotice';
import Select from '../../components/Select';
import { useMe } from '../../data/me';
import { phoneDate } from '../../context/TodayContext';
import { useAction } from '../../utils/useAction';
import { useEditHabitDay } from '../../data/habits';
import { useSaveSettings } from '../../data/settings';

const { min, max } = HABIT_LIMITS.waterGoalMl;
const GOALS = Array.from(
  { length: (max - min) / WATER_STEP_ML + 1 },
  (_, index) => min + index * WATER_STEP_ML,
).map((value) => ({ value, label: `${withCommas(value)} ml` }));

const WaterGoal = () => {
  const { settings } = useMe();
  const saveSettings = useSaveSettings();
  const editDay = useEditHabitDay();

  // The new goal starts today; each earlier day keeps the goal that it had.
  const change = useAction(async (waterGoalMl) => {
    await editDay(addDays(phoneDate(), -1), (yesterday) => ({
      waterGoalMl: yesterday.waterGoalMl,
    }));
    await saveSettings({ waterGoalMl });
    await editDay(phoneDate(), () => ({ waterGoalMl }));
  });

  return (
    <Card>
      <Select
        label="Daily water goal"
        options={GOALS}
        value={settings.waterGoalMl}
        placeholder={`${withCommas(settings.waterGoalMl)} ml`}
        onChange={change.run}
      />
      <FailureNotice error={change.error} />
      {change.busy && <BusyOverlay />}
    </Card>
  );
};

export default WaterGoal;
