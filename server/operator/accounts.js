import { readPhone } from '../accounts/phone.js';
import { signOutEverywhere } from '../accounts/tokens.js';
import { updateUser, userByEmail, userByPhone } from '../accounts/users.js';
import { atomically } from '../database/conflicts.js';
import { findFacility } from './facilities.js';

const accountOf = async (db, email) => {
  const user = await userByEmail(db, email);
  if (user) return user;
  throw new Error(`No account uses ${email}. Check the spelling, or have them sign up in the app.`);
};

export const addStaff = async (db, email, facilityName) => {
  const user = await accountOf(db, email);
  const facility = await findFacility(db, facilityName);
  await updateUser(db, user.id, {
    role: 'staff',
    facilityId: facility.id,
    membershipStatus: 'verified',
    // Another facility's number could clash with a member's here.
    ...(user.facilityId !== facility.id && { membershipNumber: null }),
  });
  return { email: user.email, facility };
};

export const removeStaff = async (db, email) => {
  const user = await accountOf(db, email);
  await updateUser(db, user.id, { role: 'member' });
  return { email: user.email, wasStaff: user.role === 'staff' };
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
