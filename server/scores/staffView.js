import { number, object, orNull } from '../http/schemas.js';
import { scoreFields } from './schemas.js';

// Whether the member has opened the app since is not the staff's to know.
const { isUnseen, ...staffFields } = scoreFields;

export const scoreForStaff = object({ ...staffFields, value: orNull(number) });

/** Every score in an answer to staff goes through here. A hidden one shows only as logged. */
export const asSeenByStaff = (score) => ({
  ...Object.fromEntries(Object.keys(staffFields).map((name) => [name, score[name]])),
  ...(score.hidden && { value: null, loadKg: null }),
});
