import { cycleOfDay, withHabitDay } from '@fitness-benchmark-tracker/rules';
import { ME } from './me';
import { SESSION_HISTORY } from './challenge';
import { amendCache } from './cache';

/** Takes the session out of both cached lists, and puts `saved` in its place if there is one. */
const replaceSession = (cache, id, saved) => {
  const replacedIn = (sessions, belongsHere) => [
    ...sessions.filter((session) => session.id !== id),
    ...(saved && belongsHere ? [saved] : []),
  ];
  amendCache(cache, ME, ({ cycle, cycleSessions }) => ({
    cycleSessions: replacedIn(cycleSessions, saved && cycleOfDay(saved.date).id === cycle.id),
  }));
  amendCache(cache, SESSION_HISTORY, ({ pages }) => ({
    pages: pages.map((page, index) => ({
      ...page,
      sessions: replacedIn(page.sessions, index === 0),
    })),
  }));
};

const DELIVERIES = {
  habitDay: async (api, cache, { id: date, changes, waterGoalMl }) => {
    const { habitDay } = await api.put(`habit-days/${date}`, { changes, waterGoalMl });
    amendCache(cache, ME, ({ habitDays }) => ({ habitDays: withHabitDay(habitDays, habitDay) }));
  },

  session: async (api, cache, { session: { id, date, minutes, type } }) => {
    const { session, deleted } = await api.post('challenge-sessions', { id, date, minutes, type });
    replaceSession(cache, id, deleted ? null : session);
  },

  sessionDelete: async (api, cache, { id }) => {
    await api.delete(`challenge-sessions/${id}`).catch((error) => {
      // It was deleted before it was ever sent.
      if (error.code !== 'not_found') throw error;
    });
    replaceSession(cache, id, null);
  },
};

/** Sends one outbox item, and writes the server's answer into the cache. */
export const deliver = (api, cache, item) => DELIVERIES[item.kind](api, cache, item);
