import { movementById } from '@fitness-benchmark-tracker/rules';
import { targetTiles } from './targetTiles';

const valuesOf = (movementId, target, unit) =>
  targetTiles(movementById(movementId), target, unit).map(({ value }) => value);

test('the ski-erg’s pace follows the target', () => {
  const paces = [220, 270, 320, 250].map(
    (targetValue) => valuesOf('skierg', { targetValue, recommendedLoadKg: null }, 'lb')[1],
  );
  expect(paces).toEqual(['2:16', '1:51', '1:33', '2:00']);
});

test('the network’s load comes from the rack, and a typed one stays as it is', () => {
  const target = { targetValue: 35, recommendedLoadKg: 45, isLoadTyped: false };
  expect(valuesOf('deadlift', target, 'kg')).toEqual(['35 reps', '45 kg', '18 reps']);
  expect(valuesOf('deadlift', target, 'lb')[1]).toBe('100 lb');
  const typed = { ...target, recommendedLoadKg: 46, isLoadTyped: true };
  expect(valuesOf('deadlift', typed, 'kg')[1]).toBe('46 kg');
});
