import { scoreText } from '@fitness-benchmark-tracker/rules';

const AIM_NAMES = {
  goal: 'your goal',
  newRecord: 'a new PR',
  record: 'your PR',
  target: 'the target',
};

/** "Pace for a new PR: 39 reps" */
export const paceText = (movement, { kind, value }) =>
  `Pace for ${AIM_NAMES[kind]}: ${scoreText(movement, value)}`;
