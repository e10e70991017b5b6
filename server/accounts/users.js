import { randomUUID } from 'node:crypto';
import { cleanEmail, DEFAULT_WATER_GOAL_ML } from '#rules';
import { insertIfAbsent } from '../database/conflicts.js';
import { refuse } from '../http/refuse.js';
import { instant } from '../time.js';
import { clearCountersOf } from './counters.js';

const userWhere = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export const userById = (db, id) => userWhere(db, 'id', id);

export const userByEmail = (db, typed) => userWhere(db, 'email', cleanEmail(typed));

export const userByPhone = (db, phone) => userWhere(db, 'phone', phone);

export const refuseIfTaken = async (db, { email, phone }) => {
  if (await userByEmail(db, email)) refuse('email_in_use');
  if (await userByPhone(db, phone)) refuse('phone_in_use');
};

/** An unfinished sign-up reserves nothing, so another may have taken the email or phone since. */
export const createUser = async (db, { email, phone, passwordHash }, now) => {
  const id = randomUUID();
  const user = { id, email, phone, passwordHash, waterGoalMl: DEFAULT_WATER_GOAL_ML };
  if (!(await insertIfAbsent(db, 'users', { ...user, createdAt: instant(now) }))) {
    await refuseIfTaken(db, user);
  }
  return id;
};

export const updateUser = (db, id, fields) =>
  db.updateTable('users').set(fields).where('id', '=', id).execute();

/**
 * Reads the account and keeps other writers off it until the transaction ends. It is an update
 * because that waits for, and then sees, a change under way on both databases.
 */
export const holdUser = (trx, id) =>
  trx
    .updateTable('users')
    .set((user) => ({ signInVersion: user.ref('signInVersion') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

/** Rows that name the user's id go by cascade; these others know only the email or the phone. */
export const deleteUser = async (trx, user) => {
  await trx.deleteFrom('users').where('id', '=', user.id).execute();
  await trx
    .deleteFrom('codeChallenges')
    .where((row) => row.or([row('email', '=', user.email), row('phone', '=', user.phone)]))
    .execute();
  await clearCountersOf(trx, user);
};

/** A store reviewer's account stops working at its end, whether or not it has been swept away. */
export const hasEnded = ({ reviewEndsAt }, now) =>
  reviewEndsAt !== null && reviewEndsAt <= instant(now);
