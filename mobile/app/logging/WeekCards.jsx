import {
  countText,
  cycleName,
  daysBetween,
  fullDate,
  isWeekOpen,
  nextWeekToOpen,
  shortDate,
  weekDates,
} from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import MovementChips from './MovementChips';
import { useMe } from '../../data/me';
import { momentText } from '../../utils/format';
import { openCycleIds, unloggedMovements } from '../../utils/program';

const headingFor = ({ cycle, today, lateEntries }, cycleId) => {
  if (cycleId === cycle.id && isWeekOpen(cycle, today)) {
    const isLastDay = today === cycle.benchmarkWeekEnd;
    return {
      label: 'Benchmark week',
      aside: isLastDay ? 'Last day' : `Open through ${shortDate(cycle.benchmarkWeekEnd)}`,
    };
  }
  const { expiresAt } = lateEntries.find((entry) => entry.cycleId === cycleId);
  return { label: `Late entry · ${cycleName(cycleId)}`, aside: `Until ${momentText(expiresAt)}` };
};

const OpenWeek = ({ cycleId }) => {
  const navigation = useNavigation();
  const me = useMe();
  const [next] = unloggedMovements(me.scores, cycleId);
  const log = ({ id }) => navigation.navigate('LogScore', { movementId: id, cycleId });

  return (
    <Card {...headingFor(me, cycleId)}>
      <MovementChips scores={me.scores} cycleId={cycleId} onPick={log} />
      {next ? (
        <Button label={`Log ${next.name.toLowerCase()}`} onPress={() => log(next)} />
      ) : (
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
    <ListRow icon="calendar-clock" title={title} subtitle={`In ${wait} · ${weekDates(next)}`} />
  );
};

/** A card for each cycle that takes scores now; outside the week, when the next one opens. */
const WeekCards = () => {
  const me = useMe();
  return (
    <>
      {openCycleIds(me).map((cycleId) => (
        <OpenWeek key={cycleId} cycleId={cycleId} />
      ))}
      {!isWeekOpen(me.cycle, me.today) && <NextWeek />}
    </>
  );
};

export default WeekCards;
