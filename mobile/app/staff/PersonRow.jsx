import { displayName, isStaff, phoneText, standingOf } from '@fitness-benchmark-tracker/rules';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Fill from '../../components/Fill';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import TickRow from '../../components/TickRow';
import { space } from '../../constants/theme';
import { joinFacts } from '../../utils/format';
import { STANDING_NAMES } from '../membership/standings';

const TONES = { pending: 'warning', verified: 'success' };

const holderText = (holder) => `${displayName(holder)} (${holder.membershipStatus})`;

const Details = ({ member, showsStanding }) => {
  const standing = standingOf(member);
  return (
    <>
      <AppText kind="note">{joinFacts(member.membershipNumber, phoneText(member.phone))}</AppText>
      {member.name && (
        <AppText kind="note" tone="secondary">
          {member.email}
        </AppText>
      )}
      {member.repeatedNumber && (
        <Row gap={space.xs}>
          <Icon name="alert" tone="warning" size={14} />
          <Fill>
            <AppText kind="note" tone="warning">
              {`Same number as ${member.otherHolders.map(holderText).join(', ')}`}
            </AppText>
          </Fill>
        </Row>
      )}
      {(showsStanding || standing === 'removed' || isStaff(member)) && (
        <Row>
          <Pill
            tone={TONES[standing] ?? 'secondary'}
            label={isStaff(member) ? 'Staff' : STANDING_NAMES[standing]}
          />
        </Row>
      )}
    </>
  );
};

/** A waiting request is ticked, to be decided with others. Any other member has one button. */
const PersonRow = ({ member, showsStanding, isTicked, onTick, onApprove, onRemove }) => {
  const name = displayName(member);
  const details = <Details member={member} showsStanding={showsStanding} />;

  if (member.membershipStatus === 'pending') {
    return (
      <TickRow checked={isTicked} onPress={() => onTick(member)}>
        <AppText kind="headline">{name}</AppText>
        {details}
      </TickRow>
    );
  }
  const [verb, act] =
    member.membershipStatus === 'verified' ? ['Remove', onRemove] : ['Approve', onApprove];
  const button = (
    <Button
      compact
      kind="quiet"
      label={verb}
      aria-label={`${verb} ${name}`}
      onPress={() => act(member)}
    />
  );
  return (
    <ListRow title={name} trailing={!isStaff(member) && button}>
      {details}
    </ListRow>
  );
};

export default PersonRow;
