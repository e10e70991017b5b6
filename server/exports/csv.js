import Papa from 'papaparse';
import { folded, LOAD_UNITS, loadInKg } from '#rules';

// A spreadsheet runs a cell that starts like this, so it gets an apostrophe in front. So does text
// that has such an apostrophe already, which lets a reader take exactly one off again. Papa's own
// pattern misses a cell of several lines.
const FORMULA_LIKE = /^['\s]*[=+\-@]|^'*[\t\r]/;

// Without it, Excel reads UTF-8 as the system's own encoding.
const BYTE_ORDER_MARK = '\ufeff';

/** Each row is an object whose keys are headings. */
export const csvText = (headings, rows) => {
  const table = [headings, ...rows.map((row) => headings.map((heading) => row[heading]))];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: FORMULA_LIKE })}\r\n`;
};

/** A cell as it was before `csvText` made it safe. */
export const unescaped = (cell) =>
  cell.startsWith("'") && FORMULA_LIKE.test(cell) ? cell.slice(1) : cell;

/** "eastside-q1-2027.csv", which every phone's file system and share sheet takes. */
export const csvFileName = (words) =>
  `${(folded(words).match(/[a-z0-9]+/g) ?? []).join('-').slice(-100)}.csv`;

/** The load in the unit that it was typed in, which is the one where it is a short number. */
const asTyped = (loadKg, likelyUnit) => {
  for (const unit of [likelyUnit, ...LOAD_UNITS]) {
    const load = Number((loadKg / loadInKg(unit, 1)).toFixed(3));
    if (Math.abs(loadInKg(unit, load) - loadKg) < 1e-9) return { load, unit };
  }
  return { load: loadKg, unit: 'kg' };
};

/**
 * A load is never rounded: it is a number where `columnUnit` states it exactly, and else has its
 * own unit beside it, as in "45 kg".
 */
export const loadCell = (loadKg, columnUnit) => {
  if (loadKg === null) return null;
  const { load, unit } = asTyped(loadKg, columnUnit ?? 'kg');
  return unit === columnUnit ? load : `${load} ${unit}`;
};
