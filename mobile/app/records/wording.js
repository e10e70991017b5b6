import {
  compareScores,
  cycleName,
  loadText,
  movementById,
  scoreText,
} from '@fitness-benchmark-tracker/rules';
import { joinFacts, loadOf } from '../../utils/format';

// The rules' verdicts, put into words.

export const LIGHTER_THAN_TARGET = 'Lighter than target';

/** "15 kg heavier", or null when the load is the same or unknown. */
export const loadChangeText = ({ load, loadChangeKg }, loadUnit) =>
  loadChangeKg === 0 ? null : `${loadText(loadUnit, Math.abs(loadChangeKg))} ${load}`;

/** "22% more moved", or null when that cannot be worked out. */
export const movedText = ({ movedPercent }) => {
  if (movedPercent === null) return null;
  if (movedPercent === 0) return 'as much moved';
  return `${Math.abs(movedPercent)}% ${movedPercent > 0 ? 'more' : 'less'} moved`;
};

/** One sentence for what `trendOf` found. */
export const trendText = (movement, { since, comparison }, loadUnit) => {
  const { change, load, verdict } = comparison;
  const quarter = cycleName(since.cycleId);
  const size = scoreText(movement, Math.abs(change));
  const loadChange = loadChangeText(comparison, loadUnit);
  if (loadChange && verdict === 'gain' && change > 0) {
    return `Up ${size} since ${quarter}, and ${loadChange}.`;
  }
  if (loadChange) {
    const moved = movedText(comparison);
    return `${loadChange} than in ${quarter}${moved ? `, with ${moved}` : ''}.`;
  }
  const atLoad = load === 'same' ? ', at the same load' : '';
  if (verdict === 'tie') return `Level with ${quarter}${atLoad}.`;
  return `${verdict === 'gain' ? 'Up' : 'Down'} ${size} since ${quarter}${atLoad}.`;
};

const MATCHED = {
  heavier: 'Matched your PR, and heavier',
  lighter: 'Matched your PR, at a lighter load',
};

/** A line for what `standingToRecord` found. */
export const standingText = (movement, { standing, record, comparison }) => {
  if (standing === 'dropped') return `Your PR is now ${scoreText(movement, record.value)}`;
  if (standing === 'matched') return MATCHED[comparison.load] ?? 'Matched your PR';
  return `${scoreText(movement, -comparison.change)} short of your PR`;
};

const loadsText = ({ score, beaten }, loadUnit) => {
  const [now, before] = [score, beaten ?? score].map((each) => loadOf(each, loadUnit));
  if (!now) return before && `was at ${before}`;
  return before && before !== now ? `at ${now}, was ${before}` : `at ${now}`;
};

/** "+1 rep over 38 · at 45 kg" */
export const marginText = (record, loadUnit) => {
  const { score, beaten } = record;
  const movement = movementById(score.movementId);
  const margin = beaten
    ? `+${scoreText(movement, compareScores(score, beaten).change)} over ${beaten.value}`
    : 'Your first score';
  return joinFacts(margin, loadsText(record, loadUnit));
};
