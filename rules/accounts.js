import { refusal } from './refusals.js';

export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const EMAIL_LENGTH = 254;
export const CODE_LENGTH = 6;
export const MEMBERSHIP_NUMBER_LENGTH = 40;
export const GUIDE_LENGTH = 4000;
export const SCALING_NOTES_LENGTH = 500;

export const cleanEmail = (typed) => typed.trim().toLowerCase();

/** Text messages and keyboards put spaces or a dash in a code. */
export const cleanCode = (typed) => typed.replace(/[\s-]/g, '');

export const checkEmail = (typed) =>
  /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(cleanEmail(typed))
    ? null
    : refusal('invalid_input', 'Enter your email address, like name@example.com.');

export const checkNewPassword = (password) => {
  const { min, max } = PASSWORD_LENGTH;
  const { length } = [...password];
  if (length < min)
    return refusal('invalid_input', `Use a password of at least ${min} characters.`);
  if (length > max) return refusal('invalid_input', `Use a password of at most ${max} characters.`);
  return null;
};

export const checkCode = (typed) =>
  new RegExp(`^\\d{${CODE_LENGTH}}$`).test(cleanCode(typed))
    ? null
    : refusal('wrong_code', `Enter the ${CODE_LENGTH} digits from the text message.`);

export const checkFilled = (typed, what) =>
  typed.trim() === '' ? refusal('invalid_input', `Enter ${what}.`) : null;

export const isStaff = (user) => user.role === 'staff';

/** Staff count as verified. */
export const isVerified = (user) => isStaff(user) || user.membershipStatus === 'verified';
