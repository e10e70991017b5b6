import { boolean, movementId, number, object, orNull, string } from '../http/schemas.js';

export const scoreFields = {
  id: string,
  userId: string,
  cycleId: string,
  movementId,
  value: number,
  loadKg: orNull(number),
  recordedAt: string,
  hidden: boolean,
  editedAt: orNull(string),
};

export const score = object(scoreFields);

export const revision = object({ value: number, loadKg: orNull(number), savedAt: string });
