import { divisionName, MOVEMENTS } from '@fitness-benchmark-tracker/rules';

export const STEPS = [
  { value: 'not_started', label: 'Not started' },
  { value: 'partly_done', label: 'Partly done' },
  { value: 'done', label: 'Done' },
];

export const divisionText = (division) => (division ? divisionName(division) : 'No division');

/** "Done", "Not started", or what is left: "Needs deadlift, goblet squat". */
export const progressText = (scores) => {
  const left = MOVEMENTS.filter(({ id }) => !scores.some(({ movementId }) => movementId === id));
  if (left.length === 0) return 'Done';
  if (left.length === MOVEMENTS.length) return 'Not started';
  return `Needs ${left.map(({ name }) => name.toLowerCase()).join(', ')}`;
};
