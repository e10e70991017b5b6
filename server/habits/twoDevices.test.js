import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  habitDaysWithPending,
  nextStamp,
  sessionsWithPending,
  withItem,
  withoutItem,
} from '#rules';
import { accepted, openGym, refused, TODAY } from '../testing/gym.js';

const DATES = ['2027-03-19', TODAY];
const VALUES = {
  workout: fc.boolean(),
  stretching: fc.boolean(),
  waterMl: fc.constantFrom(0, 250, 2000),
  steps: fc.constantFrom(null, 100, 9000),
};

const stepOf = (kind, fields) =>
  fc.record({ kind: fc.constant(kind), device: fc.nat(1), ...fields });
const step = fc.oneof(
  ...Object.entries(VALUES).map(([field, value]) =>
    stepOf('edit', { date: fc.constantFrom(...DATES), field: fc.constant(field), value }),
  ),
  { weight: 2, arbitrary: stepOf('logSession') },
  stepOf('deleteSession', { pick: fc.nat() }),
  { weight: 3, arbitrary: stepOf('send', { pick: fc.nat() }) },
  { weight: 3, arbitrary: stepOf('deliver', { pick: fc.nat(), isAnswerLost: fc.boolean() }) },
  stepOf('restart'),
  stepOf('refresh'),
);

const request = async (member, { kind, id, session, changes, waterGoalMl }) => {
  if (kind === 'habitDay')
    return accepted(await member.put(`/habit-days/${id}`, { changes, waterGoalMl }));
  if (kind === 'session') return accepted(await member.post('/challenge-sessions', session));
  const answer = await member.delete(`/challenge-sessions/${id}`);
  // A session deleted before it was ever sent is unknown to the server.
  return answer.status === 200 || refused(answer, 404, 'not_found');
};

/** Two phones on a network where a request, once sent, can arrive late, out of order and many times. */
const twoPhones = (member, clock) => {
  const devices = [0, 1].map(() => ({ items: [], lastStamp: null, habitDays: [], sessions: [] }));
  const onTheWay = [];
  const expected = { fields: new Map(), sessionIds: new Set() };
  const enqueue = (device, item) => (device.items = withItem(device.items, item));

  const steps = {
    edit: (device, { date, field, value }) => {
      device.lastStamp = nextStamp(clock(), device.lastStamp);
      const changes = { [field]: { value, editedAt: device.lastStamp } };
      enqueue(device, { kind: 'habitDay', id: date, waterGoalMl: 2000, changes });
      expected.fields.set(`${date} ${field}`, value);
    },
    logSession: (device) => {
      const id = randomUUID();
      enqueue(device, {
        kind: 'session',
        id,
        session: { id, date: TODAY, minutes: 30, type: 'Run' },
      });
      expected.sessionIds.add(id);
    },
    deleteSession: (device, { pick }) => {
      const shown = sessionsWithPending(device.sessions, device.items);
      if (shown.length === 0) return;
      const { id } = shown[pick % shown.length];
      enqueue(device, { kind: 'sessionDelete', id });
      expected.sessionIds.delete(id);
    },
    send: (device, { pick }) => {
      const item = device.items[pick % device.items.length];
      if (item) onTheWay.push({ device, item });
    },
    deliver: async (_, { pick, isAnswerLost }) => {
      if (onTheWay.length === 0) return;
      const { device, item } = onTheWay[pick % onTheWay.length];
      await request(member, item);
      if (!isAnswerLost) device.items = withoutItem(device.items, item);
    },
    restart: (device) => (device.items = JSON.parse(JSON.stringify(device.items))),
    refresh: async (device) => {
      const { habitDays, cycleSessions } = await member.me();
      Object.assign(device, { habitDays, sessions: cycleSessions });
    },
  };

  const settle = async () => {
    for (const device of devices) {
      for (const item of device.items) {
        await request(member, item);
        device.items = withoutItem(device.items, item);
      }
    }
    for (const { item } of onTheWay.toReversed()) await request(member, item);
    for (const device of devices) await steps.refresh(device);
  };

  return {
    devices,
    expected,
    settle,
    take: (each) => steps[each.kind](devices[each.device], each),
  };
};

test("two devices' edits, shuffled, repeated and cut off, converge with nothing lost or doubled", async (t) => {
  const gym = await openGym(t);
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 50, size: 'max' }),
    async (steps) => {
      const { devices, expected, settle, take } = twoPhones(await gym.addMember(), gym.clock);
      for (const each of steps) {
        gym.clock.advance(10);
        await take(each);
      }
      await settle();

      for (const { items, habitDays, sessions } of devices) {
        assert.deepEqual(items, []);
        const days = habitDaysWithPending(habitDays, items);
        for (const [key, value] of expected.fields) {
          const [date, field] = key.split(' ');
          assert.equal(days.find((day) => day.date === date)[field], value, key);
        }
        assert.deepEqual(sessions.map(({ id }) => id).sort(), [...expected.sessionIds].sort());
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 100 });
});
