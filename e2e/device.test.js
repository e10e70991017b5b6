import assert from 'node:assert/strict';
import { MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';
import { pick } from './support/steps.js';

scene(
  'check 10: with health denied, readouts say Not connected and habits still work',
  async ({ open }) => {
    const phone = await open(MEMBER);
    await phone.tap('Health settings');
    await phone.tap('Health connection', 'switch');
    await phone.tap('Don’t allow');
    await phone.sees('permission was denied');
    await phone.tab('Habits');
    await phone.sees('Steps, –, Not connected', 'group');
    await phone.sees('Sleep, –, Not connected', 'group');
    await phone.sees('Health settings', 'button');

    await phone.tap('Workout', 'checkbox');
    await phone.isTicked('Workout');
    await phone.tap('Enter by hand');
    await phone.type('Steps', '9,500');
    await phone.type('Sleep hours', '7,5');
    await phone.tap('Save');
    await phone.sees('Steps, 9,500, Typed in', 'group');
    await phone.sees('Sleep, 7 h 30 min, Typed in', 'group');
  },
);

scene(
  'a health sync fills steps and sleep, and touches neither water nor a typed figure',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    await phone.tap('Add 250 ml');
    await phone.tap('Health settings');
    await phone.tap('Health connection', 'switch');
    await phone.tap('Allow');
    await phone.tab('Dashboard');
    await phone.sees('Steps, 8,432, From your health store', 'group');
    await phone.tap('Enter by hand');
    await phone.type('Steps', '100');
    await phone.tap('Save');
    await phone.sees('Steps, 100, Typed in', 'group');

    await phone.relaunch();
    await phone.sees('0 of 5 done');
    const { habitDays } = await (await gym.as(MEMBER))('GET', '/habit-days?from=2027-01-06');
    const [{ waterMl, steps, sleepMinutes, source }] = habitDays;
    assert.deepEqual([waterMl, steps, sleepMinutes, source], [250, 100, 435, 'manual']);
  },
);

scene(
  'reminder settings are saved, and the browser says that it cannot show them',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    await phone.tab('Profile');
    await phone.sees('Notifications are unavailable here');
    await phone.tap('Daily habit reminder', 'switch');
    await pick(phone, 'Remind me at', '7:30 AM');
    await phone.sees('Remind me at: 7:30 AM', 'button');
    const { settings } = await (await gym.as(MEMBER))('GET', '/me');
    assert.equal(settings.habitReminderTime, '07:30');
  },
);
