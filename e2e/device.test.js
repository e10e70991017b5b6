import assert from 'node:assert/strict';
import { MEMBER, NEWCOMER } from './support/gym.js';
import { scene } from './support/scene.js';
import { ALERTS_OFFER, reachAlertsOffer } from './support/alertsOffer.js';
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
  'the reminder keeps its time when switched off and on, and its list opens there',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    const flip = () => phone.tap('Daily habit reminder', 'switch');
    await phone.tab('Profile');
    await phone.sees('Notifications are unavailable here');
    await flip();
    await pick(phone, 'Remind me at', '9:30 PM');
    await phone.sees('Remind me at: 9:30 PM', 'button');
    await flip();
    await phone.seesNo('Remind me at');
    await phone.waitForCache('"habitReminderTime":null');
    await phone.relaunch();
    await phone.tab('Profile');
    await flip();
    await phone.sees('Remind me at: 9:30 PM', 'button');
    const { settings } = await (await gym.as(MEMBER))('GET', '/me');
    assert.equal(settings.habitReminderTime, '21:30');

    await phone.tap('Remind me at: 9:30 PM');
    await phone.page.waitForFunction(() => {
      const row = document.querySelector('[role=option][aria-selected=true]');
      const box = row?.getBoundingClientRect();
      return box && row.contains(document.elementFromPoint(box.x + 20, box.y + 20));
    });
  },
);

scene(
  'the second half of a double tap does not close a list from its backdrop',
  async ({ open }) => {
    const phone = await open(MEMBER);
    const { clock, mouse } = phone.page;
    await phone.tab('Profile');
    await phone.tap('Daily habit reminder', 'switch');
    await phone.sees(/^Remind me at: /, 'button');
    await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 2000);
    await phone.tap(/^Remind me at: /);
    await clock.runFor(390);
    await phone.sees('Remind me at', 'listbox');
    await mouse.click(4, 4);
    await clock.runFor(200);
    await phone.sees('Remind me at', 'listbox');
    await mouse.click(4, 4);
    await clock.resume();
    await phone.seesNo('Remind me at', 'listbox');
  },
);

scene('alerts are offered once, after the first division', async ({ gym, open }) => {
  const phone = await open(NEWCOMER);
  await reachAlertsOffer({ gym, phone });
  await phone.tap('No thanks');
  await phone.seesNo(ALERTS_OFFER);

  await gym.set({ now: '2027-03-26T18:00:00Z' });
  await phone.waitForCache('"alertsOffer":"answered"');
  await (
    await gym.as(NEWCOMER)
  )('POST', '/division-choice', { division: 'elite' });
  await phone.relaunch();
  await phone.waitForCache('"division":"elite"');
  await phone.seesNo(ALERTS_OFFER);
});

scene(
  'the trimmed fonts draw Latin, and leave other scripts to the system',
  async ({ gym, open }) => {
    await gym.db
      .updateTable('users')
      .set({ name: 'Nguyễn Жанна' })
      .where('email', '=', MEMBER)
      .execute();
    const phone = await open(MEMBER);
    await phone.tab('Profile');
    const name = phone.page.getByText('Nguyễn Жанна').filter({ visible: true }).first();
    await name.evaluate((node) => (node.id = 'name'));

    const devtools = await phone.context.newCDPSession(phone.page);
    await devtools.send('DOM.enable');
    await devtools.send('CSS.enable');
    const { root } = await devtools.send('DOM.getDocument');
    const node = await devtools.send('DOM.querySelector', {
      nodeId: root.nodeId,
      selector: '#name',
    });
    const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', node);
    const drawn = fonts.map(({ isCustomFont, glyphCount }) => [
      isCustomFont ? 'Inter' : 'system',
      glyphCount,
    ]);
    assert.deepEqual(Object.fromEntries(drawn), {
      Inter: 'Nguyễn '.length,
      system: 'Жанна'.length,
    });
  },
);
