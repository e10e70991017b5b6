import { countText, cycleName } from '@fitness-benchmark-tracker/rules';
import DetailScreen from '../../components/DetailScreen';
import { useSessionHistory } from '../../data/challenge';
import { useMe } from '../../data/me';
import { joinFacts } from '../../utils/format';
import SyncNotices from '../tabs/SyncNotices';
import SessionForm from './SessionForm';
import SessionHistory from './SessionHistory';

const Challenge = () => {
  const { cycle } = useMe();
  const history = useSessionHistory();
  return (
    <DetailScreen
      eyebrow={joinFacts(cycleName(cycle.id), countText(history.total, 'session'))}
      title="Challenge"
      summary="Every session counts, even two in one day."
      busy={history.isFetchingMore}
    >
      <SyncNotices />
      <SessionForm isListed={history.includes} />
      <SessionHistory history={history} />
    </DetailScreen>
  );
};

export default Challenge;
