import { scoreText, cycleName } from '@fitness-benchmark-tracker/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { joinFacts, loadOf, NO_VALUE } from '../../utils/format';
import AppText from '../../components/AppText';
import Ring from '../../components/Ring';

const progressText = (movement, score, target) => {
  if (!score) return 'No score yet';
  return target
    ? `${score.value} / ${scoreText(movement, target.targetValue)}`
    : scoreText(movement, score.value);
};

/** A score against its target. A score from before `cycleId` names its quarter. */
const MovementRing = ({ movement, score, percent, target, cycleId, loadUnit, size }) => {
  const progress = progressText(movement, score, target);
  const detail = target
    ? score &&
      joinFacts(loadOf(score, loadUnit), score.cycleId !== cycleId && cycleName(score.cycleId))
    : 'Pick a division';
  const spoken = [
    movement.name,
    percent !== null && `${percent}% of target`,
    progress.replace('/', 'of'),
    detail,
  ];

  return (
    <View accessible role="img" aria-label={spoken.filter(Boolean).join(', ')} style={styles.ring}>
      <Ring percent={percent} size={size}>
        <AppText
          kind={size > 120 ? 'hero' : 'figure'}
          tone={percent === null ? 'secondary' : 'text'}
          inFixedShape
        >
          {percent === null ? NO_VALUE : `${percent}%`}
        </AppText>
      </Ring>
      <AppText kind="strong" centered style={styles.name}>
        {movement.name}
      </AppText>
      <AppText kind="note" centered>
        {progress}
      </AppText>
      {detail ? (
        <AppText kind="small" tone="secondary" centered>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', gap: 1 },
  name: { marginTop: space.s },
});

export default MovementRing;
