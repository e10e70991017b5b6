import { SETTINGS } from './settings.js';

// A command's code is loaded when it runs, so that `serve` never holds the stand-in.
const from =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](...args);

/** `run` gets the operands, then the options, and may return a report to print. */
export const COMMANDS = [
  {
    name: 'demo',
    summary: 'Try the app with a demo gym',
    details: 'Only this machine can reach it. It sends no texts and never opens DATABASE_URL.',
    options: {
      port: { value: 'N', about: 'The port, in place of PORT' },
      file: { value: 'PATH', about: 'A file that keeps your changes (default: none are kept)' },
    },
    settings: ['PORT'],
    run: from('./demo.js', 'demo'),
  },
  {
    name: 'serve',
    summary: 'Run the real server and the web app',
    details: 'It creates or upgrades the database, and finishes open requests on SIGTERM.',
    settings: Object.keys(SETTINGS),
    run: from('./serve.js', 'serve'),
  },
  {
    name: 'import-facilities',
    operands: ['FILE'],
    summary: 'Add or update facilities from a CSV file',
    details: [
      'Columns: name, city, state, time zone (like America/Chicago) and, optionally, active.',
      'A fault on any line saves nothing. A known name, city and state is updated, not repeated.',
    ].join('\n'),
    settings: ['DATABASE_URL'],
    run: from('./operate.js', 'importFacilitiesCommand'),
  },
  {
    name: 'add-staff',
    operands: ['EMAIL'],
    summary: 'Make an account staff of a facility',
    details: 'They sign up in the app first. Run it again to move them to another facility.',
    options: {
      facility: {
        value: 'NAME',
        required: true,
        about: 'Its name, or "Name, City, State" where several share one',
      },
    },
    settings: ['DATABASE_URL'],
    run: from('./operate.js', 'addStaffCommand'),
  },
  {
    name: 'remove-staff',
    operands: ['EMAIL'],
    summary: 'Make a staff account an ordinary member',
    details: 'It takes effect at once. They keep their membership and their own records.',
    settings: ['DATABASE_URL'],
    run: from('./operate.js', 'removeStaffCommand'),
  },
  {
    name: 'set-phone',
    operands: ['EMAIL', 'PHONE'],
    summary: 'Replace a lost phone number',
    details: [
      'It signs the account out everywhere and cancels its open codes.',
      'Check who is asking: whoever holds the new number can reset the password.',
    ].join('\n'),
    settings: ['DATABASE_URL', 'TEXT_CALLING_CODES'],
    run: from('./operate.js', 'setPhoneCommand'),
  },
  {
    name: 'backup',
    operands: ['FILE'],
    summary: 'Copy the SQLite database to a new file',
    details: 'It is safe while the server runs, and never overwrites. For PostgreSQL, use pg_dump.',
    settings: ['DATABASE_URL'],
    run: from('./operate.js', 'backupCommand'),
  },
];
