import { number, object, orNull } from '../http/schemas.js';
import { scoreFields } from './schemas.js';

// These two are for the member's banner. The earlier PR may be a score that is hidden now.
const { isUnseen, previousBest, ...staffFields } = scoreFields;

export const scoreForStaff = object({ ...staffFields, value: orNull(number) });

/** Every score in an answer to staff goes through here. A hidden one shows only as logged. */
export const asSeenByStaff = (score) => ({
  ...Object.fromEntries(Object.keys(staffFields).map((name) => [name, score[name]])),
  ...(score.hidden && { value: null, loadKg: null }),
});
