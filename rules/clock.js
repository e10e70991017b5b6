import { scoreLimit } from './limits.js';

// The test clock, as readings of the time since it was started. Nothing here counts ticks, so a
// clock that was asleep is right as soon as it is read again.

const LEAD_IN_SECONDS = 10;
const TEST_SECONDS = 60;
const END_SECOND = LEAD_IN_SECONDS + TEST_SECONDS;

export const CLOCK_LENGTH_MS = END_SECOND * 1000;

const CUES = {
  leadIn: { 3: 'count', 2: 'count', 1: 'count' },
  test: { 60: 'start', 30: 'mark', 10: 'mark', 3: 'count', 2: 'count', 1: 'count' },
  over: {},
};

const phaseAt = (second) => {
  if (second < LEAD_IN_SECONDS) return { phase: 'leadIn', secondsLeft: LEAD_IN_SECONDS - second };
  if (second < END_SECOND) return { phase: 'test', secondsLeft: END_SECOND - second };
  return { phase: 'over', secondsLeft: 0 };
};

/**
 * `phase` is leadIn, test or over. `done` is the share of the minute that has passed, and `cue`
 * names the sound of this second, if it has one.
 */
export const clockReading = (elapsedMs) => {
  const second = Math.max(0, Math.floor(elapsedMs / 1000));
  const { phase, secondsLeft } = phaseAt(second);
  return {
    phase,
    secondsLeft,
    done: phase === 'leadIn' ? 0 : (TEST_SECONDS - secondsLeft) / TEST_SECONDS,
    cue: second === END_SECOND ? 'end' : (CUES[phase][secondsLeft] ?? null),
  };
};

/** The count to have reached by now, to finish on `value` at an even pace. */
export const paceCount = (value, { phase, secondsLeft }) =>
  phase === 'leadIn' ? 0 : Math.floor((value * (TEST_SECONDS - secondsLeft)) / TEST_SECONDS);

/**
 * What to pace for, as `{ kind, value }`: a goal that is beyond the PR, else a new PR, else the
 * division's target. Each argument is a number, or null where there is none.
 */
export const paceAim = (movement, { record, goal, target }) => {
  if (goal > (record ?? 0)) return { kind: 'goal', value: goal };
  if (record >= scoreLimit(movement).max) return { kind: 'record', value: record };
  if (record > 0) return { kind: 'newRecord', value: record + 1 };
  return target ? { kind: 'target', value: target } : null;
};
