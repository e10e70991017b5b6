import { number, object, string } from '../http/schemas.js';

export const sessionFields = {
  id: string,
  userId: string,
  date: string,
  minutes: number,
  type: string,
  createdAt: string,
};

export const session = object(sessionFields);
