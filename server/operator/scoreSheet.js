import {
  checkEmail,
  cleanEmail,
  cycleName,
  EMAIL_LENGTH,
  folded,
  MOVEMENTS,
  scoreLimit,
} from '#rules';
import { LOGGED } from '../exports/quarterSheet.js';
import {
  DIVISION_COLUMN,
  isNothing,
  MOVEMENT_NAMES,
  notLike,
  QUARTER_COLUMN,
  readFigure,
  readLoadCell,
  textReader,
  unitIn,
} from './cells.js';
import { readSheet } from './sheet.js';

const unlessNothing = (read) => (cell, heading) => (isNothing(cell) ? {} : read(cell, heading));

const readText = textReader(EMAIL_LENGTH);

// A program that took 1047 for a quantity writes 1047.0, which would match member 10470.
const readMembershipNumber = (cell) => readText(cell.replace(/^(\d+)[.,]0$/, '$1'));

const readEmail = (cell) =>
  checkEmail(cell) ? notLike(cell, 'Use an email address.') : readText(cleanEmail(cell));

const loadField = (movement) => `${movement.id}Load`;

const scoreColumn = (movement) => ({
  field: movement.id,
  label: movement.name,
  heading: new RegExp(
    `^${MOVEMENT_NAMES[movement.id]}(max)?(score|result|distance)?(m|meters|metres|reps?)?$`,
  ),
  read: unlessNothing((cell) =>
    folded(cell) === folded(LOGGED) ? { value: LOGGED } : readFigure(scoreLimit(movement), cell),
  ),
});

const loadColumn = (movement) => ({
  field: loadField(movement),
  label: `${movement.name} load`,
  heading: new RegExp(`^${MOVEMENT_NAMES[movement.id]}(load|weight|wt|kg|kilo|lb|pound)`),
  checkHeading: (letters) =>
    !unitIn(letters) &&
    `names no unit. Head it “${movement.name} load (lb)” or “${movement.name} load (kg)”.`,
  read: unlessNothing(readLoadCell),
});

const COLUMNS = [
  { field: 'name', label: 'name', heading: /^(member|full)?name$/, read: readText },
  {
    field: 'email',
    label: 'email',
    heading: /^(member)?email(address)?$/,
    read: unlessNothing(readEmail),
  },
  {
    field: 'number',
    label: 'membership number',
    heading: /^(membership(number|num|no|nr|id)?|member(number|num|no|nr|id))$/,
    read: unlessNothing(readMembershipNumber),
  },
  { ...QUARTER_COLUMN, isRequired: true },
  DIVISION_COLUMN,
  ...MOVEMENTS.map(scoreColumn),
  ...MOVEMENTS.filter(({ weighted }) => weighted).map(loadColumn),
  // Ignoring such a column would quietly import the scores without their loads.
  {
    field: 'strayLoad',
    label: 'a load',
    heading: /^(load|weight)(kgs?|lbs?)?$/,
    checkHeading: () => 'must name its movement and unit, like “Deadlift load (lb)”.',
  },
];

const NEEDS = [
  { label: 'email or membership number', fields: ['email', 'number'] },
  { label: 'quarter', fields: ['cycleId'] },
  { label: 'score (like “Deadlift”)', fields: MOVEMENTS.map(({ id }) => id) },
];

const rowProblem = (values, latestCycleId) => {
  if (!values.email && !values.number) return 'has neither an email nor a membership number.';
  if (values.cycleId > latestCycleId) return `${cycleName(values.cycleId)} has not started.`;
  const scoreless = MOVEMENTS.find((each) => loadField(each) in values && !(each.id in values));
  return scoreless && `${scoreless.name} has a load but no score. Give both, or neither.`;
};

const rowOf = ({ line, values }) => {
  const { name, email, number, cycleId, division } = values;
  const given = MOVEMENTS.filter(({ id }) => id in values).map((movement) => ({
    movementId: movement.id,
    value: values[movement.id],
    loadKg: values[loadField(movement)] ?? null,
  }));
  const scores = given.filter(({ value }) => value !== LOGGED);
  const hiddenCount = given.length - scores.length;
  return { line, name, email, number, cycleId, division, scores, hiddenCount };
};

/** The `rows` of a sheet of results up to `latestCycleId`, and the other lines' `faults`. */
export const readScoreSheet = (text, latestCycleId) => {
  const { records, ...rest } = readSheet(text, {
    columns: COLUMNS,
    needs: NEEDS,
    check: (values) => rowProblem(values, latestCycleId),
    rowsAre: 'results',
  });
  return { rows: records.map(rowOf), ...rest };
};
