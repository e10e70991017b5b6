import { isVerified } from '@fitness-benchmark-tracker/rules';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { TAB_BAR_CLEARANCE } from '../../components/TabBar';
import { useRefreshControls } from '../../components/useRefreshControls';
import { useMe, useRefresh } from '../../data/me';
import { useOutbox } from '../../data/outbox';
import MembershipLock from '../membership/MembershipLock';
import SyncNotices from './SyncNotices';

/** A tab's page. With `membersOnly`, anyone unverified gets the locked note in its place. */
const TabScreen = ({ eyebrow, title, membersOnly, busy, children }) => {
  const { user } = useMe();
  const outbox = useOutbox();
  const refresh = useRefresh();
  const { action, refreshControl } = useRefreshControls(() =>
    Promise.all([outbox.flush(), refresh()]),
  );

  return (
    <Screen
      busy={busy}
      header={<Header eyebrow={eyebrow} title={title} action={action} />}
      bottomClearance={TAB_BAR_CLEARANCE}
      refreshControl={refreshControl}
    >
      <SyncNotices />
      {membersOnly && !isVerified(user) ? <MembershipLock /> : children}
    </Screen>
  );
};

export default TabScreen;
