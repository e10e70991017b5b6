import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules';
import { accepted, NOW, openGym } from '../testing/gym.js';

const withScore = async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const { score } = accepted(await member.log(30, { loadKg: 135 * 0.45359237 }));
  return {
    ...gym,
    score,
    change: async (fields) => accepted(await member.patch(`/scores/${score.id}`, fields)).score,
    revisions: async () => accepted(await member.get(`/scores/${score.id}/revisions`)).revisions,
    stored: async () => accepted(await member.get('/scores')).scores,
  };
};

test('an edit works after the week, keeps the untouched load, and lists what was there', async (t) => {
  const { clock, score, change, revisions } = await withScore(t);
  const editedAt = new Date(clock.advance(200 * DAY_MS)).toISOString();
  assert.deepEqual(await change({ value: 31 }), { ...score, value: 31, editedAt });
  clock.advance(1000);
  assert.equal((await change({ loadKg: null })).loadKg, null);
  assert.deepEqual(await revisions(), [
    { value: 31, loadKg: score.loadKg, savedAt: editedAt },
    { value: 30, loadKg: score.loadKg, savedAt: NOW },
  ]);
});

test('hiding, unhiding and an edit that changes nothing leave no mark', async (t) => {
  const { clock, score, change, revisions, stored } = await withScore(t);
  clock.advance(200 * DAY_MS);
  await change({ hidden: true });
  assert.deepEqual(await stored(), [{ ...score, hidden: true }]);
  assert.deepEqual(await change({ hidden: false }), score);
  assert.deepEqual(await change({ value: 30, loadKg: score.loadKg }), score);
  assert.deepEqual(await revisions(), []);
});

test('changes to different fields at the same moment all stay', async (t) => {
  const { score, change, revisions, stored } = await withScore(t);
  await Promise.all([{ value: 31 }, { loadKg: 50 }, { hidden: true }].map(change));
  assert.deepEqual(await stored(), [
    { ...score, value: 31, loadKg: 50, hidden: true, editedAt: NOW },
  ]);
  assert.equal((await revisions()).length, 2);
});
