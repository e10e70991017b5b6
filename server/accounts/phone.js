import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import { refuse } from '../http/refuse.js';

// `places` are the entries of TEXT_CALLING_CODES: calling codes like "44", or countries like "PR".

const TAKES_TEXTS = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** +1 also reaches some twenty islands, where a text costs far more. Those must be named. */
export const countriesOf = (place) =>
  place === '1'
    ? ['US', 'CA']
    : getCountries().filter((each) => [each, getCountryCallingCode(each)].includes(place));

const callingCodeOf = (place) => getCountryCallingCode(countriesOf(place)[0]);

const refusePhone = (reason) => refuse('invalid_input', { field: 'phone', reason });

const refuseAsMistyped = () =>
  refusePhone(
    'Enter your mobile number with its area code, like (512) 555-0100. ' +
      'Start one from abroad with + and its country code.',
  );

/** A number typed with no country code is +1, or the first of `places` where +1 is not texted. */
const parse = (typed, places) => {
  const codes = places.map(callingCodeOf);
  const defaultCallingCode = codes.includes('1') ? '1' : codes[0];
  const home = defaultCallingCode === '1' ? { defaultCountry: 'US' } : { defaultCallingCode };
  return parsePhoneNumberFromString(typed, home) ?? refuseAsMistyped();
};

/** In E.164, for finding an account. A stored number need not pass today's checks. */
export const readStoredPhone = (typed, places) => parse(typed, places).number;

/** A new number as people type it, in E.164: a mobile one, in a country that may be texted. */
export const readPhone = (typed, places) => {
  const phone = parse(typed, places);
  const codes = [...new Set(places.map(callingCodeOf))];
  if (!codes.includes(phone.countryCallingCode)) {
    const allowed = codes.map((code) => `+${code}`).join(', ');
    refusePhone(
      `Codes can only be texted to numbers that start with ${allowed}. Use another number.`,
    );
  }
  // Canada has seven-digit service numbers, which are far more often a missing area code.
  if (!phone.isValid() || phone.getType() === 'UAN') refuseAsMistyped();
  if (!places.flatMap(countriesOf).includes(phone.country)) {
    const country = new Intl.DisplayNames('en', { type: 'region' }).of(phone.country);
    refusePhone(`Codes cannot be texted to ${country}. Use another number.`);
  }
  if (!TAKES_TEXTS.includes(phone.getType())) {
    refusePhone('That is not a mobile number, so it cannot get a text. Use a mobile number.');
  }
  return phone.number;
};

/** "(512) 555-0100", or "+44 7400 123456" */
export const phoneInFull = (number) => {
  const phone = parsePhoneNumberFromString(number);
  return phone.countryCallingCode === '1' ? phone.formatNational() : phone.formatInternational();
};

/** Enough for the owner to know their number, and too little for anyone else to learn it. */
export const phoneEnding = (number, digits) => `the number that ends in ${number.slice(-digits)}`;
