import { isVerified } from '@fitness-benchmark-tracker/rules';
import { useEffect } from 'react';
import BusyOverlay from '../../components/BusyOverlay';
import Notice from '../../components/Notice';
import WriteNotice from '../../components/WriteNotice';
import { usePreferences } from '../../context/PreferencesContext';
import { useMe } from '../../data/me';
import { useSetBenchmarkAlerts } from '../../data/reminders';
import { useNotificationPermission } from './useNotificationPermission';

const Offer = ({ onDecline }) => {
  const { ask } = useNotificationPermission();
  const write = useSetBenchmarkAlerts();
  const accept = async () => {
    await ask();
    write.run({ benchmarkAlerts: true });
  };

  return (
    <>
      <Notice
        icon="bell-outline"
        title="Don’t miss benchmark week"
        message="Get an alert on its first and last day. You can change this in Profile."
        actions={[
          { label: 'Turn on alerts', onPress: accept },
          { label: 'No thanks', onPress: onDecline },
        ]}
      />
      <WriteNotice write={write} title="Alerts not turned on" />
      {write.busy && <BusyOverlay />}
    </>
  );
};

/** Shows from when a division is first chosen on this phone, until it is answered. */
const BenchmarkAlertsOffer = () => {
  const { user, division, settings } = useMe();
  const { alertsOffer, prefer } = usePreferences();
  const isYetToChoose = isVerified(user) && !division;
  const stage = settings.benchmarkAlerts
    ? 'answered'
    : (alertsOffer ?? (isYetToChoose ? 'due' : undefined));

  useEffect(() => {
    if (stage !== alertsOffer) prefer({ alertsOffer: stage });
  }, [stage, alertsOffer, prefer]);

  if (stage !== 'due' || !division) return null;
  return <Offer onDecline={() => prefer({ alertsOffer: 'answered' })} />;
};

export default BenchmarkAlertsOffer;
