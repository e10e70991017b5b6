import { paceCount, unitWord } from '@fitness-benchmark-tracker/rules';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import { corner, PAGE_WIDTH, space } from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/ThemeContext';
import { paceText } from './paceText';
import { useClockReading } from './useClockReading';

const LAST_SECONDS = 10;
const SMALLEST_DIGITS = 120;

// From across a room the colour is read before the words.
const stageOf = ({ phase, secondsLeft }) => {
  if (phase === 'leadIn') return { words: 'Get ready', fill: 'card', tone: 'warning' };
  if (phase === 'over') return { words: 'Time', fill: 'card', tone: 'success' };
  return secondsLeft > LAST_SECONDS
    ? { words: 'Go', fill: 'button', tone: 'onFill' }
    : { words: 'Finish strong', fill: 'destructive', tone: 'onFill' };
};

// The room that the header, buttons and padding leave, over what each point of size takes: across,
// two digits; down, their line and the pace's.
const useDigitSize = () => {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const across = (Math.min(width, PAGE_WIDTH) - 4 * space.l) / 1.35;
  const down = (height - top - bottom - 345) / 1.56;
  return Math.round(Math.max(SMALLEST_DIGITS, Math.min(across, down)));
};

/** As large as the screen allows, whatever the system's text size. */
const Digits = ({ size, ...props }) => (
  <AppText
    kind="hero"
    centered
    allowFontScaling={false}
    style={{ fontSize: size, lineHeight: Math.round(size * 1.22), letterSpacing: -size / 40 }}
    {...props}
  />
);

const Pace = ({ movement, aim, reading, size }) => {
  const styles = useStyles();
  const isAhead = reading.phase === 'leadIn';
  const count = isAhead ? aim.value : paceCount(aim.value, reading);
  return (
    <View style={styles.pace}>
      <AppText kind="eyebrow" tone="secondary" centered>
        {isAhead ? 'Aim for' : 'By now'}
      </AppText>
      <Digits size={size}>{`${count} ${unitWord(movement, count)}`}</Digits>
      <AppText tone="secondary" centered>
        {paceText(movement, aim)}
      </AppText>
    </View>
  );
};

/** The only part that is drawn again each second. */
const ClockFace = ({ startedAt, movement, aim, onEnd }) => {
  const styles = useStyles();
  const theme = useTheme();
  const size = useDigitSize();
  const reading = useClockReading(startedAt, onEnd);
  const { words, fill, tone } = stageOf(reading);
  const ink = { backgroundColor: theme[tone] };

  return (
    <View role="timer" aria-label="Test clock" style={styles.face}>
      <View style={[styles.panel, { backgroundColor: theme[fill] }]}>
        <AppText kind="largeTitle" tone={tone} centered>
          {words}
        </AppText>
        <Digits size={size} tone={tone}>
          {String(reading.secondsLeft)}
        </Digits>
        <View>
          <View style={[styles.bar, styles.track, ink]} />
          <View style={[styles.bar, ink, { width: `${100 * reading.done}%` }]} />
        </View>
      </View>
      {aim && <Pace {...{ movement, aim, reading }} size={Math.round(size / 3.6)} />}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  face: { flexGrow: 1, gap: space.m },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: space.l,
    borderRadius: corner.xl,
    boxShadow: theme.cardShadow,
  },
  track: { position: 'absolute', width: '100%', opacity: 0.25 },
  bar: { height: 12, borderRadius: corner.pill },
  pace: {
    padding: space.m,
    borderRadius: corner.xl,
    backgroundColor: theme.card,
    boxShadow: theme.cardShadow,
  },
}));

export default ClockFace;
