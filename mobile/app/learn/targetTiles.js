import { loadText, scoreText, shownLoadKg } from '@fitness-benchmark-tracker/rules';

const SPLIT_METERS = 500;

// Both paces round to the quicker side, so that holding one always meets the target.
const paceOf = (movement, targetValue) => {
  if (movement.unit === 'reps') {
    return { value: scoreText(movement, Math.ceil(targetValue / 2)), detail: 'by 30 seconds' };
  }
  const seconds = Math.floor((60 * SPLIT_METERS) / targetValue);
  const split = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return { value: split, detail: `per ${SPLIT_METERS} m` };
};

/** The figures that a guide's words leave out, from the facility's target, in the member's unit. */
export const targetTiles = (movement, target, loadUnit) => {
  const loadKg = shownLoadKg(movement, target, loadUnit);
  return [
    {
      icon: 'flag-outline',
      label: 'Target',
      value: scoreText(movement, target.targetValue),
      detail: 'in one minute',
    },
    loadKg !== null && {
      icon: 'weight',
      label: 'Load',
      value: loadText(loadUnit, loadKg),
      detail: movement.loadNote,
    },
    { icon: 'timer-outline', label: 'Pace', ...paceOf(movement, target.targetValue) },
  ].filter(Boolean);
};
