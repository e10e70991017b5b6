import { RefusalError } from '@fitness-benchmark-tracker/rules';
import { createMemberStorage } from './memberStorage';
import { createOutbox } from './outbox';

const water = (value) => (items, stampAfter) => ({
  kind: 'habitDay',
  id: '2027-01-06',
  changes: { waterMl: { value, editedAt: stampAfter() } },
});
const session = (id) => () => ({ kind: 'session', id, session: { id } });
const offline = () => Promise.reject(new RefusalError({ code: 'no_network' }));

const started = async (send, storage = createMemberStorage('member')) => {
  const outbox = createOutbox({ storage, send, now: () => Date.now() });
  await outbox.start();
  return outbox;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('it backs off to one try a minute, and never gives up', async () => {
  const send = jest.fn(offline);
  const outbox = await started(send);
  await outbox.add(session('a'));
  await jest.advanceTimersByTimeAsync(60 * 60_000);
  expect(send.mock.calls.length).toBeGreaterThan(55);
  expect(send.mock.calls.length).toBeLessThan(70);

  send.mockResolvedValue();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(outbox.snapshot().items).toEqual([]);
});

test('an edit made while its day is on the way is sent too', async () => {
  const send = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  const outbox = await started(send);
  await outbox.add(water(250));
  await jest.advanceTimersByTimeAsync(500);
  await outbox.add(water(500));
  await jest.advanceTimersByTimeAsync(5000);
  expect(send.mock.calls.map(([{ changes }]) => changes.waterMl.value)).toEqual([250, 500]);
  expect(outbox.snapshot().items).toEqual([]);
});

test('stamps never go back, through a restart and a clock that does', async () => {
  const stampOf = (outbox) => outbox.snapshot().items[0].changes.waterMl.editedAt;
  const first = await started(offline);
  await first.add(water(250));
  first.stop();

  jest.setSystemTime(Date.now() - 3_600_000);
  const second = await started(offline);
  await second.add(water(500));
  expect(stampOf(second) > stampOf(first)).toBe(true);
});

test('a stamp from a clock that was a year ahead is forgotten once it is sent', async () => {
  const send = jest.fn().mockResolvedValue();
  const outbox = await started(send);
  for (const now of ['2028-01-06T18:00:00.000Z', '2027-01-06T18:00:00.000Z']) {
    jest.setSystemTime(Date.parse(now));
    await outbox.add(water(250));
    await jest.advanceTimersByTimeAsync(500);
    expect(send.mock.lastCall[0].changes.waterMl.editedAt).toBe(now);
  }
});

test('an edit that cannot be stored is reported, and is not shown as saved', async () => {
  const storage = {
    ...createMemberStorage('member'),
    writeJson: () => Promise.reject(new Error('Disk full')),
  };
  const outbox = await started(offline, storage);
  await expect(outbox.add(water(250))).rejects.toThrow('Disk full');
  expect(outbox.snapshot().items).toEqual([]);
});

test('two browser tabs add to one queue', async () => {
  const [one, other] = [await started(offline), await started(offline)];
  await one.add(session('a'));
  await other.add(session('b'));
  expect(other.snapshot().items.map(({ id }) => id)).toEqual(['a', 'b']);
});

test('a refused edit that is tried again does not undo a later one', async () => {
  const send = jest.fn(offline).mockRejectedValueOnce(new RefusalError({ code: 'not_verified' }));
  const outbox = await started(send);
  await outbox.add(water(250));
  await jest.advanceTimersByTimeAsync(500);
  expect(outbox.snapshot().refused).toHaveLength(1);

  await outbox.add(water(500));
  await outbox.retryRefused();
  expect(outbox.snapshot()).toMatchObject({
    refused: [],
    items: [{ changes: { waterMl: { value: 500 } } }],
  });
});
