import { countText } from '#rules';
import { isPostgresUrl } from '../../database/open.js';
import { backUp } from '../../operator/backup.js';
import { refuseIfAbsent } from '../database.js';
import { readSetting } from '../settings.js';

export const backupCommand = (file) => {
  const url = readSetting('DATABASE_URL');
  if (isPostgresUrl(url)) {
    throw new Error(
      'backup copies SQLite only. For PostgreSQL, run:\n' +
        '  pg_dump --format=custom --file=FILE "$DATABASE_URL"',
    );
  }
  refuseIfAbsent(url);
  const { accounts } = backUp(url, file);
  return `Copied ${url} to ${file} (${countText(accounts, 'account')}).`;
};
