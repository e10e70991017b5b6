import { cycleName, LATE_ENTRY_DAYS, shiftCycle } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import ListRow from '../../components/ListRow';
import Select from '../../components/Select';
import { useMe } from '../../data/me';
import { useApi } from '../../data/api';
import { momentText } from '../../utils/format';
import MemberList from './MemberList';
import { useStaffAction } from './useStaffAction';

const QUARTERS_OFFERED = 8;

const LateEntry = () => {
  const api = useApi();
  const { facility, cycle, today } = useMe();
  const quarters = Array.from(
    { length: QUARTERS_OFFERED },
    (_, back) => shiftCycle(cycle.id, -back).id,
  );
  // The most recent week that a member can have missed.
  const [cycleId, setCycleId] = useState(quarters[today < cycle.benchmarkWeekStart ? 1 : 0]);

  const grant = useStaffAction(async ({ id, email }) => {
    const { lateEntry } = await api.post('staff/late-entries', { userId: id, cycleId });
    return `${email} can log ${cycleName(cycleId)} scores until ${momentText(lateEntry.expiresAt)}.`;
  });

  return (
    <DetailScreen
      eyebrow={facility.name}
      title="Late entry"
      summary={`The member gets ${LATE_ENTRY_DAYS} days to log that quarter’s scores.`}
      busy={grant.busy}
      footer={grant.outcome}
    >
      <Select
        label="Quarter"
        options={quarters.map((id) => ({ value: id, label: cycleName(id) }))}
        value={cycleId}
        onChange={setCycleId}
      />
      <MemberList
        status="verified"
        empty={{ title: 'No verified members', message: 'Approve a member first.' }}
      >
        {(member) => (
          <ListRow
            key={member.id}
            title={member.email}
            subtitle={member.membershipNumber}
            trailing={
              <Button
                compact
                label="Grant"
                aria-label={`Grant late entry to ${member.email}`}
                onPress={() => grant.run(member)}
              />
            }
          />
        )}
      </MemberList>
    </DetailScreen>
  );
};

export default LateEntry;
