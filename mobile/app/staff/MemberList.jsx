import { countText } from '@fitness-benchmark-tracker/rules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import FailureNotice from '../../components/FailureNotice';
import Group from '../../components/Group';
import Loading from '../../components/Loading';
import TextField from '../../components/TextField';
import { STAFF_MEMBERS } from '../../data/members';
import { useApi } from '../../data/api';

const SHOWN = 30;
const TYPING_PAUSE_MS = 200;

const useSettled = (text) => {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
};

/** The facility's members of one `status`, with a search box. `children` draws a member. */
const MemberList = ({ status, empty, children }) => {
  const api = useApi();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed);
  const query = useQuery({
    queryKey: [...STAFF_MEMBERS, status, q],
    queryFn: () => api.get('staff/members', { status, q, limit: SHOWN }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { members, total } = query.data ?? {};

  return (
    <>
      <TextField
        label="Search"
        hint="By email, phone or membership number"
        inputMode="search"
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
      />
      {members ? (
        <FailureNotice error={query.error} title="This list may be out of date" />
      ) : (
        <Loading query={query} />
      )}
      {total === 0 && (
        <EmptyState
          icon="account-search"
          {...(q ? { title: 'No one matches', message: 'Try fewer letters.' } : empty)}
        />
      )}
      {total > 0 && (
        <Group label="Members" count={countText(total, 'member')}>
          {members.map(children)}
        </Group>
      )}
      {total > SHOWN && (
        <AppText
          kind="note"
          tone="secondary"
          centered
        >{`Showing the first ${SHOWN}. Search to find the others.`}</AppText>
      )}
    </>
  );
};

export default MemberList;
