import { scoreText, MOVEMENTS, scoreInCycle } from '@fitness-benchmark-tracker/rules';
import { corner, space, TOUCH_SIZE } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';

const MovementChip = ({ movement, score, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${movement.name}: ${score ? `${scoreText(movement, score.value)}, done` : 'to do'}`}
      style={[styles.chip, score && styles.done]}
      onPress={onPress}
    >
      <Icon
        name={score ? 'check-circle' : 'circle-outline'}
        size={18}
        tone={score ? 'success' : 'secondary'}
      />
      <AppText kind="strong" style={styles.name}>
        {movement.name}
      </AppText>
    </Touchable>
  );
};

/** Which of the four movements have a score in the cycle. */
const MovementChips = ({ scores, cycleId, onPick }) => (
  <Row wraps>
    {MOVEMENTS.map((movement) => (
      <MovementChip
        key={movement.id}
        movement={movement}
        score={scoreInCycle(scores, movement.id, cycleId)}
        onPress={() => onPick(movement)}
      />
    ))}
  </Row>
);

const useStyles = themedStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: 6,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.s + 2,
    borderRadius: corner.m,
    backgroundColor: theme.well,
  },
  done: { backgroundColor: theme.tints.success },
  name: { flexShrink: 1 },
}));

export default MovementChips;
