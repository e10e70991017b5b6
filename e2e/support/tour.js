import { defaultsIn } from '../../server/testing/defaultsIn.js';

// The tours walk through every screen and dialog, for the accessibility tests and the screenshots.
// `stop(phone, name, words)` waits for the words, then hands the screen to the caller.
export const TOURS = await defaultsIn(new URL('../tours/', import.meta.url));

/** Runs one tour, calling `visit(page, name)` at each screen. */
export const takeTour = (tour, { gym, open }, visit) =>
  tour({
    gym,
    open,
    stop: async (phone, name, words) => {
      await phone.sees(words);
      await visit(phone.page, name);
    },
  });

/** Switches the system's theme, and waits until the page has followed. */
export const showIn = async (page, colorScheme) => {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (isLight) =>
      [...document.querySelectorAll('[role=main]')].every(
        (main) => Number(/\d+/.exec(getComputedStyle(main).backgroundColor)) > 128 === isLight,
      ),
    colorScheme === 'light',
  );
};
