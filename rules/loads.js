import { checkNumber, readNumber, scoreLimit } from './limits.js';
import { refusal } from './refusals.js';

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };
const HEAVIEST_KG = 250;

export const LOAD_UNITS = Object.keys(KG_PER_UNIT);

export const loadLimit = (unit) => ({
  label: 'Load',
  min: 0,
  max: Math.floor(HEAVIEST_KG / KG_PER_UNIT[unit]),
  unit,
  whole: false,
});

export const loadInKg = (unit, load) => load * KG_PER_UNIT[unit];

/** For display only: one decimal, or two where that is exactly what was lifted (21.25 kg). */
export const loadIn = (unit, loadKg) => {
  const load = loadKg / KG_PER_UNIT[unit];
  const hundredths = Math.round(load * 100) / 100;
  return Math.abs(load - hundredths) < 1e-9 ? hundredths : Math.round(load * 10) / 10;
};

/** "22.5 kg" */
export const loadText = (unit, loadKg) => `${loadIn(unit, loadKg)} ${unit}`;

/** Reads a typed load, giving `{ value }` in unrounded kg (null when blank) or `{ problem }`. */
export const readLoad = (unit, typed) => {
  const read = readNumber(loadLimit(unit), typed, { optional: true });
  return read.value ? { value: loadInKg(unit, read.value) } : read;
};

export const checkLoad = (movement, loadKg) => {
  if (loadKg === null) return null;
  if (!movement.weighted) return refusal('out_of_range', `${movement.name} takes no load.`);
  return checkNumber(loadLimit('kg'), loadKg);
};

export const checkScore = (movement, { value, loadKg }) =>
  checkNumber(scoreLimit(movement), value) ?? checkLoad(movement, loadKg);
