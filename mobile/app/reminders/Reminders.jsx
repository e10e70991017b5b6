import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import BusyOverlay from '../../components/BusyOverlay';
import Card from '../../components/Card';
import FailureNotice from '../../components/FailureNotice';
import Notice from '../../components/Notice';
import Select from '../../components/Select';
import SwitchRow from '../../components/SwitchRow';
import { useMe } from '../../data/me';
import { notifier } from '../../services/notifier';
import { onForeground } from '../../services/wakeUps';
import { clockText } from '../../utils/format';
import { useAction } from '../../utils/useAction';
import { useSaveSettings } from '../../data/settings';

const FIRST_CHOICE = '19:00';

const TIMES = Array.from({ length: 48 }, (_, index) => {
  const [hours, minutes] = [Math.floor(index / 2), (index % 2) * 30];
  return {
    value: [hours, minutes].map((part) => String(part).padStart(2, '0')).join(':'),
    label: clockText(hours, minutes),
  };
});

const PermissionNotice = ({ permission, isWanted, onAsk }) => {
  if (permission === 'unavailable') {
    return (
      <Notice message="Notifications are unavailable here. These settings apply in the phone app." />
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        message="Notifications are turned off for this app, so no reminder will show."
        actions={[{ label: 'Open settings', onPress: Linking.openSettings }]}
      />
    );
  }
  // Switched on from another device, so this one has never been asked.
  if (permission === 'undetermined' && isWanted) {
    return (
      <Notice
        message="This phone needs your permission to show reminders."
        actions={[{ label: 'Allow notifications', onPress: onAsk }]}
      />
    );
  }
  return null;
};

const Reminders = () => {
  const { habitReminderTime, benchmarkAlerts } = useMe().settings;
  const saveSettings = useSaveSettings();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const read = () =>
      notifier.permission().then(setPermission, () => setPermission('unavailable'));
    read();
    return onForeground(read);
  }, []);

  const ask = () =>
    notifier.requestPermission().then(setPermission, () => setPermission('unavailable'));
  const save = useAction(saveSettings);
  const change = async (changes) => {
    if (Object.values(changes).some(Boolean)) await ask();
    save.run(changes);
  };

  return (
    <Card>
      <SwitchRow
        label="Daily habit reminder"
        detail="A nudge to fill in the day"
        value={habitReminderTime !== null}
        onChange={(isOn) => change({ habitReminderTime: isOn ? FIRST_CHOICE : null })}
      />
      {habitReminderTime !== null && (
        <Select
          label="Remind me at"
          options={TIMES}
          value={habitReminderTime}
          placeholder={habitReminderTime}
          onChange={(time) => change({ habitReminderTime: time })}
        />
      )}
      <SwitchRow
        label="Benchmark week alerts"
        detail="On its first and last day"
        value={benchmarkAlerts}
        onChange={(isOn) => change({ benchmarkAlerts: isOn })}
      />
      <FailureNotice error={save.error} />
      <PermissionNotice
        permission={permission}
        isWanted={habitReminderTime !== null || benchmarkAlerts}
        onAsk={ask}
      />
      {save.busy && <BusyOverlay />}
    </Card>
  );
};

export default Reminders;
