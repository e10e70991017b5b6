import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDatabaseUrl } from '../../server/testing/database.js';
import { accepted, enterCode, MEMBER, openGym, signIn, succeeded } from './support/gym.js';
import { run } from './support/program.js';
import { assertNothingLost, newLedger, startWriting } from './support/writeLoad.js';

test('a gym moves from SQLite to PostgreSQL, and nobody is signed out', async (t) => {
  const { site, server, member } = await openGym(t);
  const ledger = newLedger();
  const load = startWriting(server, member, ledger);
  await load.moreWrites(30);
  await load.end();
  const { now, ...before } = await accepted(server.call('GET /me', member));
  await server.stop();

  const target = new URL(await emptyDatabaseUrl());
  const withoutPassword = Object.assign(new URL(target), { password: '' }).href;
  const env = { ...site.env, PGPASSWORD: target.password };
  const output = await succeeded(run(['copy-database', withoutPassword], env));
  assert.match(output, /Rows copied: 0 of .*\(100%\).*to PostgreSQL \(2 accounts/s);

  const again = await site.run('copy-database', target.href);
  assert.equal(again.status, 1);
  assert.match(again.output, /not empty.*Nothing was copied/s);
  assert.ok(!again.output.includes(target.password));
  assert.match((await site.run('copy-database', 'mysql://db/gym')).output, /^TARGET must be/);

  const moved = await site.serve({ DATABASE_URL: target.href });
  assert.deepEqual({ ...(await accepted(moved.call('GET /me', member))), now }, { ...before, now });
  await assertNothingLost(moved, member, ledger);
  await accepted(enterCode(site, moved, await accepted(signIn(moved, MEMBER)), MEMBER.phone));
});
