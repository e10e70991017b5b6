import { monthName, weekdayDate, weekdayOf, weekdaysFrom } from '@fitness-benchmark-tracker/rules';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { space } from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/ThemeContext';

const GAP = 3;
const MONTH_ROW = 16;
// A month's name is wider than a column.
const COLUMNS_FOR_A_NAME = 2;

const Label = (props) => <AppText kind="small" tone="secondary" inFixedShape {...props} />;

const fillOf = (theme, view, count) => ({
  backgroundColor: theme.heat[view.tints[count]] ?? theme.well,
});

const monthStartedIn = (dates) => dates.find((date) => date.endsWith('-01'));

/** Over the week in which a month starts, and over the first week if that leaves room. */
const monthOver = (weeks, index) => {
  const isRoomyFirst = index === 0 && !monthStartedIn(weeks.slice(0, COLUMNS_FOR_A_NAME).flat());
  const date = isRoomyFirst ? weeks[0][0] : monthStartedIn(weeks[index]);
  return date && monthName(date);
};

// `counts` has a digit for each day. As text, it lets an unchanged week skip its redraw.
const Week = memo(function Week({ dates, isFirst, month, view, counts, selected, onSelect }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.week, isFirst && styles.firstWeek]}>
      {month && (
        <Label aria-hidden style={styles.month}>
          {month}
        </Label>
      )}
      {dates.map((date, index) => (
        <Touchable
          key={date}
          aria-label={`${weekdayDate(date)}: ${view.words[counts[index]]}`}
          style={[
            styles.cell,
            fillOf(theme, view, counts[index]),
            date === selected && styles.selected,
          ]}
          onPress={() => onSelect(date)}
        />
      ))}
    </View>
  );
});

const Weekdays = ({ weekStart }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.weekdays}>
      {weekdaysFrom(weekStart).map((weekday) => (
        <Label key={weekday} centered style={styles.weekday}>
          {weekday[0]}
        </Label>
      ))}
    </View>
  );
};

const Legend = ({ view }) => {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Row aria-hidden wraps gap={space.xs} style={styles.legend}>
      {view.legend.flatMap(([count, label]) => [
        <View key={`swatch ${count}`} style={[styles.swatch, fillOf(theme, view, count)]} />,
        <Label key={count}>{label}</Label>,
      ])}
    </Row>
  );
};

/** A column for each of `weeks`. `counts` maps a date to its count in `view`. */
const HeatMap = ({ weeks, view, counts, selected, onSelect }) => (
  <>
    <Row gap={GAP} style={useStyles().map}>
      <Weekdays weekStart={weekdayOf(weeks[1][0])} />
      {weeks.map((dates, index) => (
        <Week
          key={dates[0]}
          dates={dates}
          isFirst={index === 0}
          month={monthOver(weeks, index)}
          view={view}
          counts={dates.map((date) => counts.get(date) ?? 0).join('')}
          selected={dates.includes(selected) ? selected : undefined}
          onSelect={onSelect}
        />
      ))}
    </Row>
    <Legend view={view} />
  </>
);

const useStyles = themedStyles((theme) => ({
  map: { alignItems: 'stretch', marginTop: MONTH_ROW },
  weekdays: { justifyContent: 'space-around' },
  weekday: { lineHeight: 14 },
  week: { flex: 1, gap: GAP },
  firstWeek: { justifyContent: 'flex-end' },
  month: { position: 'absolute', top: -MONTH_ROW, width: 30, maxWidth: 30 },
  cell: { width: '100%', aspectRatio: 1, borderRadius: 5 },
  selected: { borderWidth: 2, borderColor: theme.text },
  legend: { justifyContent: 'flex-end' },
  swatch: { width: 12, height: 12, marginLeft: space.s, borderRadius: 3 },
}));

export default HeatMap;
