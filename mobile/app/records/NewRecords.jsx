import { cycleName, movementById } from '@fitness-benchmark-tracker/rules';
import Notice from '../../components/Notice';
import WriteNotice from '../../components/WriteNotice';
import { useBanners, useMarkSeen } from '../../data/banners';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { joinFacts, resultText } from '../../utils/format';
import RecordBanner from './RecordBanner';

const idsOf = (scores) => scores.map(({ id }) => id);

const CoachEntries = ({ scores, onDismiss }) => {
  const { cycle } = useMe();
  const loadUnit = useLoadUnit();
  const lines = scores.map((score) => {
    const movement = movementById(score.movementId);
    return joinFacts(
      movement.name,
      resultText(movement, score, loadUnit),
      score.cycleId !== cycle.id && cycleName(score.cycleId),
    );
  });
  return (
    <Notice
      icon="whistle-outline"
      title="Logged by your coach"
      message={[...lines, 'Open the movement to edit or hide a score.'].join('\n')}
      actions={[{ label: 'Got it', onPress: onDismiss }]}
    />
  );
};

/** New PRs, and any other score that a coach has entered since the last visit. */
const NewRecords = ({ movementId }) => {
  const { records, unseen, dismissOwn } = useBanners(movementId);
  const markSeen = useMarkSeen();
  const recordIds = records.map(({ score }) => score.id);
  const unseenRecords = unseen.filter(({ id }) => recordIds.includes(id));
  const otherEntries = unseen.filter(({ id }) => !recordIds.includes(id));

  const dismissRecords = () => {
    dismissOwn();
    if (unseenRecords.length > 0) markSeen.run(idsOf(unseenRecords));
  };

  return (
    <>
      {records.length > 0 && <RecordBanner records={records} onDismiss={dismissRecords} />}
      {otherEntries.length > 0 && (
        <CoachEntries scores={otherEntries} onDismiss={() => markSeen.run(idsOf(otherEntries))} />
      )}
      {unseen.length > 0 && <WriteNotice write={markSeen} title="Not dismissed" />}
    </>
  );
};

export default NewRecords;
