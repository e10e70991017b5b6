import { isTypedFigure, withCommas } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import StatTiles from '../../components/StatTiles';
import { useHabitDay } from '../../data/habits';
import { useHealth } from './HealthProvider';
import { durationText, NO_VALUE } from '../../utils/format';

const ReadoutsCard = ({ date, steps, sleepMinutes, areStepsTyped, isSleepTyped }) => {
  const navigation = useNavigation();
  const { status, storeName, openSettings } = useHealth();
  const absence = status === 'connected' ? 'No data' : 'Not connected';

  const reading = (figure, format, isTyped) =>
    figure === null
      ? { value: NO_VALUE, detail: absence }
      : { value: format(figure), detail: isTyped ? 'Typed in' : `From ${storeName}` };

  // Once the system has been asked, only its own settings can change the answer.
  const goToSettings =
    status !== 'off' && openSettings
      ? () => openSettings().catch(() => {})
      : () => navigation.navigate('Profile');
  const needsSettings = status !== 'connected' || (steps === null && sleepMinutes === null);

  return (
    <Card label="Steps and sleep">
      <StatTiles
        raised
        tiles={[
          { icon: 'shoe-print', label: 'Steps', ...reading(steps, withCommas, areStepsTyped) },
          { icon: 'bed', label: 'Sleep', ...reading(sleepMinutes, durationText, isSleepTyped) },
        ]}
      />
      <Row spread wraps>
        <Button
          kind="link"
          compact
          icon="pencil-outline"
          label="Enter by hand"
          onPress={() => navigation.navigate('StepsAndSleep', { date })}
        />
        {needsSettings && (
          <Button
            kind="link"
            compact
            icon="cog-outline"
            label={status === 'installable' ? `Install ${storeName}` : 'Health settings'}
            onPress={goToSettings}
          />
        )}
      </Row>
    </Card>
  );
};

/** With no `date`, today's. The card takes plain figures, so that a habit's tick does not redraw it. */
const HealthReadouts = ({ date }) => {
  const day = useHabitDay(date);
  return (
    <ReadoutsCard
      date={day.date}
      steps={day.steps}
      sleepMinutes={day.sleepMinutes}
      areStepsTyped={isTypedFigure(day, 'steps')}
      isSleepTyped={isTypedFigure(day, 'sleepMinutes')}
    />
  );
};

export default HealthReadouts;
