import assert from 'node:assert/strict';
import { HOUR_MS, MINUTE_MS } from '#rules';
import { MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';

const workoutDays = async (gym, from) => {
  const { habitDays } = await (await gym.as(MEMBER))('GET', `/habit-days?from=${from}`);
  return habitDays.filter(({ workout }) => workout).map(({ date }) => date);
};

const tickWorkout = async (phone) => {
  await phone.tap('Workout', 'checkbox');
  await phone.sees('1 of 5 done');
};

const letPass = async (gym, phone, ms) => {
  await gym.set({ now: new Date(gym.clock() + ms).toISOString() });
  await phone.context.clock.fastForward(ms);
};

// Each starts at 00:10 in Chicago, so the day's length decides when the checklist empties.
const DAYS = [
  {
    name: 'an ordinary day',
    now: '2027-01-06T06:10:00Z',
    hours: 24,
    dates: ['2027-01-06', '2027-01-07'],
  },
  {
    name: 'the day the clocks go forward',
    now: '2027-03-14T06:10:00Z',
    hours: 23,
    dates: ['2027-03-14', '2027-03-15'],
  },
  {
    name: 'the day the clocks go back',
    now: '2027-11-07T05:10:00Z',
    hours: 25,
    dates: ['2027-11-07', '2027-11-08'],
  },
];

for (const { name, now, hours, dates } of DAYS) {
  scene(
    `an open app moves on at midnight after ${name}`,
    async ({ gym, open }) => {
      const phone = await open(MEMBER);
      await tickWorkout(phone);
      await letPass(gym, phone, hours * HOUR_MS - 20 * MINUTE_MS);
      await phone.isTicked('Workout');
      await letPass(gym, phone, 20 * MINUTE_MS);
      await phone.sees('0 of 5 done');
      await tickWorkout(phone);
      assert.deepEqual(await workoutDays(gym, dates[0]), dates);
    },
    { now },
  );
}

scene(
  'a tick at 19:00 is that day’s, and an app resumed at 07:00 shows an empty checklist',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    await phone.tab('Habits');
    await tickWorkout(phone);
    assert.deepEqual(await workoutDays(gym, '2027-01-06'), ['2027-01-06']);

    // A sleeping phone fires no timers, so only its clock is moved.
    await gym.set({ now: '2027-01-07T13:00:00Z' });
    await phone.context.clock.setSystemTime('2027-01-07T13:00:00Z');
    await phone.foreground();
    await phone.sees('Thursday, Jan 7');
    await phone.sees('0 of 5 done');
    await phone.tab('Dashboard');
    await phone.sees('78 days left');
  },
  { now: '2027-01-07T01:00:00Z' },
);

scene(
  'a phone a day ahead of its gym ticks its own date, and the gym’s week holds',
  async ({ gym, open }) => {
    await gym.set({ now: '2027-01-13T05:30:00Z' });
    const phone = await open(MEMBER, { timezoneId: 'Asia/Tokyo' });
    await phone.sees('Last day');
    await tickWorkout(phone);
    assert.deepEqual(await workoutDays(gym, '2027-01-06'), ['2027-01-13']);
  },
);

scene(
  'a dialog left open over midnight acts on its own day',
  async ({ gym, open }) => {
    const api = await gym.as(MEMBER);
    const waterMl = { value: 2500, editedAt: '2027-01-06T20:00:00Z' };
    await api('PUT', '/habit-days/2027-01-06', { changes: { waterMl } });
    const phone = await open(MEMBER);
    await phone.tap('Hydration', 'checkbox');
    await letPass(gym, phone, 20 * MINUTE_MS);
    await phone.sees('0 of 5 done');
    await phone.sees('Jan 6 drops from 2,500 ml to 1,750 ml');
    await Promise.all([phone.page.waitForResponse('**/habit-days/*'), phone.tap('Untick')]);
    const { habitDays } = await api('GET', '/habit-days?from=2027-01-06');
    assert.deepEqual(
      habitDays.map((day) => [day.date, day.waterMl]),
      [['2027-01-06', 1750]],
    );
  },
  { now: '2027-01-07T05:50:00Z' },
);

scene(
  'an offline phone that is 10 minutes fast does not beat a later edit',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    await phone.context.clock.setSystemTime(gym.clock() + 10 * MINUTE_MS);
    await phone.relaunch();
    await phone.page.waitForFunction(() =>
      Object.values(localStorage).some((text) => /"clockOffsetMs":-\d{6}/.test(text)),
    );
    await phone.loseSignal();
    await phone.tap('Workout', 'checkbox');
    await phone.sees('Waiting to sync');

    await letPass(gym, phone, 5 * MINUTE_MS);
    const workout = { value: false, editedAt: new Date(gym.clock()).toISOString() };
    await (
      await gym.as(MEMBER)
    )('PUT', '/habit-days/2027-01-06', { changes: { workout } });
    await letPass(gym, phone, 15 * MINUTE_MS);
    await phone.regainSignal();
    await phone.sees('0 of 5 done');
    assert.deepEqual(await workoutDays(gym, '2027-01-06'), []);
  },
);
