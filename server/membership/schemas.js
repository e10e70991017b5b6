import { NAME_LENGTH } from '#rules';
import { boolean, object, oneOf, orNull, string, text } from '../http/schemas.js';

export const membershipStatus = oneOf(['none', 'pending', 'verified', 'rejected']);

// Room for stray spaces, so that the rule gets to name the limit.
export const typedName = text(NAME_LENGTH * 4);

export const facility = object({
  id: string,
  name: string,
  city: string,
  state: string,
  timeZone: string,
  active: boolean,
});

export const rightsFields = {
  role: oneOf(['member', 'staff']),
  facilityId: orNull(string),
  membershipStatus,
};

export const userFields = {
  id: string,
  name: orNull(string),
  email: string,
  phone: string,
  ...rightsFields,
  membershipNumber: orNull(string),
  wasRemoved: boolean,
  createdAt: string,
};
