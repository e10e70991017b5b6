import { countText, HABITS, percentOf } from '@fitness-benchmark-tracker/rules';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Loading from '../../components/Loading';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import { HABIT_ICONS } from '../../constants/icons';
import { corner, space } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useQuarterTotals } from '../../data/quarters';
import { durationText } from '../../utils/format';

const HabitBar = ({ habit, done, days }) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${habit.name}, ${done} of ${countText(days, 'day')}`}
      style={styles.habit}
    >
      <Row wraps>
        <Icon name={HABIT_ICONS[habit.id]} size={16} />
        <AppText kind="note" style={styles.name}>
          {habit.name}
        </AppText>
        <AppText kind="strong">{countText(done, 'day')}</AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentOf(done, Math.max(days, 1))}%` }]} />
      </View>
    </View>
  );
};

/** A quarter's habits and sessions. Once seen, they are kept on the phone. */
const QuarterTotals = ({ cycleId }) => {
  const query = useQuarterTotals(cycleId);
  if (!query.data && query.error) {
    return (
      <Notice
        icon="cloud-off-outline"
        title="Part of this recap could not load"
        message={query.error.message}
        actions={[{ label: 'Try again', onPress: query.refetch }]}
      />
    );
  }
  if (!query.data) return <Loading query={query} />;

  const { days, habits, sessions } = query.data;
  const hasHabits = Object.values(habits).some((done) => done > 0);
  return (
    <>
      <Card label="Habits" aside={hasHabits && `Of ${countText(days, 'day')}`}>
        {hasHabits ? (
          HABITS.map((habit) => (
            <HabitBar key={habit.id} habit={habit} done={habits[habit.id]} days={days} />
          ))
        ) : (
          <AppText tone="secondary">None were ticked in this quarter.</AppText>
        )}
      </Card>
      <ListRow
        icon="fire"
        title={sessions.count > 0 ? countText(sessions.count, 'session') : 'No sessions'}
        subtitle={
          sessions.count > 0
            ? `${durationText(sessions.minutes)} in the challenge`
            : 'None were logged in the challenge'
        }
      />
    </>
  );
};

const useStyles = themedStyles((theme) => ({
  habit: { gap: space.xs },
  name: { flexGrow: 1 },
  track: { height: 6, borderRadius: corner.pill, backgroundColor: theme.well },
  bar: { height: 6, borderRadius: corner.pill, backgroundColor: theme.accent },
}));

export default QuarterTotals;
