import { Linking } from 'react-native';
import BusyOverlay from '../../components/BusyOverlay';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Select from '../../components/Select';
import SwitchRow from '../../components/SwitchRow';
import WriteNotice from '../../components/WriteNotice';
import { usePreferences } from '../../context/PreferencesContext';
import { useMe } from '../../data/me';
import { useSetBenchmarkAlerts, useSetHabitReminder } from '../../data/reminders';
import { clockText } from '../../utils/format';
import { useNotificationPermission } from './useNotificationPermission';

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
  const { lastReminderTime = FIRST_CHOICE } = usePreferences();
  const { permission, ask } = useNotificationPermission();
  const reminder = useSetHabitReminder();
  const alerts = useSetBenchmarkAlerts();

  const remindAt = async (time) => {
    if (time) await ask();
    reminder.run({ habitReminderTime: time });
  };
  const switchAlerts = async (isOn) => {
    if (isOn) await ask();
    alerts.run({ benchmarkAlerts: isOn });
  };

  return (
    <Card>
      <SwitchRow
        label="Daily habit reminder"
        detail="Skipped once all five habits are done"
        value={habitReminderTime !== null}
        onChange={(isOn) => remindAt(isOn ? lastReminderTime : null)}
      />
      {habitReminderTime !== null && (
        <Select
          label="Remind me at"
          options={TIMES}
          value={habitReminderTime}
          placeholder={habitReminderTime}
          onChange={remindAt}
        />
      )}
      <WriteNotice write={reminder} title="Reminder not changed" />
      <SwitchRow
        label="Benchmark week alerts"
        detail="On its first and last day"
        value={benchmarkAlerts}
        onChange={switchAlerts}
      />
      <WriteNotice write={alerts} title="Alerts not changed" />
      <PermissionNotice
        permission={permission}
        isWanted={habitReminderTime !== null || benchmarkAlerts}
        onAsk={ask}
      />
      {(reminder.busy || alerts.busy) && <BusyOverlay />}
    </Card>
  );
};

export default Reminders;
