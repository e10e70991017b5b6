import { isTypedFigure, withCommas } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import StatTiles from '../../components/StatTiles';
import { useHabitDay } from '../../data/habits';
import { useHealth } from './HealthProvider';
import { durationText, NO_VALUE } from '../../utils/format';

const HealthReadouts = ({ date }) => {
  const navigation = useNavigation();
  const day = useHabitDay(date);
  const { status, storeName, openSettings } = useHealth();
  const originOf = (field) => (isTypedFigure(day, field) ? 'Typed in' : `From ${storeName}`);
  const absence = status === 'connected' ? 'No data' : 'Not connected';

  const tile = (icon, label, field, format) => ({
    icon,
    label,
    value: day[field] === null ? NO_VALUE : format(day[field]),
    detail: day[field] === null ? absence : originOf(field),
  });

  // Once the system has been asked, only its own settings can change the answer.
  const goToSettings =
    status !== 'off' && openSettings
      ? () => openSettings().catch(() => {})
      : () => navigation.navigate('Profile');
  const needsSettings = status !== 'connected' || (day.steps === null && day.sleepMinutes === null);

  return (
    <Card label="Steps and sleep">
      <StatTiles
        raised
        tiles={[
          tile('shoe-print', 'Steps', 'steps', withCommas),
          tile('bed', 'Sleep', 'sleepMinutes', durationText),
        ]}
      />
      <Row spread wraps>
        <Button
          kind="link"
          compact
          icon="pencil-outline"
          label="Enter by hand"
          onPress={() => navigation.navigate('StepsAndSleep', { date: day.date })}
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

export default HealthReadouts;
