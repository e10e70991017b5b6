import { emptyHabitDay, isSynced, mergeHabitDay, withHabitDay } from './habits.js';

// The edits that a phone has not yet had confirmed, oldest first. An item is one request:
//   { kind: 'habitDay', id: date, waterGoalMl, changes }
//   { kind: 'session', id, session }
//   { kind: 'sessionDelete', id }

/** A stamp for an edit made now, later than the device's last even if its clock went back. */
export const nextStamp = (nowMs, lastStamp) =>
  new Date(lastStamp ? Math.max(nowMs, Date.parse(lastStamp) + 1) : nowMs).toISOString();

// A synced figure never displaces a typed one that the server has yet to hear of.
const joinChanges = (earlier, later) => ({
  ...earlier,
  ...Object.fromEntries(
    Object.entries(later).filter(
      ([field, change]) => !(isSynced(change) && earlier[field] && !isSynced(earlier[field])),
    ),
  ),
});

/** Keeps one item for each day and each session, so a replay takes one request for each. */
export const withItem = (items, item) => {
  const earlier = items.find(({ id }) => id === item.id);
  if (!earlier) return [...items, item];
  const joined =
    item.kind === 'habitDay'
      ? { ...earlier, changes: joinChanges(earlier.changes, item.changes) }
      : item;
  return items.map((each) => (each === earlier ? joined : each));
};

/** Drops an item that was answered, unless an edit replaced it while it was on its way. */
export const withoutItem = (items, sent) => items.filter((item) => item !== sent);

export const habitDaysWithPending = (habitDays, items) =>
  items
    .filter(({ kind }) => kind === 'habitDay')
    .reduce((days, { id, waterGoalMl, changes }) => {
      const day = days.find(({ date }) => date === id) ?? emptyHabitDay(id, waterGoalMl);
      return withHabitDay(days, { ...mergeHabitDay(day, changes), waiting: true });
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
