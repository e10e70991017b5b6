export const MOVEMENT_ICONS = {
  skierg: 'ski-cross-country',
  floor_press: 'dumbbell',
  deadlift: 'weight-lifter',
  goblet_squat: 'kettlebell',
};

export const HABIT_ICONS = {
  workout: 'dumbbell',
  hydration: 'water',
  nutrition: 'food-apple',
  sleep: 'sleep',
  stretching: 'yoga',
};
