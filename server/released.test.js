import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildServer } from './app.js';
import { openDatabase } from './database/open.js';
import { callerOf } from './testing/caller.js';
import { accepted } from './testing/gym.js';
import { RELEASED_FORMATS, restoreDatabase } from './testing/released/stored.js';

const WRITTEN_AT = Date.parse('2027-01-06T18:05:00Z');

// The network's own scaling notes come with the software, and a release may reword them.
const isStored = (record, field) => field !== 'scalingNotes' || record[field] === 'Use the blocks.';

/** A later answer without the fields that it has gained. Lists of records are matched by id. */
const inShapeOf = (earlier, later) => {
  if (Array.isArray(earlier)) {
    assert.equal(later.length, earlier.length);
    return earlier.map((each, index) =>
      inShapeOf(each, each.id ? later.find(({ id }) => id === each.id) : later[index]),
    );
  }
  if (earlier === null || typeof earlier !== 'object') return later;
  return Object.fromEntries(
    Object.entries(earlier).map(([field, value]) => [
      field,
      isStored(earlier, field) ? inShapeOf(value, later?.[field]) : value,
    ]),
  );
};

for (const format of RELEASED_FORMATS) {
  test(`a database of format ${format} gives the same answers, and takes new writes`, async (t) => {
    const { url, calls } = await restoreDatabase(format);
    const db = await openDatabase(url);
    const codeSender = { callingCodes: ['1'], newCode: () => '246810', send: async () => {} };
    const app = buildServer({ db, clock: () => WRITTEN_AT, codeSender, isStandIn: true });
    t.after(() => app.close().then(() => db.destroy()));

    for (const { email, token, path, answer } of calls) {
      const now = accepted(await callerOf(app, { token }).get(path));
      assert.deepEqual(inShapeOf(answer, now), answer, `${path} as ${email}`);
    }

    const stranger = callerOf(app);
    const account = { email: 'member@example.com', password: 'benchmark-demo' };
    const { challengeId } = accepted(await stranger.post('/auth/signin', account));
    const member = callerOf(
      app,
      accepted(await stranger.post('/auth/verify-code', { challengeId, code: '246810' })),
    );
    const replace = {
      requestId: randomUUID(),
      movementId: 'floor_press',
      value: 29,
      replace: true,
    };
    const { score } = accepted(await member.post('/scores', replace));
    const { revisions } = accepted(await member.get(`/scores/${score.id}/revisions`));
    assert.deepEqual(
      revisions.map(({ value }) => value),
      [26, 24],
    );
  });
}
