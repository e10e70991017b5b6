import { clearCountersOf } from '../accounts/counters.js';
import { readPhone, readStoredPhone } from '../accounts/phone.js';
import { signOutEverywhere } from '../accounts/tokens.js';
import { holdUser, updateUser, userByEmail, userByPhone } from '../accounts/users.js';
import { atomically } from '../database/conflicts.js';
import { moveTo } from '../membership/requests.js';
import { findFacility } from './facilities.js';

const accountOf = async (db, email) => {
  const user = await userByEmail(db, email);
  if (user) return user;
  throw new Error(`No account uses ${email}. Check the spelling, or have them sign up in the app.`);
};

export const addStaff = async (db, email, facilityName) => {
  const { id } = await accountOf(db, email);
  const facility = await findFacility(db, facilityName);
  return atomically(db, async (trx) => {
    const user = await holdUser(trx, id);
    if (!user || user.reviewEndsAt) throw new Error(`${email} is not a member's own account.`);
    // Another facility's number could clash with a member's here.
    const membershipNumber = user.facilityId === facility.id ? user.membershipNumber : null;
    await moveTo(trx, user, { facilityId: facility.id, membershipNumber }, 'verified', Date.now());
    await updateUser(trx, id, { role: 'staff' });
    return { email: user.email, facility };
  });
};

export const removeStaff = async (db, email) => {
  const user = await accountOf(db, email);
  await updateUser(db, user.id, { role: 'member' });
  return { email: user.email, wasStaff: user.role === 'staff' };
};

export const findAccount = async (db, typedPhone, callingCodes) => {
  const phone = readStoredPhone(typedPhone, callingCodes);
  const user = await userByPhone(db, phone);
  if (!user) throw new Error(`No account uses ${phone}.`);
  return { email: user.email, phone };
};

export const unlock = async (db, email) => {
  const user = await accountOf(db, email);
  await atomically(db, (trx) => clearCountersOf(trx, user));
  return { email: user.email };
};

/** Whoever has the lost phone may hold a sign-in or a code, so all of those end with the change. */
export const setPhone = (db, email, typedPhone, callingCodes) =>
  atomically(db, async (trx) => {
    const user = await accountOf(trx, email);
    const phone = readPhone(typedPhone, callingCodes);
    const holder = await userByPhone(trx, phone);
    if (holder && holder.id !== user.id) {
      throw new Error(`${phone} belongs to ${holder.email}. Each account needs its own number.`);
    }
    await updateUser(trx, user.id, { phone });
    await signOutEverywhere(trx, user.id);
    return { email: user.email, phone };
  });
