import { addStaff, removeStaff, setPhone } from '../../operator/accounts.js';
import { facilityLabel } from '../../operator/facilities.js';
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
