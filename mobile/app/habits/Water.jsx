import {
  fluidOunces,
  isHabitDone,
  WATER_LIMIT,
  WATER_STEP_ML,
} from '@fitness-benchmark-tracker/rules';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Fill from '../../components/Fill';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import WriteNotice from '../../components/WriteNotice';
import { phoneDate } from '../../context/TodayContext';
import { useHabitDay, useTapWater } from '../../data/habits';
import { haptics } from '../../services/haptics';
import { millilitres, useShowsOunces } from './waterText';

const WaterCard = ({ date, waterMl, waterGoalMl, isDone }) => {
  const showsOunces = useShowsOunces();
  const write = useTapWater();

  const tap = (action) => {
    haptics.tick();
    write.run({ date: date ?? phoneDate(), action });
  };

  return (
    <Card label="Water" aside={`Goal ${millilitres(waterGoalMl)}`}>
      <Row>
        <IconButton
          icon="minus"
          size={52}
          repeats
          label={`Remove ${millilitres(WATER_STEP_ML)}`}
          disabled={waterMl === WATER_LIMIT.min}
          onPress={() => tap('remove')}
        />
        <Fill>
          <AppText kind="hero" tone={isDone ? 'success' : 'text'} centered aria-live="polite">
            {millilitres(waterMl)}
          </AppText>
          {showsOunces && (
            <AppText kind="note" tone="secondary" centered>
              {`${fluidOunces(waterMl)} of ${fluidOunces(waterGoalMl)} fl oz`}
            </AppText>
          )}
        </Fill>
        <IconButton
          icon="plus"
          size={52}
          repeats
          label={`Add ${millilitres(WATER_STEP_ML)}`}
          disabled={waterMl === WATER_LIMIT.max}
          onPress={() => tap('add')}
        />
      </Row>
      <WriteNotice write={write} />
    </Card>
  );
};

/** With no `date`, today's. The card takes plain figures, so that a habit's tick does not redraw it. */
const Water = ({ date }) => {
  const day = useHabitDay(date);
  return (
    <WaterCard
      date={date}
      waterMl={day.waterMl}
      waterGoalMl={day.waterGoalMl}
      isDone={isHabitDone(day, 'hydration')}
    />
  );
};

export default Water;
