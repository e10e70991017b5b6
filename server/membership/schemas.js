import { boolean, object, oneOf, orNull, string } from '../http/schemas.js';

export const membershipStatus = oneOf(['none', 'pending', 'verified', 'rejected']);

export const facility = object({
  id: string,
  name: string,
  city: string,
  state: string,
  timeZone: string,
  active: boolean,
});

export const userFields = {
  id: string,
  email: string,
  phone: string,
  role: oneOf(['member', 'staff']),
  facilityId: orNull(string),
  membershipNumber: orNull(string),
  membershipStatus,
  createdAt: string,
};
