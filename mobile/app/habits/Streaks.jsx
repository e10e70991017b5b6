import { habitProgress, HABITS } from '@fitness-benchmark-tracker/rules';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Fill from '../../components/Fill';
import Row from '../../components/Row';
import { useHabitHistory } from '../../data/habits';

const streakText = ({ length, unit, isLonger }) => {
  if (length === 0) return null;
  return isLonger ? `${length}+ ${unit} streak` : `${length}-${unit} streak`;
};

const StreakRow = ({ habit, streak, thisWeek }) => (
  <Row
    wraps
    accessible
    role="group"
    aria-label={[habit.name, streak, thisWeek, habit.counts].filter(Boolean).join(', ')}
    style={styles.row}
  >
    <Fill style={styles.words}>
      <AppText kind="headline">{habit.name}</AppText>
      <AppText kind="note" tone="secondary">
        {habit.counts}
      </AppText>
    </Fill>
    <View style={styles.figures}>
      {streak && (
        <AppText kind="strong" tone="accent">
          {streak}
        </AppText>
      )}
      <AppText kind="note" tone="secondary">
        {thisWeek}
      </AppText>
    </View>
  </Row>
);

const Streaks = ({ weeks }) => {
  const days = useHabitHistory();
  return (
    <Card label="Streaks">
      {HABITS.map((habit) => {
        const { streak, thisWeek } = habitProgress(days, habit.id, weeks);
        return (
          <StreakRow
            key={habit.id}
            habit={habit}
            streak={streakText(streak)}
            thisWeek={`${thisWeek} this week`}
          />
        );
      })}
      <AppText kind="note" tone="secondary">
        Rest days are part of training: one workout a week keeps that streak going.
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  words: { minWidth: '55%' },
  figures: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
});

export default Streaks;
