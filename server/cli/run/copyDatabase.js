import { countText } from '#rules';
import { migrate } from '../../database/migrate.js';
import { connectDatabase } from '../../database/open.js';
import { copyDatabase, refuseIfInUse } from '../../operator/copyDatabase.js';
import { databaseLabel, withDatabase } from '../database.js';
import { progress } from '../progress.js';
import { SETTINGS } from '../settings.js';

const readTarget = (text) => {
  try {
    return SETTINGS.DATABASE_URL.read(text);
  } catch (error) {
    throw new Error(`TARGET ${error.message}`);
  }
};

const copyInto = async (source, targetUrl) => {
  const target = await connectDatabase(targetUrl);
  try {
    // Before the tables are made, so that someone else's database is left as it was.
    await refuseIfInUse(target);
    await migrate(target);
    return await copyDatabase(source, target, progress('Rows copied'));
  } finally {
    await target.destroy();
  }
};

export const copyDatabaseCommand = (typedTarget) => {
  const targetUrl = readTarget(typedTarget);
  return withDatabase(async (source, sourceUrl) => {
    const [from, to] = [sourceUrl, targetUrl].map(databaseLabel);
    const { rows, accounts } = await copyInto(source, targetUrl).catch(({ message, code }) => {
      throw new Error(`Could not copy to ${to}. ${message || code}\nNothing was copied.`);
    });
    return [
      `Copied ${from} to ${to} (${countText(accounts, 'account')}, ${countText(rows, 'row')}).`,
      'Set DATABASE_URL to the copy, and start serve. Later writes to the original are not in it.',
    ].join('\n');
  });
};
