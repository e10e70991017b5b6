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
  {
    name: 'copy-database',
    operands: ['TARGET'],
    summary: 'Copy the whole database into an empty one, such as SQLite into PostgreSQL',
    details: [
      'TARGET is postgres://USER@HOST/DATABASE, with its password in PGPASSWORD, or a file’s path.',
      'Stop serve first, or later writes stay behind. A failure copies nothing.',
    ].join('\n'),
    settings: ['DATABASE_URL'],
    run: from('./run/copyDatabase.js', 'copyDatabaseCommand'),
  },
];
