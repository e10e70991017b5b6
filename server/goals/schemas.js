import { movementId, number, object, string } from '../http/schemas.js';

export const goal = object({
  id: string,
  userId: string,
  cycleId: string,
  movementId,
  targetValue: number,
});
