import assert from 'node:assert/strict';
import { DEMO_PASSWORD } from '../server/stand-in/demoGym.js';
import { COACH, MEMBER, PENDING } from './support/gym.js';
import { scene } from './support/scene.js';
import { enterCode, signInWith } from './support/steps.js';

const openOffline = async (open) => {
  const phone = await open(MEMBER);
  await phone.waitForCache('deadlift');
  await phone.loseSignal();
  return phone;
};

scene(
  'check 11: a tick made offline survives a restart and reaches a second device, and water adds up',
  async ({ open }) => {
    const phone = await openOffline(open);
    await phone.tap('Add 250 ml');
    await phone.tap('Stretching', 'checkbox');
    await phone.isTicked('Stretching');
    await phone.sees('Waiting to sync');

    const second = await open(MEMBER);
    for (let glass = 0; glass < 6; glass += 1) await second.tap('Add 250 ml');
    await second.sees(/^1,500 ml$/);
    await second.seesNo('Waiting to sync');
    await second.isTicked('Stretching', false);

    await phone.relaunch();
    await phone.sees('Offline');
    await phone.isTicked('Stretching');
    await phone.regainSignal();
    await phone.seesNo('Waiting to sync');
    await phone.seesNo('Offline');
    await phone.sees(/^1,750 ml$/);

    await second.foreground();
    await second.isTicked('Stretching');
    await second.sees(/^1,750 ml$/);
  },
);

scene(
  'a week of offline edits replays with one request a day and one a session',
  async ({ gym, open }) => {
    const phone = await openOffline(open);
    await phone.tap(/^Challenge/);
    for (const total of ['1 session', '2 sessions']) {
      await phone.tap('Log session');
      await phone.sees(total);
    }
    await phone.tap('Back');
    await phone.tab('Habits');
    for (let day = 0; day < 7; day += 1) {
      await phone.tap('Add 250 ml');
      await phone.tap('Add 250 ml');
      await phone.tap('Nutrition', 'checkbox');
      await phone.tap('Previous day');
    }

    const delivered = [];
    phone.page.on('response', (response) => delivered.push(response.request().method()));
    await phone.regainSignal();
    await phone.tap(/^Thursday, Dec 31/);
    await phone.sees(/of 5 done/);
    assert.deepEqual(
      delivered.filter((method) => method !== 'GET'),
      ['POST', 'POST', ...Array(7).fill('PUT')],
    );
    const { habitDays, cycleSessions } = await (await gym.as(MEMBER))('GET', '/me');
    assert.equal(habitDays.at(-1).waterMl, 500);
    assert.equal(cycleSessions.length, 2);
  },
);

scene('a tap paints while the server is still thinking', async ({ gym, open }) => {
  const phone = await open(MEMBER);
  await phone.isOn('Dashboard');
  await gym.set({ delayMs: 120_000 });
  await phone.tap('Workout', 'checkbox');
  await phone.tap('Sleep', 'checkbox');
  await phone.isTicked('Workout');
  await phone.isTicked('Sleep');
  await phone.sees('Waiting to sync');
});

scene(
  'timers alone send the queue and clear Offline when the server comes back',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    await phone.isOn('Dashboard');
    await gym.set({ offline: true });
    await Promise.all([phone.page.waitForEvent('requestfailed'), phone.tap('Workout', 'checkbox')]);
    await phone.tap('Refresh');
    await phone.sees('Habits and sessions still save');
    await gym.set({ offline: null });
    await phone.sees('1 of 5 done');
    await phone.seesNo('Offline');
  },
);

scene('a pending member is not told that habits still save', async ({ gym, open }) => {
  const phone = await open(PENDING);
  await phone.isOn('Dashboard');
  await gym.set({ offline: true });
  await phone.tap('Refresh');
  await phone.sees('Offline');
  await phone.seesNo('still save');
});

scene('a refusal is shown, blocks nothing, and can be tried again', async ({ gym, open }) => {
  const phone = await openOffline(open);
  await phone.tap('Workout', 'checkbox');
  await phone.tap(/^Challenge/);
  await phone.tap('Log session');
  await phone.sees('Waiting to sync');
  await gym.set({ refuse: 'out_of_range' });
  await phone.regainSignal();
  await phone.sees('1 change refused');
  await phone.seesNo('Waiting to sync');
  await phone.sees('Q1 2027 · 1 session');

  await phone.tap('Back');
  await phone.isTicked('Workout', false);
  await phone.tap('Try again');
  await phone.sees('1 of 5 done');
});

scene('the queue outlives a sign-out, and belongs to one member', async ({ gym, open }) => {
  const phone = await openOffline(open);
  const signInAs = async (email) => {
    await phone.tap('Sign in');
    await signInWith(phone, email, DEMO_PASSWORD);
    await enterCode(phone);
  };
  await phone.tap('Stretching', 'checkbox');
  await phone.tab('Profile');
  await phone.tap('Sign out');
  await phone.sees('1 change not sent yet');
  await phone.tap('Sign out');
  await phone.sees('Beat your last quarter');
  await phone.regainSignal();

  await signInAs(COACH);
  await phone.sees('0 of 5 done');
  await phone.tab('Profile');
  await phone.tap('Sign out');
  await signInAs(MEMBER);
  await phone.sees('1 of 5 done');
  assert.deepEqual((await (await gym.as(COACH))('GET', '/habit-days')).habitDays, []);
});

scene('the queue outlives an expired token', async ({ gym, open }) => {
  const phone = await open(MEMBER);
  await phone.isOn('Dashboard');
  await gym.db.deleteFrom('tokens').execute();
  await phone.tap('Stretching', 'checkbox');
  await phone.sees('You were signed out');
  await phone.tap('Sign in');
  await signInWith(phone, MEMBER, DEMO_PASSWORD);
  await enterCode(phone);
  await phone.sees('1 of 5 done');
});

scene(
  'offline, the days and the cycle still move on, and a session keeps its place as it syncs',
  async ({ gym, open }) => {
    const phone = await openOffline(open);
    await phone.context.clock.setSystemTime('2027-01-16T18:00:00Z');
    await phone.relaunch();
    await phone.sees('Q1 2027 · 69 days left');
    await phone.sees('Next benchmark week opens Jun 17');

    await phone.context.clock.setSystemTime('2027-03-27T18:00:00Z');
    await phone.relaunch();
    await phone.tap('Decide later');
    await phone.tap(/^Challenge/);
    await phone.tap('Log session');
    await phone.sees('Q2 2027 · 1 session');

    // Only the session gets through, so the cached cycle is still the one that has ended.
    await gym.set({ now: '2027-03-27T18:00:00Z' });
    await phone.context.route('**/challenge-sessions', (route) =>
      route.request().method() === 'POST' ? route.continue() : route.abort(),
    );
    await phone.foreground();
    await phone.seesNo('Waiting to sync');
    await phone.sees('Q2 2027 · 1 session');
    await phone.sees(/^Delete Strength, Mar 27/, 'button');
  },
);
