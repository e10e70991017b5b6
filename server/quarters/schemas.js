import { HABITS } from '#rules';
import { goal } from '../goals/schemas.js';
import { division, listOf, number, object, orNull, string } from '../http/schemas.js';
import { target } from '../program/schemas.js';

// The coach's notes would be most of a long history's bytes, and judge nothing.
const { scalingNotes, ...targetFigures } = target.properties;

export const quarter = object({
  cycleId: string,
  division: orNull(division),
  targets: listOf(object(targetFigures)),
  goals: listOf(goal),
});

export const totalsFields = {
  days: number,
  habits: object(Object.fromEntries(HABITS.map(({ id }) => [id, number]))),
  sessions: object({ count: number, minutes: number }),
};
