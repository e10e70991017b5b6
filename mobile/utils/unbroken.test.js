import { unbroken } from './unbroken';

test('dates and figures with units hold together, and other spaces can still break', () => {
  const shown = unbroken('38 reps at 45 kg in Q1 2027, until Mar 25, 2027 · 2 more');
  expect(shown.replaceAll('\u00a0', '_')).toBe(
    '38_reps at 45_kg in Q1_2027, until Mar_25,_2027 · 2 more',
  );
});
