import { addDays, shortDate, weekOfCycle, weeksInCycle } from '@fitness-benchmark-tracker/rules';
import { View } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { corner, space } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useMe } from '../../data/me';

/** "Week 5 of 12", over a bar with a piece for each week. The lead-in is in no week. */
const CycleProgress = () => {
  const styles = useStyles();
  const { cycle, today } = useMe();
  const [week, weeks] = [weekOfCycle(cycle, today), weeksInCycle(cycle)];
  if (week < 1) return null;

  return (
    <Card
      label={`Week ${week} of ${weeks}`}
      aside={`Ends ${shortDate(addDays(cycle.endDate, -1))}`}
    >
      <Row aria-hidden gap={space.xs}>
        {Array.from({ length: weeks }, (_, index) => (
          <View key={index} style={[styles.week, index < week && styles.reached]} />
        ))}
      </Row>
    </Card>
  );
};

const useStyles = themedStyles((theme) => ({
  week: { flex: 1, height: 6, borderRadius: corner.pill, backgroundColor: theme.well },
  reached: { backgroundColor: theme.accent },
}));

export default CycleProgress;
