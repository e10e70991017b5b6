import {
  HABIT_RING_DAYS,
  habitRingDays,
  HABITS,
  percentOf,
} from '@fitness-benchmark-tracker/rules';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Ring from '../../components/Ring';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { HABIT_ICONS } from '../../constants/icons';
import { corner, space } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useToday } from '../../context/TodayContext';
import { useHabitHistory } from '../../data/habits';

const HabitRing = ({ habit: { id, name }, count, isChosen, onChoose }) => {
  const styles = useStyles();
  const label = `${name}: ${count} of ${HABIT_RING_DAYS} days`;
  const face = (
    <View
      accessible
      role="img"
      aria-label={isChosen ? `${label}, shown alone` : label}
      style={[styles.habit, isChosen && styles.chosen]}
    >
      <Ring startsFilled percent={percentOf(count, HABIT_RING_DAYS)} size={48}>
        <Icon name={HABIT_ICONS[id]} size={18} tone="text" />
      </Ring>
      <AppText kind="pill">{`${count}/${HABIT_RING_DAYS}`}</AppText>
      <AppText kind="small" tone={isChosen ? 'text' : 'secondary'}>
        {name}
      </AppText>
    </View>
  );
  if (!onChoose) return face;

  return (
    <Touchable style={styles.choice} onPress={() => onChoose(isChosen ? null : id)}>
      {face}
    </Touchable>
  );
};

/** A ring for each habit. With `onChoose`, a tap chooses that habit, and another lets it go. */
const HabitRings = ({ chosenId, onChoose }) => {
  const days = useHabitHistory();
  const today = useToday();
  return (
    <Row wraps gap={0} rowGap={0} style={useStyles().rings}>
      {HABITS.map((habit) => (
        <HabitRing
          key={habit.id}
          habit={habit}
          count={habitRingDays(days, habit.id, today)}
          isChosen={habit.id === chosenId}
          onChoose={onChoose}
        />
      ))}
    </Row>
  );
};

const useStyles = themedStyles((theme) => ({
  rings: { marginHorizontal: -space.s, marginVertical: -space.xs },
  habit: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 1,
    paddingVertical: 6,
    borderRadius: corner.m,
  },
  choice: { flexGrow: 1 },
  chosen: { backgroundColor: theme.tints.accent },
}));

export default HabitRings;
