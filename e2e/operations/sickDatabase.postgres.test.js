import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { newDatabaseIn } from '../../server/testing/database.js';
import { startCluster } from '../../server/testing/postgresCluster.js';
import { accepted, logScore, openGym, succeeded, untilHealth } from './support/gym.js';
import { onLinux } from './support/program.js';
import { assertNothingLost, newLedger, startWriting } from './support/writeLoad.js';

let cluster;
before(async () => (cluster = await startCluster()));
after(() => cluster?.stop());

test('a paused database hangs no request, /health or shutdown', onLinux, async (t) => {
  const { site, server, member } = await openGym(t, {
    DATABASE_URL: await newDatabaseIn(cluster.url),
  });
  const stopping = await site.serve();
  await accepted(stopping.call('GET /me', member));
  const ledger = newLedger();
  const load = startWriting(server, member, ledger);
  await load.moreWrites(30);

  await cluster.whilePaused(async () => {
    const answers = Promise.all([
      server.call('GET /health'),
      server.call('GET /me', member),
      logScore(server, member),
    ]);
    assert.equal((await stopping.call('GET /health')).status, 503);
    assert.match(await succeeded(stopping.stop('SIGTERM')), /"stopped"/);
    await load.end(async () => {
      for (const { body } of await answers) assert.equal(body.code, 'unavailable');
    });
  });

  await untilHealth(server, 200);
  await assertNothingLost(server, member, ledger);
});
