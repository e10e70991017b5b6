import { withCommas } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import StatTiles from '../../components/StatTiles';
import { useHealth } from './HealthProvider';
import { durationText, NO_VALUE } from '../../utils/format';

const HealthReadouts = ({ date, steps, sleepMinutes, source }) => {
  const navigation = useNavigation();
  const { status, openSettings } = useHealth();
  const origin = source === 'manual' ? 'Typed in' : 'From your health store';
  const absence = status === 'connected' ? 'No data' : 'Not connected';

  const tile = (icon, label, figure, format) => ({
    icon,
    label,
    value: figure === null ? NO_VALUE : format(figure),
    detail: figure === null ? absence : origin,
  });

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
          tile('shoe-print', 'Steps', steps, withCommas),
          tile('bed', 'Sleep', sleepMinutes, durationText),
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
            label="Health settings"
            onPress={goToSettings}
          />
        )}
      </Row>
    </Card>
  );
};

export default HealthReadouts;
