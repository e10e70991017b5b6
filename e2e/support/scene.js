import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { launchBrowser } from '../../scripts/browser.js';
import { startGym } from './gym.js';
import { openPhone } from './phone.js';

// On a machine with no graphics card, Chromium would spend a fifth of each test emulating one.
export const browser = await launchBrowser('--disable-gpu');
after(() => browser.close());

/**
 * A browser test with a gym of its own. It fails if any phone that it opened logged an error or a
 * warning, or asked anything of another host.
 */
export const scene = (title, play, gymOptions) =>
  test(title, async () => {
    const gym = await startGym(gymOptions);
    const phones = [];
    const open = async (email, options) => {
      phones.push(await openPhone(browser, gym, { email, ...options }));
      return phones.at(-1);
    };
    try {
      await play({ gym, open });
      assert.deepEqual(
        phones.flatMap(({ faults }) => faults),
        [],
      );
    } catch (error) {
      const screens = await Promise.all(
        phones.map(({ page }) =>
          page
            .locator('body')
            .ariaSnapshot()
            .catch(() => ''),
        ),
      );
      throw new Error(
        [error.message, ...phones.flatMap(({ faults }) => faults), ...screens].join('\n\n'),
        { cause: error },
      );
    } finally {
      await Promise.all(phones.map(({ context }) => context.close()));
      await gym.close();
    }
  });
