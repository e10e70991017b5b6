import {
  HABIT_RING_DAYS,
  habitRingDays,
  HABITS,
  percentOf,
} from '@fitness-benchmark-tracker/rules';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Ring from '../../components/Ring';
import Row from '../../components/Row';
import { HABIT_ICONS } from '../../constants/icons';
import { space } from '../../constants/theme';
import { useToday } from '../../context/TodayContext';
import { useHabitDays } from '../../data/habits';

const HabitRing = ({ id, name, count }) => (
  <View
    accessible
    role="img"
    aria-label={`${name}: ${count} of ${HABIT_RING_DAYS} days`}
    style={styles.habit}
  >
    <Ring percent={percentOf(count, HABIT_RING_DAYS)} size={48}>
      <Icon name={HABIT_ICONS[id]} size={18} tone="text" />
    </Ring>
    <AppText kind="pill">{`${count}/${HABIT_RING_DAYS}`}</AppText>
    <AppText kind="small" tone="secondary">
      {name}
    </AppText>
  </View>
);

const HabitRings = () => {
  const { days } = useHabitDays();
  const today = useToday();
  return (
    <Card label="Habits" aside={`Last ${HABIT_RING_DAYS} days`}>
      <Row wraps gap={0} rowGap={space.m} style={styles.rings}>
        {HABITS.map((habit) => (
          <HabitRing key={habit.id} {...habit} count={habitRingDays(days, habit.id, today)} />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  rings: { marginHorizontal: -space.s },
  habit: { flexGrow: 1, alignItems: 'center', gap: 3, paddingHorizontal: 1 },
});

export default HabitRings;
