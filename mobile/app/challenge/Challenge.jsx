import { countText, cycleName, fullDate } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DetailScreen from '../../components/DetailScreen';
import EmptyState from '../../components/EmptyState';
import FailureNotice from '../../components/FailureNotice';
import Group from '../../components/Group';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import WaitingPill from '../../components/WaitingPill';
import { useMe } from '../../data/me';
import { useOutbox } from '../../data/outbox';
import { durationText, joinFacts } from '../../utils/format';
import { useAction } from '../../utils/useAction';
import SyncNotices from '../tabs/SyncNotices';
import SessionForm from './SessionForm';
import { useSessionHistory } from '../../data/challenge';

const ROWS_AT_A_TIME = 20;

const describe = ({ date, minutes }) => joinFacts(fullDate(date), durationText(minutes));

const SessionRow = ({ session, onDelete }) => (
  <ListRow
    title={session.type}
    subtitle={describe(session)}
    trailing={
      <IconButton
        bare
        icon="trash-can-outline"
        tone="secondary"
        label={`Delete ${session.type}, ${describe(session)}`}
        onPress={() => onDelete(session)}
      />
    }
  >
    {session.waiting && (
      <Row>
        <WaitingPill />
      </Row>
    )}
  </ListRow>
);

const Challenge = () => {
  const { cycle } = useMe();
  const outbox = useOutbox();
  const { query, sessions, cycleTotal } = useSessionHistory();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const [doomed, setDoomed] = useState(null);

  const remove = useAction(() => {
    setDoomed(null);
    return outbox.add(() => ({ kind: 'sessionDelete', id: doomed.id }));
  });

  const showMore = useAction(async () => {
    if (query.hasNextPage && sessions.length < shown + ROWS_AT_A_TIME)
      await query.fetchNextPage({ throwOnError: true });
    setShown(shown + ROWS_AT_A_TIME);
  });

  return (
    <DetailScreen
      eyebrow={joinFacts(cycleName(cycle.id), countText(cycleTotal, 'session'))}
      title="Challenge"
      summary="Every session counts, even two in one day."
      busy={showMore.busy}
    >
      <SyncNotices />
      <SessionForm />
      <FailureNotice error={remove.error} title="Could not save on this phone" />
      {sessions.length === 0 ? (
        <EmptyState icon="fire" title="No sessions yet" message="Log your first one above." />
      ) : (
        <Group label="History">
          {sessions.slice(0, shown).map((session) => (
            <SessionRow key={session.id} session={session} onDelete={setDoomed} />
          ))}
        </Group>
      )}
      <FailureNotice error={showMore.error} title="Could not load older sessions" />
      {(sessions.length > shown || query.hasNextPage) && (
        <Button kind="quiet" label="Show older sessions" onPress={showMore.run} />
      )}
      {doomed && (
        <ConfirmDialog
          destructive
          icon="trash-can-outline"
          title="Delete this session?"
          message={joinFacts(doomed.type, describe(doomed))}
          confirmLabel="Delete"
          onConfirm={remove.run}
          onCancel={() => setDoomed(null)}
        />
      )}
    </DetailScreen>
  );
};

export default Challenge;
