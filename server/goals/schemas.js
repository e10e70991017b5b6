import { movementId, number, object, string } from '../http/schemas.js';

export const goalFields = {
  id: string,
  userId: string,
  cycleId: string,
  movementId,
  targetValue: number,
};

export const goal = object(goalFields);
