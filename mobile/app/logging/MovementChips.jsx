import { MOVEMENTS, scoreInCycle, scoreText } from '@fitness-benchmark-tracker/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { corner, scalable, space } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { draftText } from './stations';

// Two equal columns, or one when text is large.
const NARROWEST = 120;

const standingOf = (movement, score, draft) => {
  if (draft) {
    const figure = draftText(draft);
    const words = { note: `${figure} · Not saved`, spoken: `${figure}, not saved` };
    return { icon: 'alert-circle-outline', tone: 'warning', ...words };
  }
  if (!score) return { icon: 'circle-outline', tone: 'secondary', note: 'To do', spoken: 'to do' };
  const figure = scoreText(movement, score.value);
  return { icon: 'check-circle', tone: 'success', note: figure, spoken: `${figure}, done` };
};

const MovementChip = ({ movement, standing: { icon, tone, note, spoken }, onPress }) => {
  const { tints } = useTheme();
  const flexBasis = scalable(NARROWEST * useWindowDimensions().fontScale);
  return (
    <Touchable
      aria-label={`${movement.name}: ${spoken}`}
      style={[styles.chip, { flexBasis, backgroundColor: tints[tone] }]}
      onPress={onPress}
    >
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.words}>
        <AppText kind="strong">{movement.name}</AppText>
        <AppText kind="small" tone={tone === 'warning' ? tone : 'secondary'}>
          {note}
        </AppText>
      </View>
    </Touchable>
  );
};

/** Where each of the four movements stands in the cycle: saved, typed and not saved, or to do. */
const MovementChips = ({ scores, drafts, cycleId, onPick }) => (
  <Row wraps style={styles.chips}>
    {MOVEMENTS.map((movement) => (
      <MovementChip
        key={movement.id}
        movement={movement}
        standing={standingOf(
          movement,
          scoreInCycle(scores, movement.id, cycleId),
          drafts.find(({ movementId }) => movementId === movement.id),
        )}
        onPress={() => onPick(movement)}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  chips: { alignItems: 'stretch' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: 6,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: 52,
    paddingVertical: space.s,
    paddingHorizontal: space.s + 2,
    borderRadius: corner.m,
  },
  words: { flexShrink: 1, gap: 1 },
});

export default MovementChips;
