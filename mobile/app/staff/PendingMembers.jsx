import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import { useMe } from '../../data/me';
import { useApi } from '../../data/api';
import { joinFacts } from '../../utils/format';
import MemberList from './MemberList';
import { useStaffAction } from './useStaffAction';

// The other two lists are how a slip of the thumb is put right.
const LISTS = [
  { value: 'pending', label: 'Pending' },
  { value: 'verified', label: 'Verified' },
  { value: 'rejected', label: 'Rejected' },
];

const DECISIONS = [
  { status: 'rejected', verb: 'Reject', done: 'Rejected', kind: 'quiet' },
  { status: 'verified', verb: 'Approve', done: 'Approved', kind: 'primary' },
];

const MemberCard = ({ member, onDecide }) => (
  <Card>
    <AppText kind="headline">{member.email}</AppText>
    <Row wraps>
      <AppText kind="note" tone="secondary">
        {joinFacts(member.membershipNumber, member.phone)}
      </AppText>
      {member.repeatedNumber && <Pill icon="alert" tone="warning" label="Number already in use" />}
    </Row>
    {member.role === 'member' && (
      <Row wraps>
        {DECISIONS.filter(({ status }) => status !== member.membershipStatus).map((decision) => (
          <Button
            key={decision.verb}
            compact
            grows
            kind={decision.kind}
            label={decision.verb}
            aria-label={`${decision.verb} ${member.email}`}
            onPress={() => onDecide(member, decision)}
          />
        ))}
      </Row>
    )}
  </Card>
);

const PendingMembers = () => {
  const api = useApi();
  const { facility } = useMe();
  const [status, setStatus] = useState('pending');
  const decide = useStaffAction(async (member, decision) => {
    await api.patch(`staff/members/${member.id}`, { membershipStatus: decision.status });
    return `${decision.done} ${member.email}.`;
  });

  return (
    <DetailScreen
      eyebrow={facility.name}
      title="Pending members"
      summary="Check each number against your own records."
      busy={decide.busy}
      footer={decide.outcome}
    >
      <Segmented label="Membership status" options={LISTS} value={status} onChange={setStatus} />
      <MemberList
        key={status}
        status={status}
        empty={{ title: `No one is ${status}`, message: 'New requests show under Pending.' }}
      >
        {(member) => <MemberCard key={member.id} member={member} onDecide={decide.run} />}
      </MemberList>
    </DetailScreen>
  );
};

export default PendingMembers;
