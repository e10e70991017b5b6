import { boolean, division, movementId, number, object, orNull, string } from '../http/schemas.js';

export const cycle = object({
  id: string,
  year: number,
  quarter: number,
  startDate: string,
  endDate: string,
  benchmarkWeekStart: string,
  benchmarkWeekEnd: string,
});

export const target = object({
  movementId,
  division,
  targetValue: number,
  recommendedLoadKg: orNull(number),
  isLoadTyped: boolean,
  scalingNotes: string,
});

export const guide = object({ movementId, division, body: string, updatedAt: orNull(string) });

const figures = { targetValue: number, recommendedLoadKg: orNull(number), isLoadTyped: boolean };
const cycleFigures = object({ ...figures, isOwn: boolean, network: object(figures) });

/** `isOwn` marks what the facility has set in place of the network's. */
export const staffEntry = object({
  movementId,
  division,
  now: cycleFigures,
  next: cycleFigures,
  guide: object({ body: string, scalingNotes: string, isOwn: boolean }),
});

export const staffCycle = object({
  ...cycle.properties,
  isOwn: boolean,
  network: object({ benchmarkWeekStart: string, benchmarkWeekEnd: string }),
});
