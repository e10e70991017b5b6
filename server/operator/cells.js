import { cycleOfDay, DIVISIONS, folded, loadLimit, rangeOf, readLoad, readNumber } from '#rules';
import { lettersOf } from './sheet.js';

// Readers of the cells that several sheets have. Each gives `{ value }` or `{ problem }`.

export const notLike = (cell, advice) => ({ problem: `is “${cell}”. ${advice}` });

export const textReader = (maxLength) => (cell) => {
  if (cell.length > maxLength) return { problem: `is over ${maxLength} characters.` };
  if (/[^\P{Cc}\n]|\ufffd/u.test(cell)) {
    return { problem: 'has an unreadable character. Retype it.' };
  }
  return { value: cell };
};

/** What people write in a cell for "nothing here". */
export const isNothing = (cell) => /^([-–—]+|#?n\/?a|none|null|dns|dnf|absent)$/i.test(cell);

const QUARTER_FORMS = [
  /^(?:q|qtr|quarter)\W*(?<quarter>[1-4])[\W_]+(?<year>(?:20)?\d\d)$/,
  /^(?<quarter>[1-4])q\W*(?<year>(?:20)?\d\d)$/,
  /^(?<year>20\d\d)[\W_]*(?:q|qtr|quarter)\W*(?<quarter>[1-4])$/,
];

/** "Q3 2025" or "2025-Q3" gives that cycle's id. */
const readQuarter = (cell) => {
  const named = QUARTER_FORMS.map((form) => form.exec(folded(cell))).find(Boolean)?.groups;
  if (!named) return notLike(cell, 'Write it like Q3 2025 or 2025-Q3.');
  const month = String(named.quarter * 3 - 2).padStart(2, '0');
  return { value: cycleOfDay(`${named.year.padStart(4, '20')}-${month}-01`).id };
};

const readDivision = (cell) => {
  const letters = lettersOf(cell);
  const division = DIVISIONS.find(({ id, name }) => [id, lettersOf(name)].includes(letters));
  return division
    ? { value: division.id }
    : notLike(cell, `Use ${DIVISIONS.map(({ name }) => name).join(', ')}.`);
};

const UNIT_WORDS = { meters: / ?(m|meters|metres)$/i, reps: / ?reps?$/i };

/** A score or target within `limit`, which may have its unit after it. */
export const readFigure = (limit, cell) => {
  const { value } = readNumber(limit, cell.replace(UNIT_WORDS[limit.unit], ''));
  return value === undefined
    ? notLike(cell, `Use a whole number from ${rangeOf(limit)}.`)
    : { value };
};

const LOAD_WORDS = { kg: / ?(kilograms?|kilos?|kgs?)\.?/i, lb: / ?(pounds?|lbs?)\.?/i };

/** The unit that a cell or a heading names. "kg/lb" names none. */
export const unitIn = (text) => {
  const named = Object.keys(LOAD_WORDS).filter((unit) => LOAD_WORDS[unit].test(text));
  return named.length === 1 ? named[0] : undefined;
};

/** Gives kg, unrounded. A unit in the cell comes before the heading's. */
export const readLoadCell = (cell, heading) => {
  const unit = unitIn(cell) ?? unitIn(heading);
  if (!unit) return notLike(cell, 'Give its unit, like 45 kg or 95 lb.');
  const { value } = readLoad(unit, cell.replace(LOAD_WORDS[unit], ''));
  return typeof value === 'number'
    ? { value }
    : notLike(cell, `Use a number from ${rangeOf(loadLimit(unit))}.`);
};

/** Patterns for the letters of each movement's names. */
export const MOVEMENT_NAMES = {
  skierg: 'ski(erg)?',
  floor_press: '(dumbbell|db)?floorpress',
  deadlift: '(barbell|bb)?deadlifts?',
  goblet_squat: '(dumbbell|db)?goblet(squats?)?',
};

export const QUARTER_COLUMN = {
  field: 'cycleId',
  label: 'quarter',
  heading: /^(quarter|qtr|cycle)$/,
  read: readQuarter,
};

export const DIVISION_COLUMN = {
  field: 'division',
  label: 'division',
  heading: /^(division|div)$/,
  read: (cell) => (isNothing(cell) ? {} : readDivision(cell)),
};
