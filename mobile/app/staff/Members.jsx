import { countText, displayName } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import { useMe } from '../../data/me';
import { decisionOn, useDecide, usePeople } from '../../data/members';
import { haptics } from '../../services/haptics';
import { STANDING_NAMES } from '../membership/standings';
import DecisionOutcome from './DecisionOutcome';
import PeopleList from './PeopleList';
import PersonRow from './PersonRow';
import SearchField from './SearchField';
import StaffScreen from './StaffScreen';
import { useSearch } from './useSearch';
import { useTicks } from './useTicks';

const EMPTY = {
  pending: { title: 'No one is waiting', message: 'New requests show here by themselves.' },
  verified: { title: 'No one is verified', message: 'Approve a request under Pending.' },
  rejected: { title: 'No one is rejected', message: 'Anyone you reject or remove shows here.' },
};

const LISTS = Object.keys(EMPTY).map((value) => ({ value, label: STANDING_NAMES[value] }));

const Members = () => {
  const { facility } = useMe();
  const [status, setStatus] = useState('pending');
  const [leaver, setLeaver] = useState(null);
  const search = useSearch();
  const { q } = search;
  const people = usePeople({ status, q });
  const ticks = useTicks(people.members ?? []);
  const write = useDecide({
    onSaved: (_, { decisions }) => {
      ticks.drop(decisions);
      haptics.commit();
    },
  });
  const decide = (members, to) =>
    write.run({ decisions: members.map((member) => decisionOn(member, to)) });

  // Someone who has just been decided leaves the list without waiting for it to load again.
  const members = people.members?.filter((member) => q || member.membershipStatus === status);
  const { ticked } = ticks;
  const hasOutcome = Boolean(write.error) || (write.status === 'saved' && ticked.length === 0);
  const footer = (hasOutcome || ticked.length > 0) && (
    <>
      {hasOutcome && <DecisionOutcome write={write} />}
      {ticked.length > 0 && (
        <Row wraps>
          <Button
            grows
            kind="quiet"
            label={`Reject ${ticked.length}`}
            onPress={() => decide(ticked, 'rejected')}
          />
          <Button
            grows
            label={`Approve ${ticked.length}`}
            onPress={() => decide(ticked, 'verified')}
          />
        </Row>
      )}
    </>
  );

  return (
    <StaffScreen
      eyebrow={facility.name}
      title="Members"
      summary="Tick the requests whose numbers match your records."
      busy={write.busy}
      footer={footer}
    >
      <SearchField search={search} />
      {!q && (
        <Segmented label="Membership status" options={LISTS} value={status} onChange={setStatus} />
      )}
      {members?.some((member) => member.membershipStatus === 'pending') && (
        <Row spread wraps>
          <Button
            compact
            kind="link"
            label="Tick all shown"
            disabled={ticks.othersCount === 0}
            onPress={ticks.tickOthers}
          />
          <Button
            compact
            kind="link"
            label="Clear ticks"
            disabled={ticked.length === 0}
            onPress={() => ticks.drop(ticked)}
          />
        </Row>
      )}
      <PeopleList
        list={{ ...people, members }}
        q={q}
        label={q ? 'Matches' : STANDING_NAMES[status]}
        count={countText(people.total ?? 0, 'member')}
        empty={EMPTY[status]}
      >
        {(member) => (
          <PersonRow
            key={member.id}
            member={member}
            showsStanding={Boolean(q)}
            isTicked={ticks.has(member)}
            onTick={ticks.toggle}
            onApprove={() => decide([member], 'verified')}
            onRemove={setLeaver}
          />
        )}
      </PeopleList>
      {leaver && (
        <ConfirmDialog
          destructive
          icon="account-remove"
          title={`Remove ${displayName(leaver)}?`}
          message="Their tabs lock and they leave your roster. Their history is kept, and you can approve them again."
          confirmLabel="Remove"
          onCancel={() => setLeaver(null)}
          onConfirm={() => {
            setLeaver(null);
            decide([leaver], 'removed');
          }}
        />
      )}
    </StaffScreen>
  );
};

export default Members;
