import { answerIn } from './sentScores';

const deadlift = (cycleId, value, fields) => ({
  id: cycleId,
  movementId: 'deadlift',
  cycleId,
  value,
  loadKg: 45,
  hidden: false,
  editedAt: null,
  ...fields,
});

const LAST = deadlift('Q1', 38);
const EDITED = { editedAt: '2027-06-20T18:00:00.000Z' };
const sent = (value, before = null) => ({ request: deadlift('Q2', value), before });

test('a first score that landed gets the answer that was lost', () => {
  const score = deadlift('Q2', 39);
  expect(answerIn([LAST, score], sent(39))).toEqual({ score, previousBest: 38, newRecord: true });
});

test('a replace is measured against the score that it wrote over, unless that was hidden', () => {
  const scores = [LAST, deadlift('Q2', 40, EDITED)];
  const over = (fields) => answerIn(scores, sent(40, deadlift('Q2', 42, fields)));
  expect(over()).toMatchObject({ previousBest: 42, newRecord: false });
  expect(over({ hidden: true })).toMatchObject({ previousBest: 38, newRecord: true });
});

test('an empty slot, other figures, or the same ones as before are no sign of landing', () => {
  const score = deadlift('Q2', 39);
  expect(answerIn([LAST], sent(39))).toBeNull();
  expect(answerIn([LAST, deadlift('Q2', 39, { loadKg: 50 })], sent(39))).toBeNull();
  expect(answerIn([LAST, score], sent(39, score))).toBeNull();
});
