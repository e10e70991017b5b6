export const MOVEMENT_ICONS = {
  skierg: 'ski-erg',
  floor_press: 'floor-press',
  deadlift: 'barbell-deadlift',
  goblet_squat: 'goblet-squat',
};

export const HABIT_ICONS = {
  workout: 'dumbbell',
  hydration: 'water',
  nutrition: 'food-apple',
  sleep: 'sleep',
  stretching: 'yoga',
};
