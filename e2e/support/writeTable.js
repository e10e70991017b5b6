import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { scene } from './scene.js';

// A row describes one of the app's writes. Its functions each get `{ gym, phone }`.
//   write        its name in `defineWrite`
//   email        who is signed in, if anyone; `gymOptions` and `phoneOptions` are passed on
//   arrange      optional: sets the gym up, before the phone is opened
//   request      a pattern for "METHOD /path"
//   prepare      takes the phone to just before the tap that writes
//   control      that tap's `[name, role]`
//   again        optional: after a refusal, takes the phone to just before that tap once more
//   timesDone    how many times the server has carried it out
//   showsUndone  waits until the screen shows it as not done; `showsDone` as done
//   kind         'checked', the default, asks the server after a lost reply. 'queued' waits in the
//                outbox. 'repeatable' has nothing to ask about, and is sent again by Try again.
//   perDoubleTap 2 where every tap counts

const REASON = 'The gym said no.';
const SMALLEST_PHONE = { width: 320, height: 568 };
const ANY_FAILURE = /Could not confirm|did not reach the server|Waiting to sync|The gym said no/;

/** Lets a test decide the fate of the row's request, and of all the app's other requests. */
const takeOverNetwork = async (phone, pattern) => {
  const network = { fate: 'deliver', isDown: false, seen: 0 };
  await phone.context.route('**/*', async (route) => {
    const request = route.request();
    if (request.resourceType() !== 'fetch') return route.continue();
    if (network.isDown) return route.abort();
    if (!pattern.test(`${request.method()} ${new URL(request.url()).pathname}`))
      return route.continue();
    const { fate } = network;
    if (fate === 'loseReply') {
      await route.fetch();
      network.isDown = true;
    }
    network.seen += 1;
    if (fate === 'deliver') return route.continue();
    if (fate !== 'refuse') return route.abort();
    return route.fulfill({ status: 400, json: { code: 'out_of_range', reason: REASON } });
  });
  return network;
};

const until = async (holds, what) => {
  for (let tries = 0; !(await holds()); tries += 1) {
    assert.ok(tries < 400, `Never true: ${what}`);
    await sleep(50);
  }
};

const isInSight = (phone, words) =>
  phone.page
    .getByText(words)
    .filter({ visible: true })
    .last()
    .evaluate((node) => {
      const { left, top, width, height } = node.getBoundingClientRect();
      return node.contains(document.elementFromPoint(left + width / 2, top + height / 2));
    });

const setUp = async (row, { gym, open }) => {
  await row.arrange?.({ gym });
  const phone = await open(row.email, { viewport: SMALLEST_PHONE, ...row.phoneOptions });
  const parts = { gym, phone };
  await row.prepare(parts);
  return { phone, parts, network: await takeOverNetwork(phone, row.request) };
};

const throughFailures = async (row, stage) => {
  const { phone, parts, network } = await setUp(row, stage);
  const { kind = 'checked' } = row;
  const meets = async (fate, act) => {
    const { seen } = Object.assign(network, { fate });
    await act();
    await until(() => network.seen > seen, `the request is sent, to ${fate}`);
  };
  const isUndone = async () => {
    await row.showsUndone(parts);
    assert.equal(await row.timesDone(parts), 0);
  };
  const tryAgain = () => phone.tap('Try again');

  await meets('refuse', () => phone.tap(...row.control));
  await until(() => isInSight(phone, REASON), 'the refusal is in sight');
  await isUndone();

  if (kind === 'queued') {
    await meets('loseRequest', tryAgain);
    await phone.sees('Waiting to sync');
    assert.equal(await row.timesDone(parts), 0);
    await meets('loseReply', phone.foreground);
    await phone.sees('Waiting to sync');
  } else {
    await row.again?.(parts);
    await meets('loseRequest', () => phone.tap(...row.control));
    await phone.sees(kind === 'checked' ? 'did not reach the server' : 'Could not confirm');
    await isUndone();
    await meets('loseReply', tryAgain);
    await phone.sees('Could not confirm');
  }

  Object.assign(network, { fate: 'deliver', isDown: false });
  await (kind === 'repeatable' ? tryAgain() : phone.foreground());
  await row.showsDone(parts);
  await phone.seesNo(ANY_FAILURE);
  assert.equal(await row.timesDone(parts), 1);
};

const doubleTapped = async (row, stage) => {
  const { phone, parts, network } = await setUp(row, stage);
  const { perDoubleTap = 1 } = row;
  await phone.doubleTap(...row.control);
  await until(async () => (await row.timesDone(parts)) >= perDoubleTap, 'the server has it');
  // Long enough for a second write to leave the outbox.
  await sleep(300);
  await phone.seesNo(ANY_FAILURE);
  assert.equal(await row.timesDone(parts), perDoubleTap);
  if (perDoubleTap > 1) return;
  await row.showsDone(parts);
  assert.equal(network.seen, 1);
};

export const testWrite = (row) => {
  const name = row.title ?? row.write;
  scene(
    `${name}: refused, request lost, then reply lost`,
    (stage) => throughFailures(row, stage),
    row.gymOptions,
  );
  scene(`${name}: tapped twice`, (stage) => doubleTapped(row, stage), row.gymOptions);
};
