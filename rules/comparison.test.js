import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  bestAtEachLoad,
  compareScores,
  cycleOfDay,
  isLighterThanTarget,
  isSameLoad,
  judgeScore,
  LOAD_UNITS,
  loadIn,
  loadInKg,
  MOVEMENTS,
  personalRecord,
  shiftCycle,
  shownLoadKg,
  standingToRecord,
  trendOf,
} from './index.js';

const FIRST = cycleOfDay('2026-02-01').id;
const LIFT = 'deadlift';
const TARGET = { movementId: LIFT, targetValue: 40, recommendedLoadKg: 45 };

const lb = (pounds) => loadInKg('lb', pounds);
const at = (value, loadKg = null) => ({ value, loadKg });

/** One score a quarter; a null is a quarter that was missed. */
const history = (...results) =>
  results.flatMap((result, index) => {
    const cycleId = shiftCycle(FIRST, index).id;
    return result ? { id: cycleId, cycleId, movementId: LIFT, hidden: false, ...result } : [];
  });

const holds = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 500 });

const anyLoad = fc.oneof(
  fc.integer({ min: 0, max: 2500 }).map((tenths) => tenths / 10),
  fc.constantFrom(44, 45, lb(100), 46, 47.5),
);
const anyReps = fc.integer({ min: 0, max: 120 });
const anyScore = fc.record({ value: anyReps, loadKg: fc.option(anyLoad) });
const anyHistory = fc
  .array(fc.tuple(anyScore, fc.boolean()), { maxLength: 12 })
  .map((list) => history(...list.map(([score, hidden]) => ({ ...score, hidden }))));

test('fewer reps at a heavier load are no loss', () => {
  const scores = history(at(36, 45), at(33, 60));
  const judged = judgeScore(scores, scores[1], { target: TARGET });
  assert.deepEqual(judged.comparison, {
    verdict: 'gain',
    change: -3,
    load: 'heavier',
    loadChangeKg: 15,
    movedPercent: 22,
  });
  assert.deepEqual([judged.isHeaviestYet, judged.setRecord], [true, false]);
  assert.equal(standingToRecord(scores, { score: scores[1], previousBest: 36 }), null);
  assert.equal(compareScores(at(10, 60), at(36, 45)).verdict, 'mixed');
});

test('a tie at a heavier load matches the PR, and is a gain', () => {
  const scores = history(at(38, 45), at(38, lb(135)));
  const { standing, comparison } = standingToRecord(scores, { score: scores[1], previousBest: 38 });
  assert.deepEqual([standing, comparison.load, comparison.verdict], ['matched', 'heavier', 'gain']);
  const late = standingToRecord(scores, { score: scores[0], previousBest: 38 });
  assert.deepEqual([late.standing, late.comparison.load], ['matched', 'lighter']);
});

test('more reps at a far lighter load set the PR, but are no gain', () => {
  const scores = history(at(27, 15), at(60, lb(5)));
  const judged = judgeScore(scores, scores[1], { target: TARGET });
  assert.deepEqual(
    [judged.setRecord, judged.isRecord, judged.isLighterThanTarget, judged.comparison.verdict],
    [true, true, true, 'mixed'],
  );
});

test('loads within 2% are one load', () => {
  assert.equal(compareScores(at(36, lb(100)), at(38, 45)).verdict, 'loss');
  assert.deepEqual(
    [98, 97.9].map((kg) => isSameLoad(100, kg)),
    [true, false],
  );
});

test('no rep done lifts nothing, and no load moves nothing', () => {
  const scores = history(at(36, 45), at(0, 200));
  const { comparison, isHeaviestYet } = judgeScore(scores, scores[1]);
  assert.deepEqual([comparison.verdict, isHeaviestYet], ['loss', false]);
  assert.equal(compareScores(at(20, 10), at(30, 0)).movedPercent, null);
});

test('with a load missing on either side, reps alone decide', () => {
  holds(anyScore, anyReps, (score, reps) => {
    const verdictOf = (change) => ['loss', 'tie', 'gain'][Math.sign(change) + 1];
    assert.equal(compareScores(score, at(reps)).verdict, verdictOf(score.value - reps));
    assert.equal(compareScores(at(reps), score).verdict, verdictOf(reps - score.value));
  });
});

