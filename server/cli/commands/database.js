import { from } from '../lazily.js';

export default [
  {
    name: 'backup',
    operands: ['FILE'],
    summary: 'Copy the SQLite database to a new file',
    details: 'It is safe while the server runs, and never overwrites. For PostgreSQL, use pg_dump.',
    settings: ['DATABASE_URL'],
    run: from('./run/database.js', 'backupCommand'),
  },
];
