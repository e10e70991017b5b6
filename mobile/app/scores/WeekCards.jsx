import {
  amount,
  counted,
  cycleName,
  daysBetween,
  fullDate,
  isWeekOpen,
  MOVEMENTS,
  nextWeekToOpen,
  scoreInCycle,
  shortDate,
  weekDates,
} from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { corner, space, TOUCH_SIZE } from '../../constants/theme';
import { useMe } from '../../context/MeContext';
import { themedStyles } from '../../context/ThemeContext';
import { momentText } from '../../utils/format';
import { openCycleIds, unloggedMovements } from '../../utils/program';

const MovementChip = ({ movement, score, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${movement.name}: ${score ? `${amount(movement, score.value)}, done` : 'to do'}`}
      style={[styles.chip, score && styles.done]}
      onPress={onPress}
    >
      <Icon
        name={score ? 'check-circle' : 'circle-outline'}
        size={18}
        tone={score ? 'success' : 'secondary'}
      />
      <AppText kind="strong" style={styles.name}>
        {movement.name}
      </AppText>
    </Touchable>
  );
};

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
      <Row wraps>
        {MOVEMENTS.map((movement) => (
          <MovementChip
            key={movement.id}
            movement={movement}
            score={scoreInCycle(me.scores, movement.id, cycleId)}
            onPress={() => log(movement)}
          />
        ))}
      </Row>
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
  const wait = counted(daysBetween(me.today, next.benchmarkWeekStart), 'day');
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

const useStyles = themedStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: 6,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.s + 2,
    borderRadius: corner.m,
    backgroundColor: theme.well,
  },
  done: { backgroundColor: theme.tints.success },
  name: { flexShrink: 1 },
}));

export default WeekCards;
