import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createUser, updateUser } from '../../server/accounts/users.js';
import { openDatabase } from '../../server/database/open.js';
import { findFacility } from '../../server/operator/facilities.js';
import { scratchFolder } from '../../server/testing/scratchFolder.js';
import { run } from './support/program.js';

const example = (name) => fileURLToPath(new URL(`../../docs/${name}.example.csv`, import.meta.url));

/** A database with the example facilities, and `says(pattern, ...args)` to run a command on it. */
const openOffice = async () => {
  const HOME = scratchFolder();
  const env = { HOME, DATABASE_URL: join(HOME, 'gym.sqlite') };
  const ends =
    (wantedStatus) =>
    async (pattern, ...args) => {
      const { status, output } = await run(args, env);
      assert.match(output, pattern);
      assert.equal(status, wantedStatus);
    };
  await ends(0)(/added/, 'import-facilities', example('facilities'));
  return { env, says: ends(0), refuses: ends(1) };
};

test('past results are tried, imported into a renamed facility, and imported again', async () => {
  const { env, says } = await openOffice();
  const db = await openDatabase(env.DATABASE_URL);
  const [{ name }] = await db.selectFrom('facilities').select('name').limit(1).execute();
  const contact = { email: 'ada@example.com', phone: '+15125550100', passwordHash: 'unused' };
  await updateUser(db, await createUser(db, contact, Date.now()), {
    facilityId: (await findFacility(db, name)).id,
    membershipStatus: 'verified',
  });
  await db.destroy();

  await says(/is now Riverbank, .* members stay/, 'rename-facility', name, '--name', 'Riverbank');
  const importing = ['import-scores', example('scores'), '--facility', 'riverbank'];
  await says(
    /Line 4: no verified account.*Ben Okafor[^]*Would add 8 scores/,
    ...importing,
    '--dry-run',
  );
  await says(/Saving scores: 8 of 8 \(100%\)[^]*Added 8 scores and 2 divisions/, ...importing);
  await says(/Added 0 scores[^]*left alone: 8 scores/, ...importing);
});

test('the program is written, edited and read back', async () => {
  const { env, says, refuses } = await openOffice();
  const file = join(env.HOME, 'program.csv');
  await says(/Wrote 12 targets and 5 weeks/, 'export-program', file);
  await refuses(/already exists/, 'export-program', file);
  writeFileSync(file, readFileSync(file, 'utf8').replace('40,45 kg', '42,95 lb'));
  await refuses(/--from is “soon”. Use next or now/, 'import-program', file, '--from', 'soon');
  await says(/Would change 1 target and 0 weeks/, 'import-program', file, '--dry-run');
  await says(
    /Deadlift, Pro Athlete: target 42 reps from Q\d 20\d\d, load 95 lb/,
    'import-program',
    file,
  );
  await says(/Changed 1 target and 1 week/, 'import-program', example('program'));
});
