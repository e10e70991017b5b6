import { from } from '../lazily.js';

const DRY_RUN = { 'dry-run': { about: 'Say what would change, and save nothing' } };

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
  {
    name: 'rename-facility',
    operands: ['FACILITY'],
    summary: 'Change a facility’s name, city or state',
    details:
      'Its members, weeks and targets stay with it. Make the same change in your facility file.',
    options: {
      name: { value: 'NAME', about: 'The new name' },
      city: { value: 'CITY', about: 'The new city' },
      state: { value: 'STATE', about: 'The new state' },
    },
    settings: ['DATABASE_URL'],
    run: from('./run/spreadsheets.js', 'renameFacilityCommand'),
  },
  {
    name: 'export-program',
    operands: ['FILE'],
    summary: 'Write the network’s targets, guides and weeks to a new CSV file',
    details:
      'It holds the targets of the next cycle, and the weeks of this quarter and the next four.',
    settings: ['DATABASE_URL'],
    run: from('./run/program.js', 'exportProgramCommand'),
  },
  {
    name: 'import-program',
    operands: ['FILE'],
    summary: 'Set the network’s targets, guides and weeks from a CSV file',
    details: [
      'Start from the file that export-program writes. An empty cell changes nothing.',
      'A fault on any line saves nothing. What a facility has set for itself stays.',
    ].join('\n'),
    options: {
      from: {
        value: 'next|now',
        choices: ['next', 'now'],
        about: 'When changed targets and loads start: the next cycle (the default), or now',
      },
      ...DRY_RUN,
    },
    settings: ['DATABASE_URL'],
    run: from('./run/program.js', 'importProgramCommand'),
  },
  {
    name: 'import-scores',
    operands: ['FILE'],
    summary: 'Add a facility’s past results from a CSV file',
    details: [
      'Columns, as in a coach’s export: email or membership number, quarter, division (optional),',
      'a score for each movement, and its load under a heading with the unit: “Deadlift load (lb)”.',
      'It never overwrites a score, so run it again when more members have joined.',
      'A fault on any line saves nothing.',
    ].join('\n'),
    options: {
      facility: { value: 'NAME', required: true, about: 'The facility whose members these are' },
      ...DRY_RUN,
    },
    settings: ['DATABASE_URL'],
    run: from('./run/scores.js', 'importScoresCommand'),
  },
];
