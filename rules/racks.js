import { loadIn, loadInKg, loadLimit } from './loads.js';

// Each run is [lightest, heaviest, step]. A bar goes up by a pair of the smallest plates. Metric
// dumbbells are sold in steps of 2 and of 2.5, and a gym may have either.
const RUNS = {
  barbell: {
    kg: [[5, Infinity, 2.5]],
    lb: [[10, Infinity, 5]],
  },
  dumbbell: {
    kg: [
      [1, 10, 1],
      [10, 50, 2],
      [10, Infinity, 2.5],
    ],
    lb: [
      [2.5, 15, 2.5],
      [15, Infinity, 5],
    ],
  },
};

const weightsOf = (runs, limit) => {
  const weights = runs.flatMap(([lightest, heaviest, step]) => {
    const length = Math.floor((Math.min(heaviest, limit.max) - lightest) / step) + 1;
    return Array.from({ length }, (_, index) => lightest + index * step);
  });
  return [...new Set(weights)].sort((a, b) => a - b);
};

const racks = new Map();

/** The weights that a gym has for a weighted movement, in `unit`, lightest first. */
export const rackWeights = ({ equipment }, unit) => {
  const name = `${equipment} ${unit}`;
  if (!racks.has(name)) racks.set(name, weightsOf(RUNS[equipment][unit], loadLimit(unit)));
  return racks.get(name);
};

/** The rack's nearest weight, in kg; between two, the lighter. No load stays no load. */
export const rackLoadKg = (movement, unit, loadKg) => {
  if (!loadKg) return loadKg;
  const load = loadIn(unit, loadKg);
  const nearest = rackWeights(movement, unit).reduce((best, weight) =>
    Math.abs(weight - load) < Math.abs(best - load) ? weight : best,
  );
  return loadInKg(unit, nearest);
};

/** A target's load as a member sees it: from the rack, unless a coach typed it. */
export const shownLoadKg = (movement, target, unit) => {
  const loadKg = target?.recommendedLoadKg ?? null;
  return target?.isLoadTyped ? loadKg : rackLoadKg(movement, unit, loadKg);
};

/** Where a stepper goes from `load`, up (1) or down (-1). Both are in `unit`. */
export const nextRackWeight = (movement, unit, load, direction) => {
  const weights = rackWeights(movement, unit);
  return direction > 0
    ? (weights.find((weight) => weight > load) ?? load)
    : (weights.findLast((weight) => weight < load) ?? 0);
};