test('heavier is never a loss, lighter never a gain, and no two scores each beat the other', () => {
  const OPPOSITE = { heavier: 'lighter', lighter: 'heavier', same: 'same', unknown: 'unknown' };
  holds(anyScore, anyScore, fc.option(fc.constant(TARGET)), (a, b, target) => {
    const [forth, back] = [compareScores(a, b, target), compareScores(b, a, target)];
    assert.equal(back.load, OPPOSITE[forth.load]);
    assert.notEqual(`${forth.load} ${forth.verdict}`, 'heavier loss');
    assert.notEqual(`${forth.load} ${forth.verdict}`, 'lighter gain');
    if (forth.verdict === 'loss') assert.equal(back.verdict, 'gain');
    if (forth.verdict === 'gain') assert.match(back.verdict, /loss|mixed/);
    assert.equal(compareScores(a, a, target).verdict, 'tie');
  });
});

test('one more rep never makes the verdict worse', () => {
  const RANK = { loss: 0, mixed: 1, tie: 1, gain: 2 };
  holds(anyScore, anyScore, (score, earlier) => {
    const rankAt = (value) => RANK[compareScores({ ...score, value }, earlier).verdict];
    assert.ok(rankAt(score.value + 1) >= rankAt(score.value));
  });
});

test('the recommended load as it was shown, in either unit, is never lighter', () => {
  const lifts = fc.constantFrom(...MOVEMENTS.filter(({ weighted }) => weighted));
  holds(lifts, anyLoad, fc.boolean(), (movement, recommendedLoadKg, isLoadTyped) => {
    const target = { movementId: movement.id, recommendedLoadKg, isLoadTyped };
    const typedBack = LOAD_UNITS.map((unit) =>
      at(30, loadInKg(unit, loadIn(unit, shownLoadKg(movement, target, unit)))),
    );
    for (const score of typedBack) assert.equal(isLighterThanTarget(score, target), false);
    assert.equal(compareScores(...typedBack, target).verdict, 'tie');
  });
  assert.equal(isLighterThanTarget(at(30, lb(95)), TARGET), true);
  assert.equal(isLighterThanTarget(at(30), TARGET), false);
});

test('a hidden score earns no mark, and takes none from another', () => {
  holds(anyHistory, (scores) => {
    const visible = scores.filter(({ hidden }) => !hidden);
    for (const score of scores) {
      const judged = judgeScore(scores, score, { target: TARGET, goal: 0 });
      if (score.hidden) assert.ok(Object.values(judged).every((mark) => !mark));
      else assert.deepEqual(judged, judgeScore(visible, score, { target: TARGET, goal: 0 }));
    }
  });
});

test('the last quarter that set a PR holds it today', () => {
  holds(anyHistory, (scores) => {
    const record = personalRecord(scores, LIFT);
    const last = scores.findLast((score) => judgeScore(scores, score).setRecord);
    assert.equal(last, record?.value > 0 ? record : undefined);
  });
});

test('the best at each load is listed heaviest first, and the earlier quarter holds a tie', () => {
  const scores = history(at(30, 40), at(38, 45), at(38, lb(100)), at(33, 60), at(50), at(31, 40));
  assert.deepEqual(bestAtEachLoad(scores, LIFT), [scores[3], scores[1], scores[5]]);
  holds(anyHistory, (some) => {
    const loads = bestAtEachLoad(some, LIFT).map(({ loadKg }) => loadKg);
    assert.deepEqual(
      loads,
      [...new Set(loads)].sort((a, b) => b - a),
    );
  });
});

test('the trend looks back a year, or to the last test if that was longer ago', () => {
  const sinceOf = (...results) => trendOf(history(...results), LIFT)?.since.value;
  assert.equal(sinceOf(...[20, 21, 22, 23, 24, 25].map((reps) => at(reps))), 21);
  assert.equal(sinceOf(at(19), at(20), null, null, null, null, at(25)), 20);
  assert.equal(sinceOf(at(20)), undefined);
  assert.equal(sinceOf(), undefined);
});
