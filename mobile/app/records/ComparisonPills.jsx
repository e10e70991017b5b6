import { scoreText } from '@fitness-benchmark-tracker/rules';
import Pill from '../../components/Pill';
import { useLoadUnit } from '../../data/units';
import { loadChangeText, movedText } from './wording';

export const VERDICT_TONES = {
  gain: 'success',
  loss: 'warning',
  tie: 'secondary',
  mixed: 'secondary',
};

const ChangePill = ({ movement, change, tone }) => {
  if (change === 0) return <Pill icon="arrow-right" tone={tone} label="Same" />;
  const size = scoreText(movement, Math.abs(change));
  return change > 0 ? (
    <Pill icon="arrow-up" tone={tone} label={`+${size}`} />
  ) : (
    <Pill icon="arrow-down" tone={tone} label={`−${size}`} />
  );
};

/** Draws what `compareScores` found. Where reps were traded for load, the work moved is shown. */
const ComparisonPills = ({ movement, comparison }) => {
  const { verdict, change } = comparison;
  const tone = VERDICT_TONES[verdict];
  const loadChange = loadChangeText(comparison, useLoadUnit());
  if (!loadChange) return <ChangePill movement={movement} change={change} tone={tone} />;

  const isTrade = Math.sign(change) === -Math.sign(comparison.loadChangeKg);
  const moved = isTrade && movedText(comparison);
  return (
    <>
      {!isTrade && change !== 0 && <ChangePill movement={movement} change={change} tone={tone} />}
      <Pill icon="weight" tone={tone} label={loadChange} />
      {moved ? <Pill tone={tone} label={moved} /> : null}
    </>
  );
};

export default ComparisonPills;
