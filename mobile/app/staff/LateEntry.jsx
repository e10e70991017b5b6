import {
  countText,
  cycleName,
  displayName,
  LATE_ENTRY_DAYS,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Segmented from '../../components/Segmented';
import WriteNotice from '../../components/WriteNotice';
import {
  useGrantToAllWhoMissed,
  useOpenGrants,
  useRoster,
  useWithdrawLateEntry,
} from '../../data/roster';
import { haptics } from '../../services/haptics';
import LateEntryRow from './LateEntryRow';
import PeopleList from './PeopleList';
import { progressText } from './progress';
import { countAt } from './quarters';
import SearchField from './SearchField';
import StaffScreen from './StaffScreen';
import { useSearch } from './useSearch';

const LISTS = {
  missed: {
    label: 'Missed',
    filter: { progress: 'missed' },
    empty: { title: 'No one missed', message: 'Everyone has all four scores.' },
    button: 'Grant to all who missed',
    verb: 'Grant',
    question: (who) => `Grant late entry to ${who}?`,
    message: `Each gets ${LATE_ENTRY_DAYS} days. A grant that is already open keeps its end.`,
  },
  open: {
    label: 'Open grants',
    filter: { lateEntry: 'open' },
    empty: { title: 'No open grants', message: 'Grant late entry under Missed.' },
    button: 'Withdraw all',
    verb: 'Withdraw',
    question: (who) => `Withdraw late entry from ${who}?`,
    message: 'Scores that they have already logged stay.',
  },
};

const OPTIONS = Object.entries(LISTS).map(([value, { label }]) => ({ value, label }));

const LateEntry = ({ route: { params } }) => {
  const { cycleId } = params;
  const [listId, setListId] = useState(params.list);
  const [isAsking, setAsking] = useState(false);
  const [list, isMissed] = [LISTS[listId], listId === 'missed'];
  const search = useSearch();
  const roster = useRoster({ cycleId, q: search.q, ...list.filter });
  const openCount = useOpenGrants().find((each) => each.cycleId === cycleId)?.members ?? 0;
  const count = isMissed ? countAt(roster.totals ?? [], 'not_started', 'partly_done') : openCount;

  const felt = { onSaved: () => haptics.commit() };
  const [grantAll, withdrawAll] = [useGrantToAllWhoMissed(felt), useWithdrawLateEntry(felt)];
  const write = isMissed ? grantAll : withdrawAll;

  return (
    <StaffScreen
      eyebrow={cycleName(cycleId)}
      title="Late entry"
      summary={`A grant gives a member ${LATE_ENTRY_DAYS} days to log this quarter’s scores.`}
      busy={write.busy}
    >
      <Segmented label="List" options={OPTIONS} value={listId} onChange={setListId} />
      {count > 0 && (
        <Button
          kind={isMissed ? 'primary' : 'quiet'}
          label={list.button}
          onPress={() => setAsking(true)}
        />
      )}
      <WriteNotice
        write={write}
        title={isMissed ? 'Not granted' : 'Not withdrawn'}
        saved={
          isMissed && openCount > 0 && `Late entry is open for ${countText(openCount, 'member')}.`
        }
      />
      <SearchField search={search} />
      <PeopleList
        list={roster}
        q={search.q}
        label={list.label}
        count={search.q ? undefined : countText(count, 'member')}
        empty={list.empty}
      >
        {(member) => (
          <LateEntryRow
            key={member.id}
            member={member}
            cycleId={cycleId}
            until={member.lateEntryUntil}
            title={displayName(member)}
            subtitle={progressText(member.scores)}
          />
        )}
      </PeopleList>
      {isAsking && (
        <ConfirmDialog
          icon="clock-plus-outline"
          destructive={!isMissed}
          title={list.question(countText(count, 'member'))}
          message={list.message}
          confirmLabel={list.verb}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            write.run({ cycleId });
          }}
        />
      )}
    </StaffScreen>
  );
};

export default LateEntry;
