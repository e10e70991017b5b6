import { cycleName, LATE_ENTRY_DAYS, MOVEMENTS, phoneText } from '@fitness-benchmark-tracker/rules';
import EmptyState from '../../components/EmptyState';
import Loading from '../../components/Loading';
import Notice from '../../components/Notice';
import { useRosterMember } from '../../data/roster';
import { joinFacts } from '../../utils/format';
import LateEntryRow from './LateEntryRow';
import MemberScores from './MemberScores';
import { divisionText } from './progress';
import StaffScreen from './StaffScreen';

const Records = ({ cycleId, member, scores, goals, lateEntries }) => (
  <>
    <LateEntryRow
      member={member}
      cycleId={cycleId}
      until={lateEntries.find((entry) => entry.cycleId === cycleId)?.expiresAt}
      title="Late entry"
      subtitle={`${LATE_ENTRY_DAYS} days to log ${cycleName(cycleId)}`}
    />
    {MOVEMENTS.map((movement) => (
      <MemberScores
        key={movement.id}
        movement={movement}
        cycleId={cycleId}
        scores={scores}
        goal={goals.find(({ movementId }) => movementId === movement.id)}
      />
    ))}
  </>
);

const RosterMember = ({ route }) => {
  const { id, name, cycleId } = route.params;
  const query = useRosterMember(id, cycleId);
  // What was loaded before they left goes from the screen too.
  const hasLeft = query.error?.code === 'not_found';
  const page = hasLeft ? undefined : query.data;

  return (
    <StaffScreen
      eyebrow={joinFacts(cycleName(cycleId), page && divisionText(page.division))}
      title={name}
      summary={
        page &&
        joinFacts(page.member.membershipNumber, phoneText(page.member.phone), page.member.email)
      }
    >
      {hasLeft && (
        <EmptyState
          icon="account-off"
          title="No longer on your roster"
          message="They have moved to another gym, or are not verified now."
        />
      )}
      {!hasLeft && !page && <Loading query={query} />}
      {page && query.error && (
        <Notice tone="warning" title="This page may be out of date" message={query.error.message} />
      )}
      {page && <Records cycleId={cycleId} {...page} />}
    </StaffScreen>
  );
};

export default RosterMember;
