import { userById } from '../accounts/users.js';
import { facilityById } from '../membership/queries.js';
import { alphabetical, rosterOf } from '../staff/people.js';

const ownRows = (db, table, userId) =>
  db.selectFrom(table).selectAll().where('userId', '=', userId);

export const recordsOfMember = async (db, { id, facilityId }) => {
  const byQuarter = (table) => ownRows(db, table, id).orderBy('cycleId');
  return {
    user: await userById(db, id),
    facility: await facilityById(db, facilityId),
    former: await ownRows(db, 'formerMemberships', id)
      .innerJoin('facilities', 'facilities.id', 'facilityId')
      .executeTakeFirst(),
    divisions: await byQuarter('divisionChoices').execute(),
    scores: await byQuarter('scores').orderBy('movementId').execute(),
    revisions: await db
      .selectFrom('scoreRevisions as was')
      .innerJoin('scores', 'scores.id', 'was.scoreId')
      .select(['cycleId', 'movementId', 'recordedAt', 'was.value', 'was.loadKg', 'was.editedAt'])
      .where('userId', '=', id)
      .orderBy('cycleId')
      .orderBy('movementId')
      .orderBy('was.version')
      .execute(),
    goals: await byQuarter('goals').orderBy('movementId').execute(),
    lateEntries: await byQuarter('lateEntries').execute(),
    habitDays: await ownRows(db, 'habitDays', id).orderBy('date').execute(),
    sessions: await ownRows(db, 'challengeSessions', id)
      .where('deleted', '=', false)
      .orderBy('date')
      .orderBy('createdAt')
      .execute(),
  };
};

/** A facility's verified members by name, with their divisions and scores in these cycles. */
export const recordsOfFacility = async (db, facilityId, cycleIds) => {
  const theirRows = (table) =>
    rosterOf(db, facilityId)
      .innerJoin(table, 'userId', 'users.id')
      .selectAll(table)
      .where('cycleId', 'in', cycleIds)
      .execute();
  return {
    members: await alphabetical(rosterOf(db, facilityId))
      .select(['id', 'name', 'email', 'membershipNumber'])
      .execute(),
    divisions: await theirRows('divisionChoices'),
    scores: await theirRows('scores'),
  };
};
