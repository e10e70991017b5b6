import { scoreText, cycleName } from '@fitness-benchmark-tracker/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { joinFacts, loadOf, NO_VALUE } from '../../utils/format';
import AppText from '../../components/AppText';
import Ring from '../../components/Ring';
import { useJudge } from './useJudge';
import { LIGHTER_THAN_TARGET } from './wording';

const progressText = (movement, score, target) => {
  if (!score) return 'No score yet';
  return target
    ? `${score.value} / ${scoreText(movement, target.targetValue)}`
    : scoreText(movement, score.value);
};

/** A score against its target. A score from before `cycleId` names its quarter. */
const MovementRing = ({ movement, score, percent, target, cycleId, size }) => {
  const { cycle } = useMe();
  const loadUnit = useLoadUnit();
  const judge = useJudge();
  const progress = progressText(movement, score, target);
  const notes = [
    score &&
      joinFacts(loadOf(score, loadUnit), score.cycleId !== cycleId && cycleName(score.cycleId)),
    score && judge(score).isLighterThanTarget && LIGHTER_THAN_TARGET,
    !target && cycleId === cycle.id && 'Pick a division',
  ].filter(Boolean);
  const spoken = [
    movement.name,
    percent !== null && `${percent}% of target`,
    progress.replace('/', 'of'),
    ...notes,
  ];

  return (
    <View accessible role="img" aria-label={spoken.filter(Boolean).join(', ')} style={styles.ring}>
      <Ring percent={percent} size={size}>
        <AppText
          kind={size > 100 ? 'heading' : 'figure'}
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
      {notes.map((note) => (
        <AppText key={note} kind="small" tone="secondary" centered>
          {note}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', gap: 1, maxWidth: '100%' },
  name: { marginTop: space.s },
});

export default MovementRing;
