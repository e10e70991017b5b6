import { from } from '../lazily.js';

export default [
  {
    name: 'import-facilities',
    operands: ['FILE'],
    summary: 'Add or update facilities from a CSV file',
    details: [
      'Columns: name, city, state, time zone (like America/Chicago) and, optionally, active.',
      'A fault on any line saves nothing. A known name, city and state is updated, not repeated.',
    ].join('\n'),
    settings: ['DATABASE_URL'],
    run: from('./run/spreadsheets.js', 'importFacilitiesCommand'),
  },
];
