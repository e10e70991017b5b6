import { scoreText, cycleName, scoreBefore } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import ScoreChart from './ScoreChart';
import TrendPill from './TrendPill';
import { joinFacts, loadOf, resultText } from '../../utils/format';

/** The chart of `scores` (visible ones, oldest first), headed by whichever point is touched. */
const ProgressCard = ({ movement, scores, target, loadUnit }) => {
  const [selectedId, setSelectedId] = useState(null);
  const selected = scores.find(({ id }) => id === selectedId) ?? scores.at(-1);
  const previous = scoreBefore(scores, movement.id, selected.cycleId);

  return (
    <Card
      label={joinFacts(cycleName(selected.cycleId), loadOf(selected, loadUnit))}
      aside={
        target && <AppText kind="note" tone="success">{`- - Target ${target.targetValue}`}</AppText>
      }
    >
      <Row wraps gap={12}>
        <AppText kind="hero">{scoreText(movement, selected.value)}</AppText>
        {previous && <TrendPill movement={movement} change={selected.value - previous.value} />}
      </Row>
      <ScoreChart
        scores={scores}
        targetValue={target?.targetValue ?? null}
        selectedId={selected.id}
        describe={(score) =>
          `${cycleName(score.cycleId)}: ${resultText(movement, score, loadUnit)}`
        }
        onSelect={setSelectedId}
      />
    </Card>
  );
};

export default ProgressCard;
