import { scoreText } from '@fitness-benchmark-tracker/rules';
import Pill from '../../components/Pill';

const TrendPill = ({ movement, change }) => {
  if (change === 0) return <Pill icon="arrow-right" tone="secondary" label="Same" />;
  const size = scoreText(movement, Math.abs(change));
  return change > 0 ? (
    <Pill icon="arrow-up" tone="success" label={`+${size}`} />
  ) : (
    <Pill icon="arrow-down" tone="warning" label={`−${size}`} />
  );
};

export default TrendPill;
