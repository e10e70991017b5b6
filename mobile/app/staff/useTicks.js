import { MOST_DECISIONS } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { haptics } from '../../services/haptics';

const isWaiting = ({ membershipStatus }) => membershipStatus === 'pending';

/**
 * The requests that a coach has ticked, each as it read at that moment. A tick outlasts a search
 * that hides its row, and goes when the row is `shown` to have changed.
 */
export const useTicks = (shown) => {
  const [picks, setPicks] = useState([]);
  const shownById = new Map(shown.map((member) => [member.id, member]));
  const ticked = picks.filter((pick) => {
    const now = shownById.get(pick.id) ?? pick;
    return isWaiting(now) && now.membershipNumber === pick.membershipNumber;
  });
  const ids = new Set(ticked.map(({ id }) => id));
  // A repeated number needs a look of its own.
  const others = shown.filter(
    (member) => isWaiting(member) && !member.repeatedNumber && !ids.has(member.id),
  );

  const choose = (members) => {
    haptics.select();
    setPicks(members.slice(0, MOST_DECISIONS));
  };
  return {
    ticked,
    has: ({ id }) => ids.has(id),
    toggle: (member) =>
      choose(
        ids.has(member.id) ? ticked.filter(({ id }) => id !== member.id) : [...ticked, member],
      ),
    othersCount: others.length,
    tickOthers: () => choose([...ticked, ...others]),
    drop: (members) =>
      setPicks((last) => last.filter((pick) => !members.some(({ id }) => id === pick.id))),
  };
};
