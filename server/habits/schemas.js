import { HABIT_TOGGLES, STAMP_KEYS, WATER_ACTIONS } from '#rules';
import {
  boolean,
  dateTime,
  listOf,
  matching,
  number,
  object,
  oneOf,
  orNull,
  string,
} from '../http/schemas.js';

const source = oneOf(['manual', 'health']);
const toggles = (schema) => Object.fromEntries(HABIT_TOGGLES.map((field) => [field, schema]));
const change = (value, optional) => object({ value, editedAt: dateTime }, optional);

export const habitDayFields = {
  userId: string,
  date: string,
  ...toggles(boolean),
  waterMl: number,
  filledMl: number,
  waterGoalMl: number,
  steps: orNull(number),
  sleepMinutes: orNull(number),
  source,
  stamps: object({}, Object.fromEntries(STAMP_KEYS.map((key) => [key, string]))),
};

export const habitDay = object(habitDayFields);

export const habitChanges = object(
  {},
  {
    ...toggles(change(boolean)),
    waterMl: change(number),
    waterGoalMl: change(number),
    steps: change(orNull(number), { source }),
    sleepMinutes: change(orNull(number), { source }),
  },
);

const tapId = matching('^[\\w-]{1,36}$', 'up to 36 letters, digits or hyphens');

export const waterTaps = listOf(
  object({ id: tapId, action: oneOf(WATER_ACTIONS), editedAt: dateTime }, { ml: number }),
);
