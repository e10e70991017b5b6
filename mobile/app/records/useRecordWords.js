import { cycleName, movementById, scoreText } from '@fitness-benchmark-tracker/rules';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { joinFacts } from '../../utils/format';
import { useJudge } from './useJudge';
import { LIGHTER_THAN_TARGET, marginText } from './wording';

/** What a banner says of a new PR, and the same as one `spoken` line. */
export const useRecordWords = (record) => {
  const { score } = record;
  const { cycle } = useMe();
  const movement = movementById(score.movementId);
  const margin = marginText(record, useLoadUnit());
  const caveat = useJudge()(score).isLighterThanTarget && LIGHTER_THAN_TARGET;
  const origin = joinFacts(
    score.cycleId !== cycle.id && cycleName(score.cycleId),
    score.isUnseen && 'Logged by your coach',
  );
  const figure = scoreText(movement, score.value);
  const spoken = `New PR: ${movement.name}, ${figure}. ${joinFacts(margin, caveat, origin)}`;
  return { movement, margin, caveat, origin, spoken };
};
