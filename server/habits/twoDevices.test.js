import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  clockOffset,
  habitDayAmong,
  habitDayItem,
  habitDaysWithPending,
  hydrationTaps,
  MINUTE_MS,
  nextStamp,
  sessionsWithPending,
  waterAfter,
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

const TAPS = {
  add: () => [{ action: 'add', ml: 250 }],
  remove: () => [{ action: 'remove', ml: 250 }],
  tick: (day) => hydrationTaps(day, true),
  untick: (day) => hydrationTaps(day, false),
};
const skewMs = fc.constantFrom(0, 10 * MINUTE_MS, -10 * MINUTE_MS);

const stepOf = (kind, fields) =>
  fc.record({ kind: fc.constant(kind), device: fc.nat(1), ...fields });
const anyDate = fc.constantFrom(...DATES);
const edit = fc.oneof(
  ...Object.entries(VALUES).map(([field, value]) =>
    stepOf('edit', { date: anyDate, field: fc.constant(field), value }),
  ),
  {
    weight: 4,
    arbitrary: stepOf('tap', { date: anyDate, tap: fc.constantFrom(...Object.keys(TAPS)) }),
  },
);
const step = fc.oneof(
  { weight: 8, arbitrary: edit },
  { weight: 2, arbitrary: stepOf('logSession') },
  stepOf('deleteSession', { pick: fc.nat() }),
  { weight: 3, arbitrary: stepOf('send', { pick: fc.nat() }) },
  { weight: 3, arbitrary: stepOf('deliver', { pick: fc.nat(), isAnswerLost: fc.boolean() }) },
  stepOf('restart'),
  stepOf('refresh'),
);

const request = async (member, { kind, id, session, changes, waterTaps, waterGoalMl }) => {
  if (kind === 'habitDay')
    return accepted(await member.put(`/habit-days/${id}`, { changes, waterTaps, waterGoalMl }));
  if (kind === 'session') return accepted(await member.post('/challenge-sessions', session));
  const answer = await member.delete(`/challenge-sessions/${id}`);
  // A session deleted before it was ever sent is unknown to the server.
  return answer.status === 200 || refused(answer, 404, 'not_found');
};

/**
 * Two phones on a network where a request, once sent, can arrive late, out of order and many times.
 * `expected` is what one device would hold had it made every edit itself.
 */
const twoPhones = (member, trueTime, skews) => {
  const devices = skews.map((skew) => ({
    items: [],
    lastStamp: null,
    habitDays: [],
    sessions: [],
    offsetMs: 0,
    clock: () => trueTime() + skew,
  }));
  const onTheWay = [];
  const expected = {
    days: Object.fromEntries(DATES.map((date) => [date, {}])),
    sessionIds: new Set(),
  };
  const enqueue = (device, item) => (device.items = withItem(device.items, item));

  const editDay = (device, date, editFor) => {
    const day = habitDayAmong(habitDaysWithPending(device.habitDays, device.items), date, 2000);
    const stampAfter = (seen) => {
      const latest = seen > (device.lastStamp ?? '') ? seen : device.lastStamp;
      return (device.lastStamp = nextStamp(device.clock() + device.offsetMs, latest));
    };
    const item = habitDayItem(day, editFor(day), stampAfter);
    enqueue(device, item);
    return item;
  };

  const steps = {
    edit: (device, { date, field, value }) => {
      editDay(device, date, () => ({ values: { [field]: value } }));
      Object.assign(
        expected.days[date],
        { [field]: value },
        field === 'waterMl' && { filledMl: 0 },
      );
    },
    tap: (device, { date, tap }) => {
      const { waterTaps } = editDay(device, date, (day) => ({
        taps: TAPS[tap](day).map((each) => ({ ...each, id: randomUUID() })),
      }));
      const day = expected.days[date];
      Object.assign(day, waterAfter({ waterMl: 0, ...day }, waterTaps));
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
      const { habitDays, cycleSessions, now } = await member.me();
      const offsetMs = clockOffset(device.clock(), now, device.clock());
      Object.assign(device, { habitDays, sessions: cycleSessions, offsetMs });
    },
  };

  const take = (each) => steps[each.kind](devices[each.device], each);

  const send = async (device) => {
    for (const item of device.items.splice(0)) {
      await request(member, item);
      onTheWay.push({ device, item });
    }
  };

  const assertConverged = async () => {
    for (const device of devices) await send(device);
    for (const { item } of onTheWay.toReversed()) await request(member, item);
    const { habitDays, cycleSessions } = await member.me();
    for (const date of DATES) {
      const day = habitDayAmong(habitDays, date, 2000);
      assert.deepEqual(day, { ...day, ...expected.days[date] });
    }
    assert.deepEqual(cycleSessions.map(({ id }) => id).sort(), [...expected.sessionIds].sort());
  };

  return { take, sendNow: ({ device }) => send(devices[device]), assertConverged };
};

test("two devices' edits and taps, shuffled, repeated and cut off, converge whatever their clocks say", async (t) => {
  const gym = await openGym(t);
  const property = fc.asyncProperty(
    fc.tuple(skewMs, skewMs),
    fc.array(step, { maxLength: 50, size: 'max' }),
    async (skews, steps) => {
      const { take, assertConverged } = twoPhones(await gym.addMember(), gym.clock, skews);
      // A phone cannot show its checklist before its first `GET /me`.
      const launches = [0, 1].map((device) => ({ kind: 'refresh', device }));
      for (const each of [...launches, ...steps, ...launches]) {
        gym.clock.advance(10);
        await take(each);
      }
      await assertConverged();
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 100 });
});

test('online edits keep their order through replays, a fast phone that was never corrected, and a server clock that steps back', async (t) => {
  const gym = await openGym(t);
  const onlineStep = fc.oneof(
    { weight: 6, arbitrary: edit },
    {
      weight: 3,
      arbitrary: stepOf('deliver', { pick: fc.nat(), isAnswerLost: fc.constant(true) }),
    },
    stepOf('stepBack'),
  );
  const property = fc.asyncProperty(
    fc.array(onlineStep, { maxLength: 30, size: 'max' }),
    async (steps) => {
      let serverLagMs = 0;
      const trueTime = () => gym.clock() + serverLagMs;
      const phones = twoPhones(await gym.addMember(), trueTime, [0, 10 * MINUTE_MS]);
      for (const each of steps) {
        gym.clock.advance(20_000);
        if (each.kind === 'stepBack') {
          gym.clock.advance(-2 * MINUTE_MS);
          serverLagMs += 2 * MINUTE_MS;
        } else {
          await phones.take(each);
          await phones.sendNow(each);
        }
      }
      await phones.assertConverged();
    },
  );
  await fc.assert(property, { seed: 2028, numRuns: 60 });
});
