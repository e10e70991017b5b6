import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accepted, openGym, refused } from '../testing/gym.js';

test('settings change one at a time, within their limits, and reach nothing else', async (t) => {
  const member = await (await openGym(t)).addMember();
  const change = (fields) => member.patch('/settings', fields);
  accepted(await change({ waterGoalMl: 5000, benchmarkAlerts: true }));
  const { settings } = accepted(await change({ habitReminderTime: '07:30' }));
  assert.deepEqual(settings, {
    waterGoalMl: 5000,
    habitReminderTime: '07:30',
    benchmarkAlerts: true,
    loadUnit: null,
  });
  refused(await change({ waterGoalMl: 999 }), 400, 'out_of_range', /1,000 to 5,000/);
  refused(await change({ habitReminderTime: '24:00' }), 400, 'invalid_input', /HH:MM/);
  refused(await change({ role: 'staff' }), 400, 'invalid_input', /role/);
  assert.deepEqual((await member.me()).settings, settings);
});

test("a phone's region gives the account its first unit, and never changes a choice", async (t) => {
  const member = await (await openGym(t)).addMember();
  const unitAfter = async (fields) =>
    accepted(await member.patch('/settings', fields)).settings.loadUnit;
  assert.equal(await unitAfter({ startingLoadUnit: 'lb' }), 'lb');
  assert.equal(await unitAfter({ loadUnit: 'kg' }), 'kg');
  assert.equal(await unitAfter({ startingLoadUnit: 'lb' }), 'kg');
  refused(await member.patch('/settings', { loadUnit: 'stone' }), 400, 'invalid_input', /kg, lb/);
  assert.equal((await member.me()).settings.loadUnit, 'kg');
});
