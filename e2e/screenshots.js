// Remakes the README's screenshots. With `--all FOLDER` it saves every screen, dark and light, there.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { launchBrowser } from '../scripts/browser.js';
import { ROOT } from '../scripts/tools.js';
import { ensureWebBuild } from '../scripts/webBuild.js';
import { startGym } from './support/gym.js';
import { openPhone } from './support/phone.js';
import { takeTour, TOURS } from './support/tour.js';

const IN_README = [
  'dashboard-dark',
  'log-score-dark',
  'new-pr-dark',
  'movement-light',
  'habits-light',
];
const SETTLE_MS = 400;

const { all } = parseArgs({ options: { all: { type: 'string' } } }).values;
const folder = all ?? join(ROOT, 'docs', 'screenshots');

const shootTour = async (browser, tour, colorScheme) => {
  const gym = await startGym();
  const open = (email) => openPhone(browser, gym, { email, colorScheme, deviceScaleFactor: 2 });
  await takeTour(tour, { gym, open }, async (page, screen) => {
    const name = `${screen}-${colorScheme}`;
    if (!all && !IN_README.includes(name)) return;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(folder, `${name}.png`) });
  });
  await gym.close();
};

ensureWebBuild();
const browser = await launchBrowser();
for (const tour of Object.values(TOURS)) {
  await Promise.all(['dark', 'light'].map((colorScheme) => shootTour(browser, tour, colorScheme)));
}
await browser.close();
console.log(`Saved in ${folder}`);
