import { countText } from '#rules';
import { csvRows, DELIMITERS } from './csvRows.js';
import { facilityKey } from './facilities.js';
import { columnHeaded, COLUMNS } from './facilityColumns.js';

const FAULTS_SHOWN = 20;
const REQUIRED = COLUMNS.filter(({ isOptional }) => !isOptional);
const HEADER_ADVICE = `The header needs: ${REQUIRED.map(({ label }) => label).join(', ')}.`;

const missingFrom = ({ cells }) => {
  const present = cells.map(columnHeaded);
  return REQUIRED.filter((column) => !present.includes(column));
};

const refuseSheet = (faults) => {
  const hidden = faults.length - FAULTS_SHOWN;
  const rest = hidden > 0 ? [`…and ${countText(hidden, 'more fault')}.`] : [];
  throw new Error(['Nothing was imported.', ...faults.slice(0, FAULTS_SHOWN), ...rest].join('\n'));
};

/** The header is the first row with the most known headings, which settles the delimiter too. */
const findTable = (text) => {
  let best = { missing: REQUIRED };
  for (const delimiter of DELIMITERS) {
    const rows = csvRows(text, delimiter);
    for (const [index, header] of rows.entries()) {
      const missing = missingFrom(header);
      if (missing.length === 0) return { header, rows: rows.slice(index + 1) };
      if (missing.length < best.missing.length) best = { missing, line: header.line };
    }
  }
  const absent = best.missing.map(({ label }) => label).join(' or ');
  const fault = best.line ? `Line ${best.line} has no ${absent} column.` : 'No header row found.';
  return refuseSheet([`${fault} ${HEADER_ADVICE}`]);
};

const columnsOf = ({ line, cells }) => {
  const columns = cells.map(columnHeaded);
  const second = columns.findIndex((column, index) => column && columns.indexOf(column) < index);
  if (second < 0) return columns;
  const both = `“${cells[columns.indexOf(columns[second])]}” and “${cells[second]}”`;
  return refuseSheet([`Line ${line}: ${both} both mean ${columns[second].label}. Rename one.`]);
};

const readRow = ({ cells, hasBadQuotes }, columns) => {
  if (hasBadQuotes) return { problems: ['a quotation mark is unclosed or out of place.'] };
  if (cells.slice(columns.length).some(Boolean)) {
    return { problems: ['more cells than the header has. Put quotes around text with a comma.'] };
  }
  const facility = {};
  const problems = [];
  for (const column of COLUMNS) {
    const cell = cells[columns.indexOf(column)];
    if (!cell && column.isOptional) continue;
    const { value, problem } = cell ? column.read(cell) : { problem: 'is empty.' };
    if (problem) problems.push(`${column.label} ${problem}`);
    facility[column.field] = value;
  }
  return { facility, problems };
};

/** Every facility in a CSV file's text, or an error that lists the lines at fault. */
export const readFacilitySheet = (text) => {
  const { header, rows } = findTable(text);
  const columns = columnsOf(header);
  const isRepeatedHeader = ({ cells }) => cells.join() === header.cells.join();
  const seen = new Map();
  const faults = [];

  for (const row of rows.filter((each) => !isRepeatedHeader(each))) {
    const { facility, problems } = readRow(row, columns);
    if (problems.length > 0) {
      faults.push(`Line ${row.line}: ${problems.join(' Also, ')}`);
      continue;
    }
    const first = seen.get(facilityKey(facility));
    if (!first) seen.set(facilityKey(facility), { facility, line: row.line });
    else if (['timeZone', 'active'].some((field) => first.facility[field] !== facility[field])) {
      faults.push(`Line ${row.line}: same facility as line ${first.line}, with other values.`);
    }
  }

  if (faults.length > 0) refuseSheet(faults);
  if (seen.size === 0) refuseSheet([`No facilities follow the header on line ${header.line}.`]);
  return {
    facilities: [...seen.values()].map(({ facility }) => facility),
    ignoredHeadings: header.cells.filter((cell, index) => cell && !columns[index]),
  };
};
