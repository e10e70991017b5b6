import { corner, space, TOUCH_SIZE } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import { haptics } from '../services/haptics';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/** One of a few `options`, each `{ value, label }`. */
const Segmented = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <Row gap={0} wraps role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const choose = () => {
          haptics.select();
          onChange(option.value);
        };
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            style={[styles.segment, isChosen && styles.chosen]}
            onPress={choose}
          >
            <AppText kind="strong" tone={isChosen ? 'onFill' : 'text'} centered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = themedStyles((theme) => ({
  track: { borderRadius: corner.m, backgroundColor: theme.well, maxWidth: '100%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    minWidth: 52,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    borderRadius: corner.m,
  },
  chosen: { backgroundColor: theme.button },
}));

export default Segmented;
