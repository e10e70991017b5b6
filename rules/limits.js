import { refusal } from './refusals.js';
import { withCommas } from './text.js';

// A limit is { label, min, max, unit, whole }, with both ends allowed. The form and the server
// check against the same one.

export const scoreLimit = (movement) => ({
  label: movement.name,
  min: 0,
  max: movement.unit === 'meters' ? 600 : 120,
  unit: movement.unit,
  whole: true,
});

/** A ring divides by the target, so it cannot be zero. */
export const targetLimit = (movement) => ({ ...scoreLimit(movement), min: 1 });

/** "0 to 600 meters" */
export const rangeOf = ({ min, max, unit }) => `${withCommas(min)} to ${withCommas(max)} ${unit}`;

export const checkNumber = (limit, value) => {
  if (!(value >= limit.min && value <= limit.max)) {
    return refusal('out_of_range', `${limit.label} must be from ${rangeOf(limit)}.`);
  }
  if (limit.whole && !Number.isInteger(value)) {
    return refusal('out_of_range', `${limit.label} must be a whole number, ${rangeOf(limit)}.`);
  }
  return null;
};

// The digits and spaces of other keyboards. Normalizing everything would read “3²” as 32.
const WIDE_FORMS = /[\s\uff00-\uffef]/g;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS = /^[1-9]\d{0,2}([., ]\d{3})+$/;

/** Reads what a person typed, giving `{ value }` or `{ problem }`. Blank is never zero. */
export const readNumber = (limit, typed, { optional = false } = {}) => {
  const text = typed.replace(WIDE_FORMS, (wide) => wide.normalize('NFKC')).trim();
  if (text === '') {
    return optional ? { value: null } : { problem: `Enter a number from ${rangeOf(limit)}.` };
  }
  // "8,500" can only mean thousands where fractions are not allowed.
  const plain = limit.whole && THOUSANDS.test(text) ? text.replace(/\D/g, '') : text;
  if (!DECIMAL.test(plain)) {
    return { problem: `“${text}” is not a plain number. Use digits only, ${rangeOf(limit)}.` };
  }
  const value = Number(plain.replace(',', '.')) || 0;
  const refused = checkNumber(limit, value);
  return refused ? { problem: refused.reason } : { value };
};

export const clampTo = ({ min, max }, value) => Math.min(max, Math.max(min, value));
