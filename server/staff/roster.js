import { DIVISIONS, MOVEMENTS, PROGRESS, progressOf } from '#rules';
import { asSeenByStaff } from '../scores/staffView.js';
import { instant } from '../time.js';
import { pageOf, rosterOf } from './people.js';

const WEIGHTED = MOVEMENTS.filter(({ weighted }) => weighted).map(({ id }) => id);

/** The member's row in `table` for that cycle, as a subquery of a select from "users". */
const ownRow = ({ selectFrom }, table, cycleId) =>
  selectFrom(table).whereRef('userId', '=', 'users.id').where('cycleId', '=', cycleId);

export const openGrant = (builder, cycleId, now) =>
  ownRow(builder, 'lateEntries', cycleId).select('expiresAt').where('expiresAt', '>', instant(now));

/** Narrows a roster to one of `PROGRESS`. */
export const withProgress = (roster, cycleId, progress) =>
  roster.where((builder) =>
    builder.between(
      builder.fn.coalesce(
        ownRow(builder, 'cycleProgress', cycleId).select('logged'),
        builder.lit(0),
      ),
      ...PROGRESS[progress],
    ),
  );

export const withLateEntry = (roster, cycleId, isOpen, now) =>
  roster.where((builder) =>
    builder(openGrant(builder, cycleId, now), isOpen ? 'is not' : 'is', null),
  );

// A hidden score's load is as private as its figure.
const lastLoad = ({ selectFrom }, movementId) =>
  selectFrom('scores')
    .select('loadKg')
    .whereRef('userId', '=', 'users.id')
    .where('movementId', '=', movementId)
    .where('hidden', '=', false)
    .where('loadKg', 'is not', null)
    .orderBy('cycleId', 'desc')
    .limit(1);

const detailsOf = (db, facilityId, ids, { cycleId, now }) =>
  rosterOf(db, facilityId)
    .select((builder) => [
      'id',
      ownRow(builder, 'divisionChoices', cycleId).select('division').as('division'),
      openGrant(builder, cycleId, now).as('lateEntryUntil'),
      ...WEIGHTED.map((movementId) => lastLoad(builder, movementId).as(movementId)),
    ])
    .where('id', 'in', ids)
    .execute();

const scoresOf = (db, ids, cycleId) =>
  db
    .selectFrom('scores')
    .selectAll()
    .where('userId', 'in', ids)
    // With every column of the index named, the cost does not grow with a member's history.
    .where(
      'movementId',
      'in',
      MOVEMENTS.map(({ id }) => id),
    )
    .where('cycleId', '=', cycleId)
    .orderBy('movementId')
    .execute();

export const rosterPage = async (
  db,
  facilityId,
  { cycleId, progress, lateEntry, onlyIds, ...paging },
  now,
) => {
  const chosen = rosterOf(db, facilityId)
    .$if(Boolean(onlyIds), (roster) => roster.where('users.id', 'in', onlyIds))
    .$if(Boolean(progress), (roster) => withProgress(roster, cycleId, progress))
    .$if(Boolean(lateEntry), (roster) => withLateEntry(roster, cycleId, lateEntry === 'open', now));
  const { members, next } = await pageOf(chosen, paging);
  if (members.length === 0) return { members, next };

  const ids = members.map(({ id }) => id);
  const [details, scores] = await Promise.all([
    detailsOf(db, facilityId, ids, { cycleId, now }),
    scoresOf(db, ids, cycleId),
  ]);
  const described = (member) => {
    const own = details.find(({ id }) => id === member.id);
    // They have left since the first read.
    if (!own) return [];
    return {
      ...member,
      ...own,
      scores: scores.filter(({ userId }) => userId === member.id).map(asSeenByStaff),
      lastLoadsKg: Object.fromEntries(
        WEIGHTED.filter((id) => own[id] !== null).map((id) => [id, own[id]]),
      ),
    };
  };
  return { members: members.flatMap(described), next };
};

const countOf = ({ fn }) => fn.countAll().as('members');

/** For each division, and then for those with none, how many are at each step of `PROGRESS`. */
export const rosterTotals = async (db, facilityId, cycleId) => {
  // One statement, so that both counts are of the same moment. -1 marks the count of everyone.
  const counts = await db
    .selectFrom('cycleProgress')
    .select(['division', 'logged', countOf])
    .where('rosterFacilityId', '=', facilityId)
    .where('cycleId', '=', cycleId)
    .groupBy(['division', 'logged'])
    .unionAll(
      rosterOf(db, facilityId).select((builder) => [
        builder.lit(null).as('division'),
        builder.lit(-1).as('logged'),
        countOf(builder),
      ]),
    )
    .execute();

  const totals = [...DIVISIONS.map(({ id }) => id), null].map((division) => ({
    division,
    not_started: 0,
    partly_done: 0,
    done: 0,
  }));
  // Whoever has no row in "cycleProgress" has no division and has not started.
  const uncounted = totals.at(-1);
  for (const { division, logged, members } of counts) {
    totals.find((total) => total.division === division)[progressOf(logged)] += members;
    if (logged >= 0) uncounted.not_started -= members;
  }
  return totals;
};
