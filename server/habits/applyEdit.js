import {
  checkTapCount,
  inTapOrder,
  mergeHabitDay,
  nextStamp,
  stampKeyOf,
  withoutTaps,
  withTaps,
} from '#rules';
import { enforce } from '../http/refuse.js';
import { instant } from '../time.js';

const CLAMPED_EDITS_KEPT = 40;

/**
 * A stamp from the future counts as now, so that a fast clock cannot win for ever. The server's own
 * clock may have stepped back, so that "now" is never before the stamp which the edit follows.
 */
const settled = (editedAt, stored, now) =>
  editedAt <= instant(now) || editedAt < stored ? editedAt : nextStamp(now, stored);

/** A clamped edit is remembered, or each replay of it would count as made just now. */
const settleChanges = (day, changes, now) => {
  const known = day.clampedEdits ?? [];
  const clamped = [];
  const fresh = {};
  for (const [field, change] of Object.entries(changes)) {
    const stampKey = stampKeyOf(field, change);
    const edit = `${stampKey} ${change.editedAt} ${change.value}`;
    if (known.includes(edit)) continue;
    fresh[field] = { ...change, editedAt: settled(change.editedAt, day.stamps[stampKey], now) };
    if (fresh[field].editedAt !== change.editedAt) clamped.push(edit);
  }
  const clampedEdits = [...known, ...clamped].slice(-CLAMPED_EDITS_KEPT);
  return { fresh, remembered: clamped.length > 0 && { clampedEdits } };
};

const withNewTaps = (storedTaps, taps, waterStamp, now) => {
  const byId = new Map(storedTaps.map((tap) => [tap.id, tap]));
  let latest = waterStamp;
  for (const tap of taps.toSorted(inTapOrder)) {
    if (byId.has(tap.id)) continue;
    const editedAt = settled(tap.editedAt, latest, now);
    byId.set(tap.id, { ...tap, editedAt });
    if (!(editedAt < latest)) latest = editedAt;
  }
  return [...byId.values()];
};

/** The stored day after one request, whose stamps are in UTC. */
export const applyEdit = (day, { changes, waterTaps = [] }, now) => {
  const { fresh, remembered } = settleChanges(day, changes, now);
  const merged = { ...mergeHabitDay(withoutTaps(day), fresh), ...remembered };
  const waterStamp = [day.stamps.waterMl, merged.stamps.waterMl].filter(Boolean).sort().at(-1);
  const taps = withNewTaps(day.waterLog?.taps ?? [], waterTaps, waterStamp, now);
  enforce(checkTapCount(taps));
  return withTaps(merged, taps);
};
