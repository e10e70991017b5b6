import {
  addDays,
  daysEndingOn,
  HABIT_RING_DAYS,
  HABITS,
  monthName,
  weekdayDate,
  weekdayOf,
} from '@fitness-benchmark-tracker/rules';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

const GAP = 3;
// Five habits share four tints.
const TINT_BY_COUNT = [null, 0, 1, 1, 2, 3];

/** Monday to Sunday, with null for the days before the range and after today. */
const weeksEndingOn = (today) => {
  const days = daysEndingOn(today, HABIT_RING_DAYS);
  const padded = [
    ...Array(weekdayOf(days[0])).fill(null),
    ...days,
    ...Array(6 - weekdayOf(today)).fill(null),
  ];
  return Array.from({ length: padded.length / 7 }, (_, week) =>
    padded.slice(week * 7, week * 7 + 7),
  );
};

const startsMonth = ([monday]) => monday && monthName(monday) !== monthName(addDays(monday, -7));

const Cell = memo(function Cell({ date, count, isSelected, onSelect }) {
  const styles = useStyles();
  const { heat, well } = useTheme();
  return (
    <Touchable
      aria-label={`${weekdayDate(date)}: ${count} of ${HABITS.length} habits`}
      style={[
        styles.cell,
        { backgroundColor: heat[TINT_BY_COUNT[count]] ?? well },
        isSelected && styles.selected,
      ]}
      onPress={() => onSelect(date)}
    />
  );
});

/** A column a week. `counts` maps a date to how many habits were done on it. */
const HeatMap = ({ today, counts, selected, onSelect }) => {
  const styles = useStyles();
  const weeks = useMemo(() => weeksEndingOn(today), [today]);
  return (
    <Row gap={GAP} style={styles.map}>
      {weeks.map((week, index) => (
        <View key={index} style={styles.week}>
          <View aria-hidden style={styles.monthSlot}>
            {startsMonth(week) && (
              <AppText kind="small" tone="secondary" inFixedShape style={styles.month}>
                {monthName(week[0])}
              </AppText>
            )}
          </View>
          {week.map((date, weekday) =>
            date ? (
              <Cell
                key={date}
                date={date}
                count={counts.get(date) ?? 0}
                isSelected={date === selected}
                onSelect={onSelect}
              />
            ) : (
              <View key={weekday} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Row>
  );
};

const useStyles = themedStyles((theme) => ({
  map: { alignItems: 'flex-start' },
  week: { flex: 1, gap: GAP },
  monthSlot: { height: 16 },
  month: { position: 'absolute', width: 30, maxWidth: 30 },
  cell: { width: '100%', aspectRatio: 1, borderRadius: 5 },
  selected: { borderWidth: 2, borderColor: theme.text },
}));

export default HeatMap;
