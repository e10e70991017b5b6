import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import SwitchRow from '../../components/SwitchRow';
import { useAction } from '../../utils/useAction';
import { useHealth } from './HealthProvider';

// Every state in which the switch leads to the system's question says this first.
const DISCLOSURE = 'Each day’s totals go to your gym’s server.';

const detailsFor = (store) => ({
  off: `Not connected. Reads steps and sleep from ${store}. ${DISCLOSURE}`,
  connected: `Connected to ${store}. Steps and sleep sync when you open the app. ${DISCLOSURE}`,
  denied: `Not connected: permission was denied. Allow steps and sleep in ${store}, or type them in. ${DISCLOSURE}`,
  installable: `Not connected: this phone needs the latest ${store} app. You can type figures in.`,
  unavailable: 'Not connected: this device has no health store. You can type figures in.',
});

const SETTINGS_VERBS = { denied: 'Open', installable: 'Install' };

const HealthSetting = () => {
  const { status, storeName, connect, disconnect, openSettings } = useHealth();
  const action = useAction((job) => job());
  return (
    <Card>
      <SwitchRow
        label="Health connection"
        detail={detailsFor(storeName)[status]}
        value={status === 'connected'}
        disabled={status === 'unavailable' || status === 'installable'}
        onChange={(isOn) => action.run(isOn ? connect : disconnect)}
      />
      {action.error && (
        <Notice
          tone="danger"
          title={`No answer from ${storeName}`}
          message={action.error.message}
        />
      )}
      {status in SETTINGS_VERBS && openSettings && (
        <Button
          kind="quiet"
          compact
          label={`${SETTINGS_VERBS[status]} ${storeName}`}
          onPress={() => action.run(openSettings)}
        />
      )}
    </Card>
  );
};

export default HealthSetting;
