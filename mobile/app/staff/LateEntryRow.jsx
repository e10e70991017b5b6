import { displayName } from '@fitness-benchmark-tracker/rules';
import Button from '../../components/Button';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import WriteNotice from '../../components/WriteNotice';
import { useGrantLateEntry, useWithdrawLateEntry } from '../../data/roster';
import { haptics } from '../../services/haptics';
import { momentText } from '../../utils/format';

const FELT = { onSaved: () => haptics.commit() };

/** Grants one member late entry, or withdraws the grant that is open `until` then. */
const LateEntryRow = ({ member, cycleId, until, subtitle, ...row }) => {
  const [grant, withdraw] = [useGrantLateEntry(FELT), useWithdrawLateEntry(FELT)];
  const [write, verb, preposition] = until
    ? [withdraw, 'Withdraw', 'from']
    : [grant, 'Grant', 'to'];
  return (
    <Group>
      <ListRow
        {...row}
        subtitle={until ? `Open until ${momentText(until)}` : subtitle}
        trailing={
          <Button
            compact
            kind="quiet"
            tone={until ? 'text' : 'accent'}
            label={verb}
            aria-label={`${verb} late entry ${preposition} ${displayName(member)}`}
            disabled={write.busy}
            onPress={() => write.run({ userId: member.id, cycleId })}
          />
        }
      />
      <WriteNotice write={write} title={until ? 'Not withdrawn' : 'Not granted'} />
    </Group>
  );
};

export default LateEntryRow;
