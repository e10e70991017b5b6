import {
  clampTo,
  withCommas,
  HABIT_LIMITS,
  habitFlip,
  HABITS,
  isHabitDone,
  shortDate,
  WATER_STEP_ML,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import FailureNotice from '../../components/FailureNotice';
import Fill from '../../components/Fill';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import WaitingPill from '../../components/WaitingPill';
import { HABIT_ICONS } from '../../constants/icons';
import { phoneDate, useToday } from '../../context/TodayContext';
import { haptics } from '../../services/haptics';
import { useEditHabitDay, useHabitDays } from '../../data/habits';
import HealthReadouts from '../health/HealthReadouts';

// A component of its own, so that a tap redraws one row and not five.
const HabitCheck = ({ id, name, isDone, onFlip }) => (
  <CheckRow icon={HABIT_ICONS[id]} label={name} checked={isDone} onPress={() => onFlip(id)} />
);

const Checklist = ({ label, day, onEdit }) => {
  const [isAsking, setAsking] = useState(false);
  const done = HABITS.filter(({ id }) => isHabitDone(day, id)).length;
  // At the goal, a second tap undoes the first. Above it, water would be lost for good.
  const hasExtraWater = day.waterMl > day.waterGoalMl;

  const flip = (id) => {
    setAsking(false);
    onEdit((latest) => habitFlip(latest, id));
  };
  const flipOrAsk = (id) => (id === 'hydration' && hasExtraWater ? setAsking(true) : flip(id));

  return (
    <Card label={label} aside={day.waiting ? <WaitingPill /> : `${done} of ${HABITS.length} done`}>
      <View>
        {HABITS.map(({ id, name }) => (
          <HabitCheck
            key={id}
            id={id}
            name={name}
            isDone={isHabitDone(day, id)}
            onFlip={flipOrAsk}
          />
        ))}
      </View>
      {isAsking && (
        <ConfirmDialog
          icon="water-minus"
          title="Untick hydration?"
          message={`Your water drops from ${withCommas(day.waterMl)} ml to ${withCommas(habitFlip(day, 'hydration').waterMl)} ml.`}
          confirmLabel="Untick"
          onConfirm={() => flip('hydration')}
          onCancel={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

const Water = ({ day, onEdit }) => {
  const add = (change) =>
    onEdit(({ waterMl }) => ({ waterMl: clampTo(HABIT_LIMITS.waterMl, waterMl + change) }));
  return (
    <Card label="Water" aside={`Goal ${withCommas(day.waterGoalMl)} ml`}>
      <Row>
        <IconButton
          icon="minus"
          size={52}
          repeats
          label={`Remove ${WATER_STEP_ML} ml`}
          disabled={day.waterMl === 0}
          onPress={() => add(-WATER_STEP_ML)}
        />
        <Fill>
          <AppText
            kind="hero"
            tone={isHabitDone(day, 'hydration') ? 'success' : 'text'}
            centered
            aria-live="polite"
          >
            {`${withCommas(day.waterMl)} ml`}
          </AppText>
        </Fill>
        <IconButton
          icon="plus"
          size={52}
          repeats
          label={`Add ${WATER_STEP_ML} ml`}
          onPress={() => add(WATER_STEP_ML)}
        />
      </Row>
    </Card>
  );
};

/** A day's checklist, water, steps and sleep. With no `date`, it is today's. */
const DayCards = ({ date }) => {
  const today = useToday();
  const day = useHabitDays().dayOn(date ?? today);
  const editDay = useEditHabitDay();
  const [error, setError] = useState(null);

  const edit = (valuesFor) => {
    haptics.tick();
    setError(null);
    // The clock is read at the tap, in case midnight has passed since the last draw.
    editDay(date ?? phoneDate(), valuesFor).catch(setError);
  };

  return (
    <>
      <FailureNotice error={error} title="Could not save on this phone" />
      <Checklist label={date ? shortDate(date) : 'Today'} day={day} onEdit={edit} />
      <Water day={day} onEdit={edit} />
      <HealthReadouts {...day} />
    </>
  );
};

export default DayCards;
