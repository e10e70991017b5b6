import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cycleName, loadInKg } from '#rules';
import { Q1 } from '../testing/gym.js';
import { readScoreSheet } from './scoreSheet.js';
import { refuseIfFaulty } from './sheet.js';

const HEADER = 'Membership #,Quarter,Deadlift,Deadlift load (kg),Ski-erg';

const rowsOf = (text) => {
  const { rows, faults } = readScoreSheet(text, Q1);
  refuseIfFaulty(faults);
  return rows;
};

test('reads each way of writing a quarter', () => {
  for (const quarter of [
    'Q3 2025',
    '2025-Q3',
    '2025q3',
    'q3-2025',
    "Q3 '25",
    '3Q25',
    'Quarter 3 2025',
  ]) {
    assert.equal(cycleName(rowsOf(`${HEADER}\n7,${quarter},30`)[0].cycleId), 'Q3 2025', quarter);
  }
});

test('reads a gym’s own sheet, with a title, semicolons, units and gaps', () => {
  const text = [
    'Benchmark results;;',
    '',
    'E-mail;Cycle;DB floor press (reps);Floor press weight lbs;SkiErg meters;Goblet;Goblet kg;Notes',
    'Ada@Example.com;Q3 2025;30 reps;22,5;270 m;0;20 lb;Strong',
    ';;;',
    'ben@example.com;Q3 2025;DNS;-;n/a;25.0;',
  ].join('\r\n');
  const figures = rowsOf(text).map(({ email, scores }) => [email, ...scores.map(Object.values)]);
  assert.deepEqual(figures, [
    [
      'ada@example.com',
      ['skierg', 270, null],
      ['floor_press', 30, loadInKg('lb', 22.5)],
      ['goblet_squat', 0, loadInKg('lb', 20)],
    ],
    ['ben@example.com', ['goblet_squat', 25, null]],
  ]);
});

for (const [fault, text, expected] of [
  [
    'a load with no unit',
    'Email,Quarter,Deadlift,Deadlift load',
    /Line 1: “Deadlift load” names no unit/,
  ],
  [
    'a load with two units',
    'Email,Quarter,Deadlift,Deadlift load (kg/lb)',
    /Line 1: .* names no unit/,
  ],
  [
    'a load with no movement',
    'Email,Quarter,Deadlift,Load (kg)',
    /Line 1: “Load \(kg\)” must name its movement/,
  ],
  ['no quarter column', 'Email,Deadlift\na@b.co,30', /Line 1 has no quarter column/],
  ['a date for a quarter', `${HEADER}\n7,9/30/2025,30`, /Line 2: quarter is “9\/30\/2025”/],
  ['a quarter to come', `${HEADER}\n7,Q2 2027,30`, /Line 2: Q2 2027 has not started/],
  ['nobody', `${HEADER}\n,Q3 2025,30`, /Line 2: has neither an email nor/],
  ['half a rep', `${HEADER}\n7,Q3 2025,30.5`, /Line 2: Deadlift is “30.5”/],
  [
    'too heavy a load',
    `${HEADER}\n7,Q3 2025,30,251`,
    /Line 2: Deadlift load is “251”.*0 to 250 kg/,
  ],
  ['a load alone', `${HEADER}\n7,Q3 2025,,45`, /Line 2: Deadlift has a load but no score/],
  [
    'a comma that shifts cells',
    `${HEADER}\n7,Q3 2025,30,22,5,\n8,Q3 2025,30,,`,
    /Line 2: more cells/,
  ],
]) {
  test(`refuses ${fault}`, () => assert.throws(() => rowsOf(text), expected));
}

test('a membership number keeps its zeros, and gains none from a spreadsheet', () => {
  const numbers = rowsOf(`${HEADER}\n0070,Q3 2025,30\n1047.0,Q3 2025,30`).map(
    ({ number }) => number,
  );
  assert.deepEqual(numbers, ['0070', '1047']);
});
