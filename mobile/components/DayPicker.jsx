import { fullDate, monthName, weekdaysFrom } from '@fitness-benchmark-tracker/rules';
import { View } from 'react-native';
// By sub-path: the package's root would ship its agenda and timeline too.
import Calendar from 'react-native-calendars/src/calendar';
import { corner, TOUCH_SIZE } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import { weekStart } from '../services/weekStart';
import AppText from './AppText';
import Fill from './Fill';
import IconButton from './IconButton';
import Row from './Row';
import Touchable from './Touchable';

const CALENDAR_THEME = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: {},
    week: { flexDirection: 'row' },
    dayContainer: { flex: 1 },
  },
};

const MonthHeader = ({ month, addMonth }) => (
  <View>
    <Row spread>
      <IconButton
        bare
        repeats
        icon="chevron-left"
        label="Previous month"
        onPress={() => addMonth(-1)}
      />
      <Fill>
        <AppText
          kind="headline"
          centered
        >{`${monthName(month.toString('yyyy-MM-dd'))} ${month.toString('yyyy')}`}</AppText>
      </Fill>
      <IconButton
        bare
        repeats
        icon="chevron-right"
        label="Next month"
        onPress={() => addMonth(1)}
      />
    </Row>
    <Row gap={0} aria-hidden>
      {weekdaysFrom(weekStart()).map((weekday) => (
        <Fill key={weekday}>
          <AppText kind="small" tone="secondary" centered inFixedShape>
            {weekday[0]}
          </AppText>
        </Fill>
      ))}
    </Row>
  </View>
);

const Day = ({ date, state, marking, onPress }) => {
  const styles = useStyles();
  const { isChosen, isToday } = marking ?? {};
  return (
    <Touchable
      aria-label={[fullDate(date.dateString), isToday && 'today', isChosen && 'chosen']
        .filter(Boolean)
        .join(', ')}
      disabled={state === 'disabled'}
      style={[styles.day, isChosen && styles.chosen, isToday && styles.today]}
      onPress={() => onPress(date)}
    >
      <AppText kind="strong" tone={isChosen ? 'onFill' : 'text'} centered inFixedShape>
        {date.day}
      </AppText>
    </Touchable>
  );
};

const marksFor = (chosen, today) =>
  Object.fromEntries(
    [...chosen, today]
      .filter(Boolean)
      .map((day) => [day, { isChosen: chosen.includes(day), isToday: day === today }]),
  );

/** A month with the `chosen` days filled and `today` outlined. Days outside `first` to `last` are off. */
const DayPicker = ({ chosen, today, first, last, onPick }) => (
  <Calendar
    current={chosen[0]}
    minDate={first}
    maxDate={last}
    // The library counts from 0 for Sunday.
    firstDay={(weekStart() + 1) % 7}
    hideExtraDays
    markedDates={marksFor(chosen, today)}
    theme={CALENDAR_THEME}
    customHeader={MonthHeader}
    dayComponent={Day}
    onDayPress={({ dateString }) => onPick(dateString)}
  />
);

const useStyles = themedStyles((theme) => ({
  day: { height: TOUCH_SIZE, margin: 1, justifyContent: 'center', borderRadius: corner.m },
  chosen: { backgroundColor: theme.button },
  today: { borderWidth: 2, borderColor: theme.accent },
}));

export default DayPicker;
