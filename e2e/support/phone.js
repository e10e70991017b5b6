// Where the web build keeps its sign-in.
const SIGN_IN_KEY = 'session';

const PHONE = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'America/Chicago',
  colorScheme: 'dark',
  reducedMotion: 'reduce',
};

// Chromium logs each refused or dropped request, and Paper's input asks the web for a native driver.
const NOT_OURS = /^(Failed to load resource|Animated: `useNativeDriver`)/;

// Asked every few seconds whatever the member does, so a count of calls leaves it out.
const HEARTBEAT = '/me/rights';

// Runs in the page. A driver clicks faster than any person, and more unevenly on a busy machine,
// so each click is stamped a second after the last, or `nextTapAfterMs` after it.
const stampClicks = () => {
  let at = 0;
  const stamp = (event) => {
    at += window.nextTapAfterMs ?? 1000;
    window.nextTapAfterMs = undefined;
    Object.defineProperty(event, 'timeStamp', { value: at });
  };
  window.addEventListener('click', stamp, { capture: true });
};

// A pattern's spaces also match those that keep a date or a load on one line.
const withAnySpace = (words) =>
  words instanceof RegExp ? new RegExp(words.source.replaceAll(' ', '\\s'), words.flags) : words;

/**
 * One phone: a browser context of its own. With `email` it starts signed in, and with `stored`
 * it starts with those keys in its storage. It counts taps, lists
 * API calls, and collects in `faults` any console complaint or request to another host.
 */
export const openPhone = async (
  browser,
  gym,
  { email, stored, hasSignal = true, onRealClock, ...options } = {},
) => {
  const signIn = email && { [SIGN_IN_KEY]: JSON.stringify(await gym.signIn(email)) };
  const entries = Object.entries({ ...stored, ...signIn }).map(([name, value]) => ({
    name,
    value,
  }));
  const context = await browser.newContext({
    ...PHONE,
    storageState: { cookies: [], origins: [{ origin: gym.url, localStorage: entries }] },
    ...options,
  });
  context.setDefaultTimeout(20_000);
  if (!onRealClock) await context.clock.install({ time: gym.clock() });
  await context.addInitScript(stampClicks);
  const page = await context.newPage();

  const faults = [];
  const calls = [];
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text()))
      faults.push(message.text());
  });
  page.on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin !== gym.url) faults.push(`Asked another host: ${request.url()}`);
    if (request.resourceType() === 'fetch' && pathname !== HEARTBEAT)
      calls.push(`${request.method()} ${pathname}`);
  });

  const find = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  const text = (words) => page.getByText(withAnySpace(words)).filter({ visible: true }).first();

  const phone = {
    page,
    context,
    faults,
    calls,
    taps: 0,
    find,
    tap: async (name, role = 'button') => {
      phone.taps += 1;
      await find(role, name).last().click();
    },
    /** Two taps on one spot, 390 ms apart. The second meets whatever the first has put there. */
    doubleTap: async (name, role = 'button') => {
      const control = find(role, name).last();
      await control.click({ trial: true });
      const { x, y, width, height } = await control.boundingBox();
      const tapThere = () => page.mouse.click(x + width / 2, y + height / 2);
      await tapThere();
      await page.waitForTimeout(390);
      await page.evaluate(() => (window.nextTapAfterMs = 390));
      await tapThere();
    },
    tab: (name) => phone.tap(name, 'tab'),
    field: (name) =>
      page.getByLabel(name, { exact: true }).and(page.locator('input:visible, textarea:visible')),
    type: (name, typed) => phone.field(name).fill(typed),
    /** Waits for the words, or with a role for the element of that name, to be on screen. */
    sees: (words, role) => (role ? find(role, words).first() : text(words)).waitFor(),
    seesNo: (words, role) =>
      (role ? find(role, words).first() : text(words)).waitFor({ state: 'hidden' }),
    isOn: (title) => page.getByRole('heading', { level: 1, name: title, exact: true }).waitFor(),
    isTicked: (name, checked = true) => page.getByRole('checkbox', { name, checked }).waitFor(),
    relaunch: () => page.goto(gym.url),
    /** Cuts the API only: a phone still has the app itself, so it can be relaunched. */
    loseSignal: () =>
      context.route('**/*', (route) =>
        route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
      ),
    /** Requests to those paths are carried out, but their answers never arrive. */
    loseReplies: (paths) =>
      context.route(paths, async (route) => {
        await route.fetch();
        await route.abort();
      }),
    regainSignal: async () => {
      await context.unrouteAll({ behavior: 'wait' });
      await context.setOffline(true);
      await page.waitForFunction(() => !navigator.onLine);
      await context.setOffline(false);
    },
    waitForCache: (words) =>
      page.waitForFunction(
        (wanted) => Object.values(localStorage).some((value) => value.includes(wanted)),
        words,
      ),
    stored: () => page.evaluate(() => ({ ...localStorage })),
    foreground: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
  };
  if (!hasSignal) await phone.loseSignal();
  await phone.relaunch();
  return phone;
};
