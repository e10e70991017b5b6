import assert from 'node:assert/strict';
import axe from 'axe-core';
import { findClippedText } from './support/clipping.js';
import { scene } from './support/scene.js';
import { showIn, takeTour, TOURS } from './support/tour.js';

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

const inBothThemes = async (page) => {
  const dark = await seriousFaults(page);
  await showIn(page, 'light');
  const light = await seriousFaults(page);
  await showIn(page, 'dark');
  return [...dark, ...light.map((fault) => `light: ${fault}`)];
};

for (const tour of TOURS) {
  const title = `${tour.name}: axe passes, dark and light, and nothing clips at 320 wide or 200%`;
  scene(title, async ({ gym, open }) => {
    const faults = [];
    const openSmall = (email, options) => open(email, { ...options, viewport: SMALLEST_PHONE });
    await takeTour(tour, { gym, open: openSmall }, async (page, screen) => {
      const found = [...(await inBothThemes(page)), ...(await clippedAtBothSizes(page))];
      faults.push(...found.map((fault) => `${screen}: ${fault}`));
    });
    assert.deepEqual(faults, []);
  });
}
