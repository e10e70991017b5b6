import {
  checkBenchmarkWeek,
  checkLoad,
  cycleById,
  cycleName,
  divisionName,
  GUIDE_LENGTH,
  GUIDE_TEXTS,
  movementById,
  MOVEMENTS,
  SCALING_NOTES_LENGTH,
  TARGET_FIGURES,
  targetLimit,
} from '#rules';
import { csvText, loadCell } from '../exports/csv.js';
import {
  DIVISION_COLUMN,
  isNothing,
  MOVEMENT_NAMES,
  notLike,
  QUARTER_COLUMN,
  readFigure,
  readLoadCell,
  textReader,
} from './cells.js';
import { readDayIn } from './dayCell.js';
import { lettersOf, readSheet, refuseIfFaulty, withoutRepeats } from './sheet.js';

// One table holds the whole program: a row is a target with its guide, or a quarter's week.

const ENTRY_FIELDS = [...TARGET_FIGURES, ...GUIDE_TEXTS];
const WEEK_FIELDS = ['benchmarkWeekStart', 'benchmarkWeekEnd'];

// An empty cell changes nothing, so having no load or no notes needs a word.
const NONE = 'none';

export const programSheet = ({ entries, weeks }) => {
  const rows = [
    ...entries.map(({ movementId, recommendedLoadKg, ...entry }) => ({
      Movement: movementById(movementId).name,
      Division: divisionName(entry.division),
      Target: entry.targetValue,
      Load: loadCell(recommendedLoadKg) ?? NONE,
      Guide: entry.body,
      'Scaling notes': entry.scalingNotes || NONE,
    })),
    ...weeks.map((cycle) => ({
      Quarter: cycleName(cycle.id),
      'Week start': cycle.benchmarkWeekStart,
      'Week end': cycle.benchmarkWeekEnd,
    })),
  ];
  return csvText([...new Set(rows.flatMap(Object.keys))], rows);
};

const readMovement = (cell) => {
  const isNamed = ({ id }) => new RegExp(`^${MOVEMENT_NAMES[id]}$`).test(lettersOf(cell));
  const movement = MOVEMENTS.find(isNamed);
  return movement
    ? { value: movement.id }
    : notLike(cell, `Use ${MOVEMENTS.map(({ name }) => name).join(', ')}.`);
};

// What these cells mean depends on the row's movement or quarter.
const readLater = (value) => ({ value });

const COLUMNS = [
  { field: 'movementId', label: 'movement', heading: /^(movement|exercise)$/, read: readMovement },
  DIVISION_COLUMN,
  { field: 'targetValue', label: 'target', heading: /^target(value)?$/, read: readLater },
  {
    field: 'recommendedLoadKg',
    label: 'load',
    heading: /^(recommended)?(load|weight)/,
    read: (cell, heading) => (isNothing(cell) ? { value: null } : readLoadCell(cell, heading)),
  },
  {
    field: 'body',
    label: 'guide',
    heading: /^guide(text)?$/,
    keepsLines: true,
    read: (cell) => (isNothing(cell) ? {} : textReader(GUIDE_LENGTH)(cell)),
  },
  {
    field: 'scalingNotes',
    label: 'scaling notes',
    heading: /^scaling(notes?)?$/,
    keepsLines: true,
    read: (cell) => (isNothing(cell) ? { value: '' } : textReader(SCALING_NOTES_LENGTH)(cell)),
  },
  { ...QUARTER_COLUMN, read: (cell) => (isNothing(cell) ? {} : QUARTER_COLUMN.read(cell)) },
  ...['start', 'end'].map((edge, index) => ({
    field: WEEK_FIELDS[index],
    label: `week ${edge}`,
    heading: new RegExp(`^(benchmark)?(week)?${edge}s?(date)?$`),
    read: (cell) => (isNothing(cell) ? {} : readLater(cell)),
  })),
];

const LAYOUT = {
  columns: COLUMNS,
  needs: [
    { label: 'movement (or quarter)', fields: ['movementId', 'cycleId'] },
    { label: 'division (or week start)', fields: ['division', 'benchmarkWeekStart'] },
  ],
  rowsAre: 'targets or weeks',
};

const readEntry = ({ movementId, division, ...cells }) => {
  if (!movementId || !division) return { problem: 'a target needs its movement and its division.' };
  const movement = movementById(movementId);
  const given = ENTRY_FIELDS.filter((field) => field in cells);
  const fields = Object.fromEntries(given.map((field) => [field, cells[field]]));
  if ('targetValue' in fields) {
    const { value, problem } = readFigure(targetLimit(movement), fields.targetValue);
    if (problem) return { problem: `target ${problem}` };
    fields.targetValue = value;
  }
  const refused = checkLoad(movement, fields.recommendedLoadKg ?? null);
  return { values: { movementId, division, ...fields }, problem: refused?.reason };
};

const readWeek = ({ cycleId, ...cells }) => {
  if (!cycleId || WEEK_FIELDS.some((field) => !cells[field])) {
    return { problem: 'a week needs its quarter, its start and its end.' };
  }
  const cycle = cycleById(cycleId);
  const [start, end] = WEEK_FIELDS.map((field) => readDayIn(cycle, cells[field]));
  if (start.problem) return { problem: `week start ${start.problem}` };
  if (end.problem) return { problem: `week end ${end.problem}` };
  const values = { cycleId, benchmarkWeekStart: start.value, benchmarkWeekEnd: end.value };
  return { values, problem: checkBenchmarkWeek(cycle, values)?.reason };
};

const ENTRIES = {
  read: readEntry,
  key: ['movementId', 'division'],
  fields: ENTRY_FIELDS,
  what: 'movement and division',
};
const WEEKS = { read: readWeek, key: ['cycleId'], fields: WEEK_FIELDS, what: 'quarter' };

const readPart = (records, { read, key, fields, what }) => {
  const rows = records
    .filter(({ values }) => [...key, ...fields].some((field) => values[field]))
    .map(({ line, values }) => ({ line, ...read(values) }));
  const keyOf = (values) => key.map((field) => values[field]).join();
  const sound = rows.filter(({ problem }) => !problem);
  const distinct = withoutRepeats(sound, { keyOf, fields, what });
  return {
    values: distinct.records.map(({ values }) => values),
    faults: [...rows.filter(({ problem }) => problem), ...distinct.faults],
  };
};

/** The `entries` and `weeks` in a CSV file's text, or an error that lists the lines at fault. */
export const readProgramSheet = (text) => {
  const { records, faults, ignoredHeadings } = readSheet(text, LAYOUT);
  const [entries, weeks] = [ENTRIES, WEEKS].map((part) => readPart(records, part));
  refuseIfFaulty([...faults, ...entries.faults, ...weeks.faults]);
  return { entries: entries.values, weeks: weeks.values, ignoredHeadings };
};
