import { countText, displayName } from '@fitness-benchmark-tracker/rules';
import Notice from '../../components/Notice';
import WriteNotice from '../../components/WriteNotice';

const VERBS = { verified: 'Approved', rejected: 'Rejected', removed: 'Removed' };

const whoText = (members) =>
  members.length === 1 ? displayName(members[0]) : countText(members.length, 'member');

const reversed = (decisions, members) =>
  decisions
    .filter((decision) => members.some(({ id }) => id === decision.id))
    .map((decision) => ({ ...decision, from: decision.to, to: decision.from }));

/** What came of the last `useDecide()` run, with Undo. */
const DecisionOutcome = ({ write }) => {
  if (write.status !== 'saved') return <WriteNotice write={write} />;

  const { decisions, isUndo } = write.input;
  const { members } = write.answer;
  const passedOver = decisions.length - members.length;
  const verb = isUndo ? 'Undone for' : VERBS[decisions[0].to];
  const undo = () => write.run({ decisions: reversed(decisions, members), isUndo: true });
  return (
    <Notice
      tone={passedOver > 0 ? 'warning' : 'success'}
      isUrgent={passedOver > 0}
      title={members.length > 0 ? `${verb} ${whoText(members)}` : 'Nothing changed'}
      message={
        passedOver > 0
          ? `${countText(passedOver, 'request')} had changed since you looked. Check the list again.`
          : undefined
      }
      actions={members.length > 0 && !isUndo ? [{ label: 'Undo', onPress: undo }] : []}
    />
  );
};

export default DecisionOutcome;
