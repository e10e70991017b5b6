import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bannerFor,
  beatsRecord,
  cycleOfDay,
  gapToGoal,
  gapToNextRecord,
  isBelowRecord,
  latestScore,
  meetsGoal,
  movementRing,
  personalRecord,
  readBanner,
  scoreBefore,
  scoreInCycle,
  suggestedGoal,
  suggestedLoadKg,
  visibleScores,
  withScore,
} from './index.js';

const [Q1, Q2, Q3] = ['2027-02-01', '2027-05-01', '2027-08-01'].map((day) => cycleOfDay(day).id);
const LIFT = 'deadlift';

const lift = (cycleId, value, fields) => ({
  id: cycleId,
  movementId: LIFT,
  cycleId,
  value,
  loadKg: null,
  hidden: false,
  ...fields,
});
const recordOf = (scores) => personalRecord(scores, LIFT)?.value ?? null;

for (const [before, value, recordAfter, banner] of [
  [[], 30, 30, true],
  [[], 0, 0, false],
  [[38], 38, 38, false],
  [[38], 39, 39, true],
  [[38, 42], 40, 40, false],
  [[38, 42], 43, 43, true],
]) {
  test(`after [${before}], saving ${value} in Q2 makes the PR ${recordAfter}, banner ${banner}`, () => {
    const scores = before.map((each, index) => lift([Q1, Q2][index], each));
    assert.equal(beatsRecord(value, recordOf(scores)), banner);
    assert.equal(recordOf(withScore(scores, lift(Q2, value))), recordAfter);
  });
}

test('editing or hiding the best score lowers the PR, down to none', () => {
  assert.equal(recordOf(withScore([lift(Q1, 38), lift(Q2, 83)], lift(Q2, 39))), 39);
  assert.equal(recordOf([lift(Q1, 38), lift(Q2, 50, { hidden: true })]), 38);
  assert.equal(recordOf([lift(Q1, 38, { hidden: true })]), null);
});

test('the PR ignores load and other movements, and the earlier cycle holds a tie', () => {
  const scores = [
    lift(Q2, 38, { loadKg: 90 }),
    lift(Q1, 38),
    lift(Q3, 250, { movementId: 'skierg' }),
  ];
  assert.equal(personalRecord(scores, LIFT).cycleId, Q1);
});

test('a banner ends once its score is edited, hidden or beaten', () => {
  const banner = { movementId: LIFT, scoreId: Q2, value: 39 };
  const scores = [lift(Q1, 38), lift(Q2, 39)];
  assert.deepEqual(readBanner(scores, banner), { score: scores[1], beaten: scores[0] });
  for (const change of [lift(Q2, 40), lift(Q2, 39, { hidden: true }), lift(Q1, 39)]) {
    assert.equal(readBanner(withScore(scores, change), banner), null);
  }
});

test('a margin follows later edits to the score that was beaten', () => {
  const [old, record] = [lift(Q1, 38), lift(Q2, 41)];
  const banner = bannerFor([old], { score: record, previousBest: 38 });
  const beaten = (earlier) => readBanner([earlier, record], banner).beaten?.value;
  assert.deepEqual([old, lift(Q1, 40), { ...old, hidden: true }].map(beaten), [38, 40, undefined]);
});

test('a replace is measured against the PR that it wrote over', () => {
  const before = [lift(Q1, 38), lift(Q2, 42, { loadKg: 45 })];
  const replaceWith = (value) => {
    const score = lift(Q2, value, { editedAt: '2027-06-20T00:00:00.000Z' });
    return readBanner(withScore(before, score), bannerFor(before, { score, previousBest: 42 }));
  };
  assert.deepEqual(replaceWith(43).beaten, { value: 42, loadKg: 45 });
  assert.equal(replaceWith(40), null);
});

test("the latest score is the newest cycle's, never the newest edit", () => {
  const scores = [lift(Q2, 30), lift(Q1, 38, { editedAt: '2027-09-01T00:00:00.000Z' })];
  assert.equal(latestScore(scores, LIFT).cycleId, Q2);
});

test('a hidden score fills its slot, and stays out of charts, rings and comparisons', () => {
  const scores = [lift(Q1, 30), lift(Q2, 50, { hidden: true })];
  assert.equal(scoreInCycle(scores, LIFT, Q2).value, 50);
  assert.deepEqual(visibleScores(scores, LIFT), [scores[0]]);
  assert.equal(scoreBefore(scores, LIFT, Q3), scores[0]);
  assert.deepEqual(movementRing(scores, LIFT, { targetValue: 40 }), {
    score: scores[0],
    percent: 75,
  });
});

test('gaps to a goal and to the next PR', () => {
  assert.equal(gapToGoal(45, lift(Q1, 38)), 7);
  assert.equal(gapToGoal(30, lift(Q1, 38)), 0);
  assert.equal(gapToGoal(45, null), 45);
  assert.equal(gapToNextRecord([lift(Q1, 38), lift(Q2, 36)], LIFT), 3);
  assert.equal(gapToNextRecord([lift(Q1, 38)], LIFT), 1);
  assert.equal(gapToNextRecord([], LIFT), null);
});

test('no PR lies past the limit, and no suggested goal does', () => {
  assert.equal(gapToNextRecord([lift(Q1, 119)], LIFT), 1);
  assert.equal(gapToNextRecord([lift(Q1, 120), lift(Q2, 90)], LIFT), null);
  assert.equal(suggestedGoal([lift(Q1, 119)], LIFT, null), 120);
});

test("a suggested goal is a step past the PR, else the division's target", () => {
  const target = { targetValue: 30 };
  assert.equal(suggestedGoal([lift(Q1, 38), lift(Q2, 20)], LIFT, target), 40);
  assert.equal(suggestedGoal([lift(Q1, 1)], LIFT, target), 2);
  assert.equal(suggestedGoal([lift(Q1, 38, { hidden: true })], LIFT, target), 30);
  assert.equal(suggestedGoal([], LIFT, null), null);
});

test('a goal is met by a visible score, and a goal of zero is a goal', () => {
  assert.equal(meetsGoal(lift(Q1, 40), 40), true);
  assert.equal(meetsGoal(lift(Q1, 0), 0), true);
  assert.equal(meetsGoal(lift(Q1, 39), 40), false);
  assert.equal(meetsGoal(lift(Q1, 40, { hidden: true }), 40), false);
  assert.equal(meetsGoal(lift(Q1, 40), null), false);
  assert.deepEqual(
    [37, 38, null].map((goal) => isBelowRecord(goal, lift(Q1, 38))),
    [true, false, false],
  );
});

test("the suggested load is the member's last, else the division's", () => {
  const target = { recommendedLoadKg: 45 };
  const scores = [lift(Q1, 30, { loadKg: 30 }), lift(Q2, 30, { loadKg: 40 }), lift(Q3, 30)];
  assert.equal(suggestedLoadKg(scores, LIFT, target), 40);
  assert.equal(suggestedLoadKg([], LIFT, target), 45);
  assert.equal(suggestedLoadKg([], LIFT, null), null);
});
