import { RefusalError } from '@fitness-benchmark-tracker/rules';
import { fakeNetwork } from '../testing/fakeDevice';
import { carryOut } from './writing';

const failing = (code) => () => Promise.reject(new RefusalError({ code }));

/** Runs a write for `ms`, and gives what was reported of it, as "status" or "status: code". */
const outcomesOf = async (steps, ms = 0) => {
  const outcomes = [];
  await carryOut({ keep: () => {}, isOver: () => false, ...steps }, ({ status, error }) =>
    outcomes.push(error ? `${status}: ${error.code}` : status),
  );
  await jest.advanceTimersByTimeAsync(ms);
  return outcomes;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an answer is kept, and a refusal is final', async () => {
  const [keep, findOut] = [jest.fn(), jest.fn()];
  expect(await outcomesOf({ send: async () => 'answer', keep, findOut })).toEqual(['saved']);
  expect(await outcomesOf({ send: failing('week_closed'), keep, findOut })).toEqual([
    'refused: week_closed',
  ]);
  expect(keep.mock.calls).toEqual([['answer']]);
  expect(findOut).not.toHaveBeenCalled();
});

test('a lost reply is asked about until the server is back, and is never sent again', async () => {
  const [send, keep] = [jest.fn(failing('no_network')), jest.fn()];
  const findOut = jest.fn(failing('no_network'));
  fakeNetwork.setOnline(false);
  const outcomes = await outcomesOf({ send, keep, findOut }, 10 * 60_000);
  expect(outcomes).toEqual(['unconfirmed: no_network']);

  findOut.mockResolvedValue('found');
  fakeNetwork.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(outcomes).toEqual(['unconfirmed: no_network', 'saved']);
  expect(keep.mock.calls).toEqual([['found']]);
  expect(send).toHaveBeenCalledTimes(1);
});

test('a request that timed out can still land after the server first said no', async () => {
  const findOut = jest.fn().mockResolvedValueOnce(null).mockResolvedValue('found');
  expect(await outcomesOf({ send: failing('timeout'), findOut }, 60_000)).toEqual([
    'unconfirmed: timeout',
    'refused: not_received',
    'saved',
  ]);
});

test('the asking ends with the sign-in', async () => {
  const findOut = jest.fn(failing('no_network'));
  const isOver = () => findOut.mock.calls.length === 2;
  await outcomesOf({ send: failing('no_network'), findOut, isOver }, 60 * 60_000);
  expect(findOut).toHaveBeenCalledTimes(2);
});
