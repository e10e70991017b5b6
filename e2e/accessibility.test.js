import assert from 'node:assert/strict';
import axe from 'axe-core';
import { findClippedText } from './support/clipping.js';
import { scene } from './support/scene.js';
import { takeTour, TOURS } from './support/tour.js';

const SMALLEST_PHONE = { width: 320, height: 640 };

const seriousFaults = async (page) => {
  // Evaluated, since the page's content policy refuses an added script.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 160)}`),
    );
};

const setTextSize = (page, fontSize) =>
  page.evaluate(
    (size) => Object.assign(document.documentElement.style, { fontSize: size }) && null,
    fontSize,
  );

const clippedAtBothSizes = async (page) => {
  const usual = await page.evaluate(findClippedText);
  await setTextSize(page, '200%');
  const doubled = await page.evaluate(findClippedText);
  await setTextSize(page, '');
  return [...usual, ...doubled.map((text) => `at 200%: ${text}`)];
};

const CHECKS = [
  {
    title: 'axe finds no serious fault in the dark theme',
    find: seriousFaults,
    phone: { colorScheme: 'dark' },
  },
  {
    title: 'axe finds no serious fault in the light theme',
    find: seriousFaults,
    phone: { colorScheme: 'light' },
  },
  {
    title: 'nothing clips at 320 wide, with text at 100% and 200%',
    find: clippedAtBothSizes,
    phone: { viewport: SMALLEST_PHONE },
  },
];

for (const [name, tour] of Object.entries(TOURS)) {
  for (const { title, find, phone } of CHECKS) {
    scene(`${name}: ${title}`, async ({ gym, open }) => {
      const faults = [];
      await takeTour(tour, { gym, open: (email) => open(email, phone) }, async (page, screen) => {
        faults.push(...(await find(page)).map((fault) => `${screen}: ${fault}`));
      });
      assert.deepEqual(faults, []);
    });
  }
}
