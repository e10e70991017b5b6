import {
  emptyHabitDay,
  HEALTH_FIELDS,
  isSynced,
  mergeHabitDay,
  stampKeyOf,
  withHabitDay,
} from './habits.js';
import { clampTo } from './limits.js';
import { RefusalError } from './refusals.js';
import { checkTapCount, waterAfter } from './water.js';

// The edits that a phone has not yet had confirmed, oldest first. An item is one request:
//   { kind: 'habitDay', id: date, waterGoalMl, changes }, and after a water tap `waterTaps` and `water`
//   { kind: 'session', id, session }
//   { kind: 'sessionDelete', id }

/**
 * What to add to a phone's clock to get the server's, which read `serverNow` at some moment between
 * the asking and the answer. It is the least that fits, so a slow answer moves no right clock.
 */
export const clockOffset = (askedMs, serverNow, answeredMs) =>
  clampTo({ min: Date.parse(serverNow) - answeredMs, max: Date.parse(serverNow) - askedMs }, 0);

/** A stamp for an edit made now, later than the device's last even if its clock went back. */
export const nextStamp = (nowMs, lastStamp) =>
  new Date(lastStamp ? Math.max(nowMs, Date.parse(lastStamp) + 1) : nowMs).toISOString();

/**
 * The item for new `values` and water `taps` on a day as it shows now, or null if there are none.
 * `stampAfter` is given the stamp on show, or a slow clock would lose to the value that it changes.
 */
export const habitDayItem = (day, { values = {}, source, taps = [] }, stampAfter) => {
  const changes = Object.entries(values).map(([field, value]) => [
    field,
    {
      value,
      editedAt: stampAfter(day.stamps[stampKeyOf(field, { source })]),
      ...(source && { source }),
    },
  ]);
  if (changes.length + taps.length === 0) return null;
  return {
    kind: 'habitDay',
    id: day.date,
    waterGoalMl: day.waterGoalMl,
    changes: Object.fromEntries(changes),
    ...(taps.length > 0 && {
      waterTaps: taps.map((tap) => ({ ...tap, editedAt: stampAfter(day.stamps.waterMl) })),
      // Shown until the taps are confirmed: the server's figure may or may not hold them already.
      water: waterAfter(day, taps),
    }),
  };
};

const hasFigure = ({ changes = {} }, isWanted) =>
  HEALTH_FIELDS.some((field) => changes[field] && isWanted(changes[field]));

// Whether a sync counts depends on what was typed or cleared before it, so it goes after that.
const mustFollow = (earlier, later) =>
  hasFigure(later, isSynced) && hasFigure(earlier, (change) => !isSynced(change));

const tapsOf = (...items) => items.flatMap(({ waterTaps = [] }) => waterTaps);

const joinDays = (earlier, later) => ({
  ...earlier,
  changes: { ...earlier.changes, ...later.changes },
  ...(later.waterTaps && { waterTaps: tapsOf(earlier, later), water: later.water }),
});

/** Keeps one item for each day and each session, so a replay takes one request for each. */
export const withItem = (items, item) => {
  const earlier = items.filter(({ id }) => id === item.id).at(-1);
  if (!earlier || mustFollow(earlier, item)) return [...items, item];
  const joined = item.kind === 'habitDay' ? joinDays(earlier, item) : item;
  return items.map((each) => (each === earlier ? joined : each));
};

/** Refuses a tap that would get the whole of its day's request refused. */
export const enforceRoomFor = (items, item) => {
  const refused =
    item.waterTaps && checkTapCount(tapsOf(...items.filter(({ id }) => id === item.id), item));
  if (refused) throw new RefusalError(refused);
};

/** Drops an item that was answered, unless an edit replaced it while it was on its way. */
export const withoutItem = (items, sent) => items.filter((item) => item !== sent);

export const habitDaysWithPending = (habitDays, items) =>
  items
    .filter(({ kind }) => kind === 'habitDay')
    .reduce((days, { id, waterGoalMl, changes, water }) => {
      const day = days.find(({ date }) => date === id) ?? emptyHabitDay(id, waterGoalMl);
      return withHabitDay(days, { ...mergeHabitDay(day, changes), ...water, waiting: true });
    }, habitDays);

export const sessionsWithPending = (sessions, items) => {
  const pendingIds = new Set(items.map(({ id }) => id));
  return [
    ...sessions.filter(({ id }) => !pendingIds.has(id)),
    ...items
      .filter(({ kind }) => kind === 'session')
      .map(({ session }) => ({ ...session, waiting: true })),
  ];
};
