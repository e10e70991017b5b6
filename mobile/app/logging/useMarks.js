import {
  paceAim,
  personalRecord,
  scoreBefore,
  shownLoadKg,
  suggestedLoadKg,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { useMe } from '../../data/me';
import { useQuarter } from '../../data/quarters';
import { useLoadUnit } from '../../data/units';
import { ownGoal, ownTarget } from '../../utils/program';

/**
 * The marks that an attempt is held against, by that quarter's own division, targets and goals.
 * `previous`, `record` and `target` are each `{ value, loadKg }` or null.
 */
export const useMarks = (movement, cycleId) => {
  const { scores } = useMe();
  // Held still, so that a refresh never changes the load under the member's thumb.
  const [scoresAtFirst] = useState(scores);
  const loadUnit = useLoadUnit();
  const quarter = useQuarter(cycleId);
  const entry = ownTarget(quarter, movement.id);
  const target = entry && {
    value: entry.targetValue,
    loadKg: shownLoadKg(movement, entry, loadUnit),
  };
  const record = personalRecord(scores, movement.id);
  const goal = ownGoal(quarter, movement.id);

  return {
    previous: scoreBefore(scores, movement.id, cycleId),
    record,
    target,
    goal,
    suggestedKg: suggestedLoadKg(scoresAtFirst, movement.id, { recommendedLoadKg: target?.loadKg }),
    aim: paceAim(movement, { record: record?.value, goal, target: target?.value }),
  };
};
