import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  bannerFor,
  entryFor,
  movementRing,
  personalRecord,
  readBanner,
  shiftCycle,
  withScore,
} from '#rules';
import { accepted, openGym, Q1, refused } from '../testing/gym.js';

const CYCLES = [-2, -1, 0].map((step) => shiftCycle(Q1, step).id);
const PRO_TARGETS = { deadlift: 40, floor_press: 30 };
const MOVEMENT_IDS = Object.keys(PRO_TARGETS);

// Few values, so that ties are common.
const action = fc.record({
  kind: fc.constantFrom('log', 'replace', 'replace', 'edit', 'hide', 'unhide'),
  movementId: fc.constantFrom(...MOVEMENT_IDS, 'deadlift'),
  slot: fc.nat(CYCLES.length - 1),
  value: fc.constantFrom(0, 29, 38, 39, 41, 120),
});

// The model is one array of slots per movement, oldest first, and shares no code with the rules.
const modelOf = (slots) => {
  let [best, latest] = [null, null];
  for (const [slot, score] of slots.entries()) {
    if (!score || score.hidden) continue;
    latest = score.value;
    if (best === null || score.value > best.value) best = { slot, value: score.value };
  }
  return { best, latest };
};

const modelPercent = (value, target) => {
  let percent = 100;
  while (percent * target > value * 100) percent -= 1;
  return percent;
};

/** Carries out an action on the server and the model, and gives the server's answer if it took it. */
const perform = async (member, slots, { kind, movementId, slot, value }) => {
  if (kind === 'log' || kind === 'replace') {
    const answer = await member.log(value, {
      movementId,
      cycleId: CYCLES[slot],
      replace: kind === 'replace',
    });
    if (kind === 'log' && slots[slot]) return refused(answer, 409, 'score_exists') && null;
    const { score, newRecord, previousBest } = accepted(answer);
    const { best } = modelOf(slots);
    assert.equal(previousBest, best ? best.value : null);
    assert.equal(newRecord, value > 0 && (!best || value > best.value));
    slots[slot] = { id: score.id, value, hidden: false };
    return answer.body;
  }
  if (!slots[slot]) return null;
  const changes = kind === 'edit' ? { value } : { hidden: kind === 'hide' };
  Object.assign(slots[slot], changes);
  return accepted(await member.patch(`/scores/${slots[slot].id}`, changes));
};

test('after any run of log, replace, edit, hide and unhide, PR, ring and banner match a naive model', async (t) => {
  const gym = await openGym(t);
  const coach = await gym.addCoach();
  const { targets } = await coach.me();

  const property = fc.asyncProperty(
    fc.array(action, { maxLength: 30, size: 'max' }),
    async (actions) => {
      const member = await gym.addMember();
      for (const cycleId of CYCLES.slice(0, -1)) {
        accepted(await coach.post('/staff/late-entries', { userId: member.id, cycleId }));
      }
      const model = { deadlift: [], floor_press: [] };
      const banners = [];
      let cached = [];

      for (const each of actions) {
        const answer = await perform(member, model[each.movementId], each);
        if (answer?.newRecord) banners.push({ slot: each.slot, ...bannerFor(cached, answer) });
        if (answer) cached = withScore(cached, answer.score);

        // The phone's own copy, kept up from the answers, must do as well as a fresh read.
        for (const scores of [cached, accepted(await member.get('/scores')).scores]) {
          for (const movementId of MOVEMENT_IDS) {
            const { best, latest } = modelOf(model[movementId]);
            const record = personalRecord(scores, movementId);
            assert.deepEqual(
              record && { slot: CYCLES.indexOf(record.cycleId), value: record.value },
              best,
            );
            const ring = movementRing(scores, movementId, entryFor(targets, movementId, 'pro'));
            assert.equal(
              ring.percent,
              latest === null ? null : modelPercent(latest, PRO_TARGETS[movementId]),
            );
          }
          for (const banner of banners) {
            const slots = model[banner.movementId];
            const { hidden, value } = slots[banner.slot];
            const rival = modelOf(slots.with(banner.slot, null)).best?.value ?? 0;
            assert.equal(
              readBanner(scores, banner) !== null,
              !hidden && value === banner.value && value > rival,
            );
          }
        }
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 60 });
});
