import assert from 'node:assert/strict';
import { MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';
import { takeTour, TOURS } from './support/tour.js';

// More than any screen has, the heat map's 90 days included.
const MOST_STOPS = 160;

const tabTo = async (page, target) => {
  const element = await target.elementHandle();
  for (let stop = 0; stop < MOST_STOPS; stop += 1) {
    if (await element.evaluate((node) => node === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  assert.fail(`Tab never reaches ${target}`);
};

/** The same phone, but every tap and every entry is made with the keyboard alone. */
const byKeyboard = (phone) =>
  Object.assign(phone, {
    tap: async (name, role = 'button') => {
      await tabTo(phone.page, phone.find(role, name).last());
      await phone.page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
    },
    type: async (name, typed) => {
      await tabTo(phone.page, phone.field(name));
      await phone.page.keyboard.press('ControlOrMeta+A');
      await phone.page.keyboard.insertText(typed);
    },
  });

for (const tour of TOURS) {
  scene(`${tour.name}: every step works by keyboard`, async ({ gym, open }) => {
    const reached = [];
    await takeTour(
      tour,
      { gym, open: async (email) => byKeyboard(await open(email)) },
      (page, screen) => reached.push(screen),
    );
    assert.ok(reached.length > 0);
  });
}

scene('Enter saves a score, and Escape closes a dialog or a list', async ({ open }) => {
  const phone = byKeyboard(await open(MEMBER));
  const { keyboard } = phone.page;
  await phone.tap('Log ski-erg');
  await phone.type('Meters', '261');
  await keyboard.press('Enter');
  await phone.sees(/^New PR: Ski-erg, 261 m/, 'alert');

  await phone.tap('Done');
  await phone.tap(/^Challenge/);
  await phone.tap(/^Type: /);
  await phone.sees('Type', 'dialog');
  await keyboard.press('Escape');
  await phone.seesNo('Run', 'option');

  await phone.type('Minutes', '50');
  await phone.tap('Back');
  await phone.sees('Leave without saving?', 'dialog');
  await keyboard.press('Escape');
  await phone.seesNo('Leave without saving?');
});
