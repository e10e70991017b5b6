import { matching, object, string, text } from '../http/schemas.js';

export const lateEntry = object({ userId: string, cycleId: string, expiresAt: string });

export const pagingFields = {
  q: text(100),
  after: text(300),
  limit: matching('^[1-9]\\d{0,4}$', 'a whole number from 1 to 99999'),
};
