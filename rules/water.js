import { clampTo } from './limits.js';
import { refusal } from './refusals.js';

// A day's water is its latest total, then each tap made since, in the order of their stamps. So
// taps from any number of devices add up, whenever they arrive. A tap is `{ id, action, ml, editedAt }`.

export const WATER_STEP_ML = 250;
export const DEFAULT_WATER_GOAL_ML = 2000;
export const WATER_LIMIT = { label: 'Water', min: 0, max: 20_000, unit: 'ml', whole: true };
export const MOST_WATER_TAPS = 200;

const ML_IN_A_FLUID_OUNCE = 29.5735295625;

export const fluidOunces = (ml) => Math.round(ml / ML_IN_A_FLUID_OUNCE);

// `filledMl` is the part of the water that ticking Hydration added, and that unticking takes back.
const TAP_EFFECTS = {
  add: ({ waterMl, filledMl }, ml) => [waterMl + ml, filledMl],
  remove: ({ waterMl, filledMl }, ml) => [waterMl - ml, filledMl],
  fill: ({ waterMl, filledMl }, ml) => (waterMl < ml ? [ml, ml - waterMl] : [waterMl, filledMl]),
  unfill: ({ waterMl, filledMl }) => [waterMl - filledMl, 0],
};

export const WATER_ACTIONS = Object.keys(TAP_EFFECTS);

const afterTap = (water, { action, ml }) => {
  const [wantedMl, filledMl] = TAP_EFFECTS[action](water, ml);
  const waterMl = clampTo(WATER_LIMIT, wantedMl);
  return { waterMl, filledMl: Math.min(filledMl, waterMl) };
};

export const waterAfter = ({ waterMl, filledMl = 0 }, taps) =>
  taps.reduce(afterTap, { waterMl, filledMl });

/** The taps that tick or untick Hydration. Water that was really drunk drops a step under the goal. */
export const hydrationTaps = (day, isDone) => {
  if (isDone) return [{ action: 'fill', ml: day.waterGoalMl }];
  const unfill = { action: 'unfill' };
  const overGoalMl = waterAfter(day, [unfill]).waterMl - day.waterGoalMl;
  return overGoalMl < 0 ? [unfill] : [unfill, { action: 'remove', ml: overGoalMl + WATER_STEP_ML }];
};

/** Whether unticking Hydration takes away water that ticking it again would not bring back. */
export const losesWaterUnticked = (day) =>
  waterAfter(day, [{ action: 'unfill' }]).waterMl > day.waterGoalMl;

export const checkTapCount = (taps) =>
  taps.length > MOST_WATER_TAPS
    ? refusal('limit_reached', `A day’s water can be changed up to ${MOST_WATER_TAPS} times.`)
    : null;

export const inTapOrder = (a, b) => (a.editedAt + a.id < b.editedAt + b.id ? -1 : 1);

/** The day with its latest total in place of its water, so that another total can be merged in. */
export const withoutTaps = (day) => {
  if (!day.waterLog) return day;
  const { totalMl, totalAt } = day.waterLog;
  return { ...day, waterMl: totalMl, stamps: { ...day.stamps, waterMl: totalAt } };
};

/** Undoes `withoutTaps`. Taps from before the total stay in the log, so that a replay is known. */
export const withTaps = (day, allTaps) => {
  if (allTaps.length === 0) return day;
  const taps = [...allTaps].sort(inTapOrder);
  const [totalMl, totalAt] = [day.waterMl, day.stamps.waterMl];
  const since = taps.filter(({ editedAt }) => editedAt >= (totalAt ?? ''));
  return {
    ...day,
    ...waterAfter({ waterMl: totalMl }, since),
    stamps: { ...day.stamps, waterMl: since.at(-1)?.editedAt ?? totalAt },
    waterLog: { totalMl, totalAt, taps },
  };
};
