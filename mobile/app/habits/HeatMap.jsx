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
import { themedStyles, useTheme } from '../../context/ThemeContext';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';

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

const Cell = ({ date, count, isSelected, onSelect }) => {
  const styles = useStyles();
  const { heat, well } = useTheme();
  if (!date) return <View style={styles.cell} />;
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
};

const MonthLabel = ({ monday }) => {
  const styles = useStyles();
  const startsMonth = monday && monthName(monday) !== monthName(addDays(monday, -7));
  return (
    <View aria-hidden style={styles.monthSlot}>
      {startsMonth && (
        <AppText kind="small" tone="secondary" inFixedShape style={styles.month}>
          {monthName(monday)}
        </AppText>
      )}
    </View>
  );
};

// `counts` has a digit for each day. As text, it lets an unchanged week skip its redraw.
const Week = memo(function Week({ dates, counts, selected, onSelect }) {
  return (
    <View style={useStyles().week}>
      <MonthLabel monday={dates[0]} />
      {dates.map((date, weekday) => (
        <Cell
          key={weekday}
          date={date}
          count={counts[weekday]}
          isSelected={date === selected}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
});

/** A column a week. `counts` maps a date to how many habits were done on it. */
const HeatMap = ({ today, counts, selected, onSelect }) => {
  const weeks = useMemo(() => weeksEndingOn(today), [today]);
  return (
    <Row gap={GAP} style={useStyles().map}>
      {weeks.map((dates, index) => (
        <Week
          key={index}
          dates={dates}
          counts={dates.map((date) => counts.get(date) ?? 0).join('')}
          selected={dates.includes(selected) ? selected : undefined}
          onSelect={onSelect}
        />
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
