import { isStaff, isVerified } from '#rules';
import { atomically } from '../database/conflicts.js';
import { isPostgres } from '../database/dialect.js';
import { found, refuse } from '../http/refuse.js';

// A right is read inside the transaction that uses it, and cannot change until that commits.
// SQLite's transactions already run one at a time, and it has no row locks.

/** The select, with its rows kept as they are until the transaction ends. */
export const held = (trx, query) => (isPostgres(trx) ? query.forShare() : query);

/** As `held`, for rows that this transaction will itself change. */
export const heldToChange = (trx, query) => (isPostgres(trx) ? query.forNoKeyUpdate() : query);

export const selectUser = (db, id) => db.selectFrom('users').selectAll().where('id', '=', id);

/** Runs `work(trx)` while `coach` is still staff of the facility that the request found them at. */
export const asStaff = (db, coach, work) =>
  atomically(db, async (trx) => {
    const caller =
      (await held(trx, selectUser(trx, coach.id)).executeTakeFirst()) ?? refuse('signed_out');
    if (!isStaff(caller) || caller.facilityId !== coach.facilityId) refuse('not_staff');
    return work(trx);
  });

/** Runs `work(trx, member)` while `coach` is staff and `userId` is verified at their facility. */
export const asStaffOf = (db, coach, userId, work) =>
  asStaff(db, coach, async (trx) => {
    const ofFacility = selectUser(trx, userId.toLowerCase()).where(
      'facilityId',
      '=',
      coach.facilityId,
    );
    const member = found(await held(trx, ofFacility).executeTakeFirst());
    if (!isVerified(member)) refuse('not_verified', { reason: 'Approve this membership first.' });
    return work(trx, member);
  });
