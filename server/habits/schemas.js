import { HABIT_TOGGLES } from '#rules';
import { boolean, dateTime, number, object, oneOf, orNull, string } from '../http/schemas.js';

const source = oneOf(['manual', 'health']);
const toggles = (schema) => Object.fromEntries(HABIT_TOGGLES.map((field) => [field, schema]));
const change = (value, optional) => object({ value, editedAt: dateTime }, optional);

export const habitDay = object({
  userId: string,
  date: string,
  ...toggles(boolean),
  waterMl: number,
  waterGoalMl: number,
  steps: orNull(number),
  sleepMinutes: orNull(number),
  source,
  stamps: { type: 'object', additionalProperties: string },
});

export const habitChanges = {
  ...object(
    {},
    {
      ...toggles(change(boolean)),
      waterMl: change(number),
      waterGoalMl: change(number),
      steps: change(orNull(number), { source }),
      sleepMinutes: change(orNull(number), { source }),
    },
  ),
  minProperties: 1,
};
