import { facilityKey } from './facilities.js';
import { FACILITY_COLUMNS } from './facilityColumns.js';
import { readSheet, refuseIfFaulty, withoutRepeats } from './sheet.js';

const LAYOUT = {
  columns: FACILITY_COLUMNS,
  needs: FACILITY_COLUMNS.filter(({ isRequired }) => isRequired).map(({ label, field }) => ({
    label,
    fields: [field],
  })),
  rowsAre: 'facilities',
};

const SAME_FACILITY = { keyOf: facilityKey, fields: ['timeZone', 'active'], what: 'facility' };

/** Every facility in a CSV file's text, or an error that lists the lines at fault. */
export const readFacilitySheet = (text) => {
  const { records, faults, ignoredHeadings } = readSheet(text, LAYOUT);
  const distinct = withoutRepeats(records, SAME_FACILITY);
  refuseIfFaulty([...faults, ...distinct.faults]);
  return { facilities: distinct.records.map(({ values }) => values), ignoredHeadings };
};
