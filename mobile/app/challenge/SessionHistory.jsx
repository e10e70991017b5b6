import { countText, cycleName } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import Group from '../../components/Group';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Loading from '../../components/Loading';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import WaitingPill from '../../components/WaitingPill';
import WriteNotice from '../../components/WriteNotice';
import { useDeleteSession } from '../../data/challenge';
import { sessionFacts, sessionText } from './sessionText';

const Waiting = () => (
  <Row>
    <WaitingPill />
  </Row>
);

const SessionRow = ({ session, onDelete }) => (
  <ListRow
    title={session.type}
    subtitle={sessionFacts(session)}
    trailing={
      <IconButton
        bare
        icon="trash-can-outline"
        tone="secondary"
        label={`Delete ${session.type}, ${sessionFacts(session)}`}
        onPress={() => onDelete(session)}
      />
    }
  >
    {session.waiting && <Waiting />}
  </ListRow>
);

const EndOfList = ({ history: { groups, error, isFetching, retry, showMore } }) => {
  if (groups.length === 0 && isFetching) return <Loading query={{ isFetching }} />;
  if (groups.length === 0 && !error) {
    return <EmptyState icon="fire" title="No sessions yet" message="Log your first one above." />;
  }
  return (
    <>
      {error && (
        <Notice
          tone="warning"
          title="Could not load your history"
          message={`Some sessions may be missing from this list. ${error.message}`}
          actions={[{ label: 'Load again', onPress: retry }]}
        />
      )}
      {showMore && <Button kind="quiet" label="Show older sessions" onPress={showMore} />}
    </>
  );
};

/** `history` is `useSessionHistory()`. */
const SessionHistory = ({ history }) => {
  const [doomed, setDoomed] = useState(null);
  const write = useDeleteSession();

  const remove = ({ id }) => {
    setDoomed(null);
    write.run({ id });
  };

  return (
    <>
      <WriteNotice write={write} title="Session not deleted" />
      {history.isDeleting && <Waiting />}
      {history.groups.map(({ cycleId, sessions, count }) => (
        <Group
          key={cycleId}
          label={cycleName(cycleId)}
          count={count && countText(count, 'session')}
        >
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} onDelete={setDoomed} />
          ))}
        </Group>
      ))}
      <EndOfList history={history} />
      {doomed && (
        <ConfirmDialog
          destructive
          icon="trash-can-outline"
          title="Delete this session?"
          message={sessionText(doomed)}
          confirmLabel="Delete"
          onConfirm={() => remove(doomed)}
          onCancel={() => setDoomed(null)}
        />
      )}
    </>
  );
};

export default SessionHistory;
