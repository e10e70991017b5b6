import {
  countText,
  cycleName,
  daysBetween,
  fullDate,
  isWeekOpen,
  nextWeekToOpen,
  shortDate,
} from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useMe } from '../../data/me';
import { useScoreDrafts } from '../../data/scoreDrafts';
import { momentText } from '../../utils/format';
import { openCycleIds, unloggedMovements } from '../../utils/program';
import PracticeButton from '../clock/PracticeButton';
import { lateEntryFor } from './lateEntry';
import MissedDrafts from './MissedDrafts';
import MovementChips from './MovementChips';
import SendDrafts from './SendDrafts';
import { untested } from './stations';

const headingFor = (me, cycleId) => {
  const grant = lateEntryFor(me, cycleId);
  if (grant) {
    const aside = `Until ${momentText(grant.expiresAt)}`;
    return { label: `Late entry · ${cycleName(cycleId)}`, aside };
  }
  const lastDay = me.cycle.benchmarkWeekEnd;
  const aside = me.today === lastDay ? 'Last day' : `Open through ${shortDate(lastDay)}`;
  return { label: 'Benchmark week', aside };
};

const OpenWeek = ({ cycleId, drafts }) => {
  const navigation = useNavigation();
  const me = useMe();
  const [next] = untested(me.scores, drafts, cycleId);
  const isComplete = unloggedMovements(me.scores, cycleId).length === 0;
  const log = ({ id }) => navigation.navigate('LogScore', { movementId: id, cycleId });

  return (
    <Card {...headingFor(me, cycleId)}>
      <MovementChips scores={me.scores} drafts={drafts} cycleId={cycleId} onPick={log} />
      <SendDrafts drafts={drafts} kind={next ? 'quiet' : 'primary'} />
      {next && <Button label={`Log ${next.name.toLowerCase()}`} onPress={() => log(next)} />}
      {isComplete && (
        <Button
          kind="quiet"
          label="See your week"
          onPress={() => navigation.navigate('WeekSummary', { cycleId })}
        />
      )}
    </Card>
  );
};

const NextWeek = () => {
  const me = useMe();
  const next = nextWeekToOpen(me);
  const title =
    me.scores.length === 0
      ? `Your first benchmark week starts ${fullDate(next.benchmarkWeekStart)}`
      : `Next benchmark week opens ${shortDate(next.benchmarkWeekStart)}`;
  const wait = countText(daysBetween(me.today, next.benchmarkWeekStart), 'day');
  return (
    <>
      <ListRow
        icon="calendar-clock"
        title={title}
        subtitle={`In ${wait} · Ends ${shortDate(next.benchmarkWeekEnd)}`}
      />
      <PracticeButton compact />
    </>
  );
};

/** A card for each cycle that takes scores now; outside the week, when the next one opens. */
const WeekCards = () => {
  const me = useMe();
  const drafts = useScoreDrafts();
  const openIds = openCycleIds(me);
  const missed = drafts.filter(({ cycleId }) => !openIds.includes(cycleId));
  return (
    <>
      {openIds.map((id) => (
        <OpenWeek key={id} cycleId={id} drafts={drafts.filter(({ cycleId }) => cycleId === id)} />
      ))}
      {missed.length > 0 && <MissedDrafts drafts={missed} />}
      {!isWeekOpen(me.cycle, me.today) && <NextWeek />}
    </>
  );
};

export default WeekCards;
