import { addDays, HOUR_MS, MINUTE_MS } from '@fitness-benchmark-tracker/rules';

import { localDay, localDaySpan } from './localTime';

// A span is `{ start, end }`, in milliseconds or as dates.

// A watch cuts one night into many spans. Waking for longer than this starts another sleep.
const LONGEST_BREAK_MS = 2 * HOUR_MS;

const withoutOverlaps = (spans) => {
  const inOrder = spans
    .map(({ start, end }) => ({ start: Number(start), end: Number(end) }))
    .filter(({ start, end }) => end > start)
    .sort((a, b) => a.start - b.start);

  const joined = [];
  for (const span of inOrder) {
    const last = joined.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else joined.push(span);
  }
  return joined;
};

const groupIntoSleeps = (spans) => {
  const sleeps = [];
  for (const { start, end } of spans) {
    const last = sleeps.at(-1);
    if (last && start - last.wokeAt <= LONGEST_BREAK_MS) {
      last.wokeAt = end;
      last.asleepMs += end - start;
    } else {
      sleeps.push({ wokeAt: end, asleepMs: end - start });
    }
  }
  return sleeps;
};

/** What is left of a session once its waking spans are cut out. */
export const withoutWaking = (session, wakingSpans) => {
  const pieces = [];
  let from = session.start;
  for (const waking of withoutOverlaps(wakingSpans)) {
    pieces.push({ start: from, end: Math.min(waking.start, session.end) });
    from = Math.max(from, waking.end);
  }
  pieces.push({ start: from, end: session.end });
  return pieces.filter(({ start, end }) => end > start);
};

/** A map from the day of waking to whole minutes asleep. Time that two devices saw counts once. */
export const sleepMinutesByDay = (asleepSpans) => {
  const totals = new Map();
  for (const { wokeAt, asleepMs } of groupIntoSleeps(withoutOverlaps(asleepSpans))) {
    const day = localDay(wokeAt);
    totals.set(day, (totals.get(day) ?? 0) + asleepMs);
  }
  return new Map([...totals].map(([day, ms]) => [day, Math.round(ms / MINUTE_MS)]));
};

/**
 * The span to ask a store for. It is a day wider at each end: the first night began the evening
 * before, and the last evening's sleep must be seen to run on past midnight.
 */
export const sleepSearchSpan = (days) => {
  const inOrder = [...days].sort();
  return {
    start: localDaySpan(addDays(inOrder[0], -1)).start,
    end: localDaySpan(addDays(inOrder.at(-1), 1)).end,
  };
};
