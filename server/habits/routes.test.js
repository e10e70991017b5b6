import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS, HABIT_TOGGLES, isHabitDone } from '#rules';
import { accepted, atOnce, NOW, openGym, refused, TODAY } from '../testing/gym.js';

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

const glass = (id, time, action = 'add') => ({
  id,
  action,
  ml: 250,
  editedAt: at(time).editedAt,
});

test('water taps add to a total, a replay adds nothing, and a later total replaces them', async (t) => {
  const { edit } = await withMember(t);
  const tap = async (...waterTaps) => (await edit(undefined, TODAY, { waterTaps })).waterMl;
  await edit({ waterMl: at('08:00', 1500) });
  assert.equal(await tap(glass('a', '09:00')), 1750);
  assert.equal(await tap(glass('a', '09:00'), glass('b', '09:30')), 2000);
  assert.equal((await edit({ waterMl: at('09:15', 500) })).waterMl, 750);
  assert.equal(await tap(glass('a', '09:00'), glass('late', '09:10')), 750);
  assert.equal((await edit({ waterMl: at('10:00', 100) })).waterMl, 100);
  assert.equal(await tap(glass('c', '11:00', 'remove')), 0);
});

test('simultaneous taps all count, up to a limit that spares the rest of the day', async (t) => {
  const { edit, put, member } = await withMember(t);
  const glasses = (from, count) => ({
    waterTaps: Array.from({ length: count }, (_, index) => glass(`${from}-${index}`, '09:00')),
  });
  await atOnce(10, (phone) => edit({}, TODAY, glasses(phone, 2)));
  assert.equal((await member.me()).habitDays[0].waterMl, 5000);
  await edit({}, TODAY, glasses('more', 180));
  refused(await put({}, TODAY, glasses('extra', 1)), 409, 'limit_reached', /200 times/);
  const day = await edit({ waterMl: at('10:00', 750) }, TODAY, glasses('more', 180));
  assert.equal(day.waterMl, 750);
});

test('an empty edit and a tap with no amount are refused', async (t) => {
  const { put } = await withMember(t);
  refused(await put({}), 400, 'invalid_input', /changes/);
  const waterTaps = [{ ...glass('a', '09:00'), ml: undefined }];
  refused(await put({}, TODAY, { waterTaps }), 400, 'out_of_range', /Water/);
});

test("a fast phone's edit, replayed, does not beat one made since", async (t) => {
  const { edit, clock } = await withMember(t);
  const fast = { workout: at('12:10', true) };
  await edit(fast);
  clock.set(at('12:01').editedAt);
  await edit({ workout: at('12:01', false) });
  for (const time of ['12:02', '12:30']) {
    clock.set(at(time).editedAt);
    assert.equal((await edit(fast)).workout, false);
  }
});

test("an edit is kept when the server's clock has stepped back two minutes", async (t) => {
  const { edit, clock } = await withMember(t);
  await edit({ workout: at('12:00', true) });
  clock.set(at('11:59').editedAt);
  assert.equal((await edit({ workout: at('12:01', false) })).workout, false);
});

test('no new day is made over 1,100 days back, and a stored one can still be edited', async (t) => {
  const { put, clock } = await withMember(t);
  const tick = (value) => ({ workout: { value, editedAt: new Date(clock()).toISOString() } });
  refused(await put(tick(true), addDays(TODAY, -1100)), 400, 'out_of_range', /1,100 days/);
  accepted(await put(tick(true), addDays(TODAY, -1099)));
  clock.advance(5 * DAY_MS);
  assert.equal(accepted(await put(tick(false), addDays(TODAY, -1099))).habitDay.workout, false);
});

test("a new water goal moves the account's and today's together, and no earlier day's", async (t) => {
  const { edit, member } = await withMember(t);
  await edit({ waterMl: at('08:00', 2000) });
  const setGoal = (waterGoalMl) => member.put('/water-goal', { date: TODAY, waterGoalMl });
  for (const waterGoalMl of [3000, 3000, 2500]) accepted(await setGoal(waterGoalMl));
  refused(await setGoal(999), 400, 'out_of_range', /goal/);
  const { settings, habitDays } = await member.me();
  assert.deepEqual(
    [...habitDays, settings].map(({ waterGoalMl }) => waterGoalMl),
    [2000, 2500, 2500],
  );
  assert.equal(habitDays[1].waterMl, 2000);
});
