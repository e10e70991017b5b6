import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { accepted, atOnce, openGym, refused, tally } from '../testing/gym.js';
import { allRows } from '../testing/tables.js';
import { MOST_REVISIONS } from './revise.js';

/** A score that has been revised `count` times, and hidden and unhidden often. */
const wornScore = async (t, count) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const { id } = accepted(await member.log(30)).score;
  const revisions = Array.from({ length: count }, (_, index) => ({
    scoreId: id,
    version: index + 1,
    value: 1,
  }));
  await gym.db.insertInto('scoreRevisions').values(revisions).execute();
  await gym.db.updateTable('scores').set({ version: 5000 }).execute();
  const kept = async () => (await allRows(gym.db)).scoreRevisions.length;
  return { member, path: `/scores/${id}`, kept };
};

test('simultaneous changes stop exactly at the limit, and the last is still answered', async (t) => {
  const { member, path, kept } = await wornScore(t, MOST_REVISIONS - 3);
  const repeated = { requestId: randomUUID(), replace: true };
  const answer = accepted(await member.log(31, repeated));
  const answers = await atOnce(6, (index) =>
    index % 2 ? member.log(index, { replace: true }) : member.patch(path, { value: index }),
  );
  assert.deepEqual(tally(answers), { ok: 2, limit_reached: 4 });
  assert.equal(await kept(), MOST_REVISIONS);
  assert.deepEqual(accepted(await member.log(31, repeated)), answer);
});

test('revisions stored past the limit stay, and the score can be hidden', async (t) => {
  const { member, path, kept } = await wornScore(t, MOST_REVISIONS + 5);
  refused(await member.patch(path, { value: 5 }), 409, 'limit_reached', /1,000 times/);
  accepted(await member.patch(path, { hidden: true }));
  assert.equal(await kept(), MOST_REVISIONS + 5);
});
