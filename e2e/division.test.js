import assert from 'node:assert/strict';
import { NEWCOMER } from './support/gym.js';
import { scene } from './support/scene.js';

scene(
  'check 4: Pro is locked until the cycle ends, and the picker is disabled',
  async ({ gym, open }) => {
    const phone = await open(NEWCOMER);
    await phone.tap('Decide later');
    await phone.sees('Deadlift, No score yet, Pick a division', 'img');
    await phone.relaunch();
    await phone.tap('Choose Pro Athlete');
    await phone.sees('locked until this cycle ends on Mar 26, 2027');
    await phone.tap('Confirm');
    await phone.isOn('Dashboard');

    await phone.tab('Profile');
    await phone.tap('Pro Athlete Locked until Mar 26, 2027');
    await phone.isOn('Your division');
    for (const name of ['Athlete', 'Pro Athlete', 'Elite Athlete']) {
      assert.ok(await phone.find('button', `Choose ${name}`).isDisabled());
    }
    await phone.tap('Done');

    await gym.set({ now: '2027-03-26T18:00:00Z' });
    await phone.foreground();
    await phone.tap('Choose Elite Athlete');
    await phone.sees('ends on Jun 24, 2027');
  },
);

scene('neither a double tap nor a turning cycle locks a division unread', async ({ gym, open }) => {
  const api = await gym.as(NEWCOMER);
  const phone = await open(NEWCOMER);
  const confirm = phone.find('button', 'Confirm');

  // The second tap of two falls on Confirm itself.
  await phone.tap('Choose Pro Athlete');
  const { x, y, width, height } = await confirm.boundingBox();
  await phone.tap('Cancel');
  const choose = await phone.find('button', 'Choose Pro Athlete').boundingBox();
  const spot = { clientX: x + width / 2, clientY: y + height / 2, detail: 1 };
  assert.ok(choose.x < spot.clientX && spot.clientX < choose.x + choose.width);
  await phone.find('button', 'Choose Pro Athlete').dispatchEvent('click', spot);
  await confirm.waitFor();
  await phone.page.evaluate(() => (window.nextTapAfterMs = 390));
  await phone.tap('Confirm');
  await phone.sees('Lock in Pro Athlete?');

  await gym.set({ now: '2027-03-26T05:00:01Z' });
  await phone.tap('Confirm');
  await phone.sees('A division chosen now counts for Q2 2027.');
  assert.equal((await api('GET', '/me')).division, null);
  assert.deepEqual((await api('GET', '/quarters')).quarters, []);
});
