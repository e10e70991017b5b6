import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HABIT_TOGGLES, isHabitDone } from '#rules';
import { accepted, NOW, openGym, refused, TODAY } from '../testing/gym.js';

const at = (time, value, source) => ({ value, editedAt: `${TODAY}T${time}:00-05:00`, source });

const withMember = async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const put = (changes, date = TODAY, more) =>
    member.put(`/habit-days/${date}`, { changes, ...more });
  return { ...gym, member, put, edit: async (...edit) => accepted(await put(...edit)).habitDay };
};

test('the latest edit wins per field, by when it was made and in any offset', async (t) => {
  const { edit } = await withMember(t);
  await edit({ waterMl: at('09:00', 500) });
  const earlierInUtc = { value: 250, editedAt: `${TODAY}T13:00:00Z` };
  const day = await edit({ stretching: at('08:00', true), waterMl: earlierInUtc });
  assert.deepEqual([day.stretching, day.waterMl], [true, 500]);
});

test('a stamp from the future is clamped, so a later edit still wins', async (t) => {
  const { edit, clock } = await withMember(t);
  const day = await edit({ workout: { value: true, editedAt: '2099-01-01T00:00:00Z' } });
  assert.equal(day.stamps.workout, NOW);
  clock.set(at('12:01').editedAt);
  assert.equal((await edit({ workout: at('12:01', false) })).workout, false);
});

test('simultaneous first edits of a day all stay', async (t) => {
  const { edit, member } = await withMember(t);
  await Promise.all(HABIT_TOGGLES.map((field) => edit({ [field]: at('08:00', true) })));
  const { habitDays } = accepted(await member.get('/habit-days'));
  assert.deepEqual(
    habitDays.map((day) => HABIT_TOGGLES.filter((field) => day[field])),
    [HABIT_TOGGLES],
  );
});

test('each day keeps the water goal that it had', async (t) => {
  const { edit, member } = await withMember(t);
  const water = { waterMl: at('08:00', 2000) };
  await edit(water, '2027-03-19');
  accepted(await member.patch('/settings', { waterGoalMl: 3000 }));
  await edit(water, '2027-03-18', { waterGoalMl: 2000 });
  await edit({ workout: at('08:00', true) }, '2027-03-19', { waterGoalMl: 3000 });
  await edit(water);
  const { habitDays } = accepted(await member.get(`/habit-days?from=2027-03-18&to=${TODAY}`));
  assert.deepEqual(
    habitDays.map((day) => isHabitDone(day, 'hydration')),
    [true, true, false],
  );
});

test('a sync fills steps and sleep until one is typed, and touches nothing else', async (t) => {
  const { edit, put } = await withMember(t);
  const figures = ({ waterMl, steps, sleepMinutes, source }) => [
    waterMl,
    steps,
    sleepMinutes,
    source,
  ];
  await edit({ waterMl: at('08:00', 750) });
  assert.deepEqual(figures(await edit({ steps: at('09:00', 4000, 'health') })), [
    750,
    4000,
    null,
    'health',
  ]);
  await edit({ steps: at('10:00', 100) });
  assert.deepEqual(figures(await edit({ steps: at('11:00', 5000, 'health') })), [
    750,
    100,
    null,
    'manual',
  ]);
  refused(await put({ waterMl: at('11:00', 0, 'health') }), 400, 'invalid_input');
});

test('a phone east of its gym may be on tomorrow, and no phone is on the day after', async (t) => {
  const { put, member } = await withMember(t);
  const tick = { workout: at('08:00', true) };
  accepted(await put(tick, '2027-03-21'));
  refused(await put(tick, '2027-03-22'), 400, 'out_of_range', /future/);
  refused(await put(tick, '2027-02-29'), 400, 'invalid_input');
  refused(await put({ waterMl: at('08:00', -250) }), 400, 'out_of_range', /Water/);
  refused(await put(tick, TODAY, { waterGoalMl: 5001 }), 400, 'out_of_range', /goal/);
  refused(await member.get('/habit-days?from=2027-03-02&to=2027-03-01'), 400, 'out_of_range');
});
