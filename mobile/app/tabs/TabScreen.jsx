import { isVerified } from '@fitness-benchmark-tracker/rules';
import { RefreshControl } from 'react-native';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { TAB_BAR_CLEARANCE } from '../../components/TabBar';
import { useMe, useRefresh } from '../../data/me';
import { useOutbox } from '../../data/outbox';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../utils/useAction';
import MembershipLock from '../membership/MembershipLock';
import SyncNotices from './SyncNotices';

/** A tab's page. With `membersOnly`, anyone unverified gets the locked note in its place. */
const TabScreen = ({ eyebrow, title, membersOnly, busy, children }) => {
  const { user } = useMe();
  const theme = useTheme();
  const outbox = useOutbox();
  const refreshData = useRefresh();
  const refresh = useAction(() => Promise.all([outbox.flush(), refreshData()]));
  const action = (
    <IconButton
      icon="refresh"
      label="Refresh"
      tone={refresh.busy ? 'accent' : 'secondary'}
      onPress={refresh.run}
    />
  );

  return (
    <Screen
      busy={busy}
      header={<Header eyebrow={eyebrow} title={title} action={action} />}
      bottomClearance={TAB_BAR_CLEARANCE}
      refreshControl={
        <RefreshControl
          refreshing={refresh.busy}
          tintColor={theme.secondary}
          onRefresh={refresh.run}
        />
      }
    >
      <SyncNotices />
      {membersOnly && !isVerified(user) ? <MembershipLock /> : children}
    </Screen>
  );
};

export default TabScreen;
