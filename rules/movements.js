export const MOVEMENTS = [
  { id: 'skierg', name: 'Ski-erg', unit: 'meters', weighted: false },
  {
    id: 'floor_press',
    name: 'Floor press',
    unit: 'reps',
    weighted: true,
    equipment: 'dumbbell',
    loadNote: 'per dumbbell',
  },
  {
    id: 'deadlift',
    name: 'Deadlift',
    unit: 'reps',
    weighted: true,
    equipment: 'barbell',
    loadNote: 'including the bar',
  },
  {
    id: 'goblet_squat',
    name: 'Goblet squat',
    unit: 'reps',
    weighted: true,
    equipment: 'dumbbell',
    loadNote: 'one dumbbell',
  },
];

export const DIVISIONS = [
  { id: 'athlete', name: 'Athlete' },
  { id: 'pro', name: 'Pro Athlete' },
  { id: 'elite', name: 'Elite Athlete' },
];

export const movementById = (id) => MOVEMENTS.find((movement) => movement.id === id);

export const divisionName = (id) => DIVISIONS.find((division) => division.id === id).name;

/** Picks from a list of targets or guides. */
export const entryFor = (entries, movementId, division) =>
  entries.find((entry) => entry.movementId === movementId && entry.division === division) ?? null;

export const unitWord = (movement, value) => {
  if (movement.unit === 'meters') return 'm';
  return value === 1 ? 'rep' : 'reps';
};

/** "270 m", "38 reps" */
export const scoreText = (movement, value) => `${value} ${unitWord(movement, value)}`;
