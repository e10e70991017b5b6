import { checkNumber, HABIT_LIMITS } from '#rules';
import { updateUser, userById } from '../accounts/users.js';
import { enforce, found } from '../http/refuse.js';
import { answers, object } from '../http/schemas.js';
import { settingsFields } from './schemas.js';

export const settingsRoutes = async (app) => {
  app.patch(
    '/settings',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Change the water goal or the reminders',
        body: { ...object({}, settingsFields), minProperties: 1 },
        response: answers({ settings: object(settingsFields) }),
      },
    },
    async ({ member, body }) => {
      if ('waterGoalMl' in body) enforce(checkNumber(HABIT_LIMITS.waterGoalMl, body.waterGoalMl));
      await updateUser(app.db, member.id, body);
      return { settings: found(await userById(app.db, member.id)) };
    },
  );
};
