// The extension picks the browser's file over the phones' twins.
import { deviceHealth } from './deviceHealth.js';

test('a browser has no store, and reads as no data rather than zero', async () => {
  expect(await deviceHealth.availability()).toBe('unavailable');
  expect(await deviceHealth.connect()).toBe(false);
  expect(await deviceHealth.read(['2027-01-06'])).toEqual([
    { date: '2027-01-06', steps: null, sleepMinutes: null },
  ]);
});
