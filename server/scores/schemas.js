import {
  boolean,
  movementId,
  number,
  object,
  oneOf,
  orNull,
  string,
  uuid,
} from '../http/schemas.js';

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
  enteredBy: oneOf(['member', 'coach', 'import']),
  isUnseen: boolean,
  // The PR just before this score was saved, so that a coach's entry can earn its banner later.
  previousBest: orNull(number),
};

export const score = object(scoreFields);

export const newScore = object(
  { requestId: uuid, movementId, value: number },
  { loadKg: orNull(number), replace: boolean, cycleId: uuid },
);

/** The 409 answer. With `score_exists` it holds the score that fills the slot. */
export const replaceQuestion = (existing) => object({ code: string, reason: string }, { existing });

export const revision = object({ value: number, loadKg: orNull(number), savedAt: string });
