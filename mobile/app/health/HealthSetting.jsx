import Button from '../../components/Button';
import Card from '../../components/Card';
import FailureNotice from '../../components/FailureNotice';
import SwitchRow from '../../components/SwitchRow';
import { useHealth } from './HealthProvider';
import { useAction } from '../../utils/useAction';

const DETAILS = {
  off: 'Not connected. Reads steps and sleep only.',
  connected: 'Connected. Steps and sleep sync when you open the app.',
  denied: 'Not connected: permission was denied. You can still type figures in.',
  unavailable: 'Not connected: this device has no health store. You can type figures in.',
};

const HealthSetting = () => {
  const { status, connect, disconnect, openSettings } = useHealth();
  const action = useAction((job) => job());
  return (
    <Card>
      <SwitchRow
        label="Health connection"
        detail={DETAILS[status]}
        value={status === 'connected'}
        disabled={status === 'unavailable'}
        onChange={(isOn) => action.run(isOn ? connect : disconnect)}
      />
      <FailureNotice error={action.error} title="The health store did not answer" />
      {status === 'denied' && openSettings && (
        <Button
          kind="quiet"
          compact
          label="Open health settings"
          onPress={() => action.run(openSettings)}
        />
      )}
    </Card>
  );
};

export default HealthSetting;
