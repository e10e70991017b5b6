import { countText, folded } from '#rules';
import { csvRows, DELIMITERS } from './csvRows.js';

// A column is `{ field, label, heading, read }`. `heading` is a pattern for its heading's letters,
// in lower case. `read(cell, headingLetters)` gives `{ value }` or `{ problem }`, which ends a
// sentence that names the column. It may also have `isRequired`, `keepsLines`, and
// `checkHeading(letters)`, which gives a problem with the column as a whole.

const FAULTS_SHOWN = 20;

export const lettersOf = (cell) => folded(cell).replace(/\P{L}/gu, '');

const refuseSheet = (reasons) => {
  const hidden = reasons.length - FAULTS_SHOWN;
  const rest = hidden > 0 ? [`…and ${countText(hidden, 'more fault')}.`] : [];
  throw new Error(['Nothing was imported.', ...reasons.slice(0, FAULTS_SHOWN), ...rest].join('\n'));
};

/** Each fault is `{ line, problem }`. Any at all refuse the whole file. */
export const refuseIfFaulty = (faults) => {
  if (faults.length === 0) return;
  const inOrder = faults.toSorted((one, other) => one.line - other.line);
  refuseSheet(inOrder.map(({ line, problem }) => `Line ${line}: ${problem}`));
};

const columnsOf = ({ cells }, columns) =>
  cells.map(lettersOf).map((letters) => columns.find(({ heading }) => heading.test(letters)));

/** The header is the first row that has all it needs, which settles the delimiter too. */
const findTable = (text, { columns, needs }) => {
  let best = { missing: needs };
  for (const delimiter of DELIMITERS) {
    const rows = csvRows(text, delimiter);
    for (const [index, header] of rows.entries()) {
      const present = columnsOf(header, columns).map((column) => column?.field);
      const missing = needs.filter(({ fields }) => !fields.some((each) => present.includes(each)));
      if (missing.length === 0) return { header, rows: rows.slice(index + 1) };
      if (missing.length < best.missing.length) best = { missing, line: header.line };
    }
  }
  const labels = (some) => some.map(({ label }) => label);
  const fault = best.line
    ? `Line ${best.line} has no ${labels(best.missing).join(' or ')} column.`
    : 'No header row found.';
  return refuseSheet([`${fault} The header needs: ${labels(needs).join(', ')}.`]);
};

const headerProblems = ({ cells }, placed) =>
  placed.flatMap((column, index) => {
    const first = placed.indexOf(column);
    if (column && first < index) {
      return `“${cells[first]}” and “${cells[index]}” both mean ${column.label}. Rename one.`;
    }
    const problem = column?.checkHeading?.(lettersOf(cells[index]));
    return problem ? `“${cells[index]}” ${problem}` : [];
  });

const shapeProblem = ({ cells, hasBadQuotes }, headings, usualWidth) => {
  if (hasBadQuotes) return 'a quotation mark is unclosed or out of place.';
  // A stray comma moves every later value one column on, even where the last cell is empty.
  if (cells.length > usualWidth || cells.slice(headings.length).some(Boolean)) {
    return 'more cells than the header has. Put quotes around text with a comma.';
  }
  return null;
};

const readRow = (row, placed, headings) => {
  const values = {};
  const problems = [];
  for (const [index, column] of placed.entries()) {
    const cell = (column?.keepsLines ? row.paragraphs : row.cells)[index];
    if (!column || (!cell && !column.isRequired)) continue;
    const { value, problem } = cell ? column.read(cell, headings[index]) : { problem: 'is empty.' };
    if (problem) problems.push(`${column.label} ${problem}`);
    else if (value !== undefined) values[column.field] = value;
  }
  return { values, problem: problems.join(' Also, ') };
};

/**
 * Reads a CSV file's text into `records`, each `{ line, values }`, and the other lines' `faults`.
 * Each of `needs` is `{ label, fields }`: the header must have one of those. `check(values)` gives
 * a problem with a row as a whole, and `rowsAre` is what to call the rows.
 */
export const readSheet = (text, { columns, needs, check, rowsAre }) => {
  const { header, rows } = findTable(text, { columns, needs });
  const placed = columnsOf(header, columns);
  refuseIfFaulty(headerProblems(header, placed).map((problem) => ({ line: header.line, problem })));

  const body = rows.filter(({ cells }) => cells.join() !== header.cells.join());
  if (body.length === 0) refuseSheet([`No ${rowsAre} follow the header on line ${header.line}.`]);
  const headings = header.cells.map(lettersOf);
  // Some programs end every row but the header with a delimiter.
  const narrowest = body.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const usualWidth = Math.max(headings.length, narrowest);

  const records = [];
  const faults = [];
  for (const row of body) {
    const read = readRow(row, placed, headings);
    const problem = shapeProblem(row, headings, usualWidth) || read.problem || check?.(read.values);
    if (problem) faults.push({ line: row.line, problem });
    else records.push({ line: row.line, values: read.values });
  }
  const ignoredHeadings = header.cells.filter((cell, index) => cell && !placed[index]);
  return { records, faults, ignoredHeadings };
};

/**
 * Keeps the first of the records that `keyOf(values)` calls the same, and finds a fault in any
 * later one that differs from it in one of `fields`. `what` names the thing that they share.
 */
export const withoutRepeats = (records, { keyOf, fields, what }) => {
  const firsts = new Map();
  const faults = [];
  for (const record of records) {
    const key = keyOf(record.values);
    const first = firsts.get(key);
    if (!first) firsts.set(key, record);
    else if (fields.some((field) => first.values[field] !== record.values[field])) {
      const problem = `same ${what} as line ${first.line}, with other values.`;
      faults.push({ line: record.line, problem });
    }
  }
  return { records: [...firsts.values()], faults };
};
