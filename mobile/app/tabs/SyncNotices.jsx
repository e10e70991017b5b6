import { countText, isVerified } from '@fitness-benchmark-tracker/rules';
import Notice from '../../components/Notice';
import { useMe, useMeQuery } from '../../data/me';
import { useOutbox, useOutboxState } from '../../data/outbox';

const STILL_WORKS = 'Habits and sessions still save; scores need a connection.';
const KEEPS_TRYING = 'The app keeps trying to connect.';

const OfflineNotice = () => {
  const { error } = useMeQuery();
  const { user } = useMe();
  if (!error) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={error.code === 'no_network' ? 'Offline' : 'Cannot reach the server'}
      message={`Showing what this phone last saw. ${isVerified(user) ? STILL_WORKS : KEEPS_TRYING}`}
    />
  );
};

const RefusedNotice = () => {
  const outbox = useOutbox();
  const { refused } = useOutboxState();
  if (refused.length === 0) return null;
  return (
    <Notice
      tone="danger"
      title={`${countText(refused.length, 'change')} refused`}
      message={[...new Set(refused.map(({ reason }) => reason))].join(' ')}
      actions={[
        { label: 'Try again', onPress: outbox.retryRefused },
        { label: 'Discard', onPress: outbox.discardRefused },
      ]}
    />
  );
};

const SyncNotices = () => (
  <>
    <OfflineNotice />
    <RefusedNotice />
  </>
);

export default SyncNotices;
