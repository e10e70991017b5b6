import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { refuse } from '../http/refuse.js';

/** A phone number as people type it, in E.164. One with no country code is read as +1. */
export const readPhone = (typed, callingCodes) => {
  const phone = parsePhoneNumberFromString(typed, 'US');
  // Canada has seven-digit service numbers, which pass as possible but take no texts.
  const lacksAreaCode = phone?.countryCallingCode === '1' && phone.nationalNumber.length < 10;
  if (!phone?.isPossible() || lacksAreaCode) {
    refuse('invalid_input', {
      field: 'phone',
      reason: 'Enter your mobile number with its area code, like (512) 555-0100.',
    });
  }
  if (!callingCodes.includes(phone.countryCallingCode)) {
    const allowed = callingCodes.map((code) => `+${code}`).join(', ');
    refuse('invalid_input', {
      field: 'phone',
      reason: `Codes can only be texted to numbers that start with ${allowed}. Use another number.`,
    });
  }
  return phone.number;
};
