import { fullDate, monthName, WEEKDAYS } from '@fitness-benchmark-tracker/rules';
import { View } from 'react-native';
// By sub-path: the package's root would ship its agenda and timeline too.
import Calendar from 'react-native-calendars/src/calendar';
import { corner, TOUCH_SIZE } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Fill from './Fill';
import IconButton from './IconButton';
import Row from './Row';
import Touchable from './Touchable';

const MONDAY = 1;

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
        >{`${monthName(month.toString('yyyy-MM-dd'))} ${month.getFullYear()}`}</AppText>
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
      {WEEKDAYS.map((weekday) => (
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
  const isChosen = Boolean(marking);
  return (
    <Touchable
      aria-label={fullDate(date.dateString) + (isChosen ? ', chosen' : '')}
      disabled={state === 'disabled'}
      style={[styles.day, isChosen && styles.chosen]}
      onPress={() => onPress(date)}
    >
      <AppText kind="strong" tone={isChosen ? 'onFill' : 'text'} centered inFixedShape>
        {date.day}
      </AppText>
    </Touchable>
  );
};

/** A month's calendar with the `chosen` days filled. Days outside `first` to `last` are off. */
const DayPicker = ({ chosen, first, last, onPick }) => (
  <Calendar
    current={chosen[0]}
    minDate={first}
    maxDate={last}
    firstDay={MONDAY}
    hideExtraDays
    markedDates={Object.fromEntries(chosen.map((day) => [day, { marked: true }]))}
    theme={CALENDAR_THEME}
    customHeader={MonthHeader}
    dayComponent={Day}
    onDayPress={({ dateString }) => onPick(dateString)}
  />
);

const useStyles = themedStyles((theme) => ({
  day: { height: TOUCH_SIZE, margin: 1, justifyContent: 'center', borderRadius: corner.m },
  chosen: { backgroundColor: theme.button },
}));

export default DayPicker;
