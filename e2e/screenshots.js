// Remakes the README's screenshots. With `--all FOLDER` it saves every screen, dark and light, there;
// tours named after that are the only ones taken.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { launchBrowser } from '../scripts/browser.js';
import { ROOT } from '../scripts/tools.js';
import { ensureWebBuild } from '../scripts/webBuild.js';
import { startGym } from './support/gym.js';
import { openPhone } from './support/phone.js';
import { showIn, takeTour, TOURS } from './support/tour.js';

const IN_README = [
  'dashboard-dark',
  'clock-dark',
  'log-score-dark',
  'new-pr-dark',
  'movement-light',
  'recap-light',
  'habits-light',
  'class-light',
];
const SETTLE_MS = 200;

const { values, positionals: tourNames } = parseArgs({
  options: { all: { type: 'string' } },
  allowPositionals: true,
});
const folder = values.all ?? join(ROOT, 'docs', 'screenshots');

const shoot = async (page, screen) => {
  for (const colorScheme of ['light', 'dark']) {
    const name = `${screen}-${colorScheme}`;
    await showIn(page, colorScheme);
    if (!values.all && !IN_README.includes(name)) continue;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(folder, `${name}.png`) });
  }
};

ensureWebBuild();
const browser = await launchBrowser();
for (const tour of TOURS.filter(({ name }) => tourNames.length === 0 || tourNames.includes(name))) {
  const gym = await startGym();
  const open = (email, options) =>
    openPhone(browser, gym, { email, deviceScaleFactor: 2, ...options });
  await takeTour(tour, { gym, open }, shoot);
  await gym.close();
}
await browser.close();
console.log(`Saved in ${folder}`);
