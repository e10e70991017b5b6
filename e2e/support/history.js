import { randomUUID } from 'node:crypto';
import { shiftCycle } from '#rules';
import { COACH } from './gym.js';

/**
 * Gives an account past scores, each `{ movementId, value, loadKg }`. They are last quarter's
 * unless `quartersAgo` says otherwise.
 */
export const addPastScores = async (gym, email, scores) => {
  const { user, cycle } = await (await gym.as(email))('GET', '/me');
  const rows = scores.map(({ quartersAgo = 1, loadKg = null, ...score }) => {
    const { id: cycleId, benchmarkWeekStart } = shiftCycle(cycle.id, -quartersAgo);
    const recordedAt = `${benchmarkWeekStart}T18:00:00.000Z`;
    const row = { id: randomUUID(), userId: user.id, cycleId, recordedAt };
    return { ...row, ...score, loadKg, hidden: false, version: 1 };
  });
  await gym.db.insertInto('scores').values(rows).execute();
};

/** Enters scores for an account as its coach would. */
export const enterAsCoach = async (gym, email, scores) => {
  const { user } = await (await gym.as(email))('GET', '/me');
  const coach = await gym.as(COACH);
  for (const score of scores) {
    await coach('POST', `/staff/members/${user.id}/scores`, { requestId: randomUUID(), ...score });
  }
};
