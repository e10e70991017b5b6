import { fullDate } from '#rules';
import { addStaff, findAccount, removeStaff, setPhone, unlock } from '../../operator/accounts.js';
import { facilityLabel } from '../../operator/facilities.js';
import { addReviewer } from '../../operator/reviewer.js';
import { withDatabase } from '../database.js';
import { readSetting } from '../settings.js';

export const addStaffCommand = async (typedEmail, options) => {
  const { email, facility } = await withDatabase((db) =>
    addStaff(db, typedEmail, options.facility),
  );
  return `${email} is now staff at ${facilityLabel(facility)}.`;
};

export const removeStaffCommand = async (typedEmail) => {
  const { email, wasStaff } = await withDatabase((db) => removeStaff(db, typedEmail));
  return wasStaff ? `${email} is now an ordinary member.` : `${email} was not staff.`;
};

export const setPhoneCommand = async (typedEmail, typedPhone) => {
  const callingCodes = readSetting('TEXT_CALLING_CODES');
  const { email, phone } = await withDatabase((db) =>
    setPhone(db, typedEmail, typedPhone, callingCodes),
  );
  return `${email} now gets codes at ${phone}, and is signed out everywhere.`;
};

export const findAccountCommand = async (typedPhone) => {
  const callingCodes = readSetting('TEXT_CALLING_CODES');
  const { email, phone } = await withDatabase((db) => findAccount(db, typedPhone, callingCodes));
  return `${phone} belongs to ${email}.`;
};

export const unlockCommand = async (typedEmail) => {
  const { email } = await withDatabase((db) => unlock(db, typedEmail));
  return `${email} can sign in and ask for codes again.`;
};

export const addReviewerCommand = async () => {
  const { email, password, code, lastDay } = await withDatabase((db) =>
    addReviewer(db, Date.now()),
  );
  return [
    `Email:    ${email}`,
    `Password: ${password}`,
    `Code:     ${code}`,
    `Copy these now: they are not shown again. The account is deleted on ${fullDate(lastDay)}.`,
  ].join('\n');
};
