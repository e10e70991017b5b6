import { checkNumber, HABIT_LIMITS } from '#rules';
import { updateUser, userById } from '../accounts/users.js';
import { enforce, found } from '../http/refuse.js';
import { answers, object } from '../http/schemas.js';
import { loadUnit, settingsFields } from './schemas.js';

// In the write itself, so that a second phone's region never undoes a choice.
const columnsFor = ({ startingLoadUnit, ...changes }) => ({
  ...(startingLoadUnit && {
    loadUnit: (user) => user.fn.coalesce('loadUnit', user.val(startingLoadUnit)),
  }),
  ...changes,
});

export const settingsRoutes = async (app) => {
  app.patch(
    '/settings',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Change settings; startingLoadUnit sets loadUnit only where there is none yet',
        body: {
          ...object({}, { ...settingsFields, startingLoadUnit: loadUnit }),
          minProperties: 1,
        },
        response: answers({ settings: object(settingsFields) }),
      },
    },
    async ({ member, body }) => {
      if ('waterGoalMl' in body) enforce(checkNumber(HABIT_LIMITS.waterGoalMl, body.waterGoalMl));
      await updateUser(app.db, member.id, columnsFor(body));
      return { settings: found(await userById(app.db, member.id)) };
    },
  );
};
