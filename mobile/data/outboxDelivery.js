import { withHabitDay } from '@fitness-benchmark-tracker/rules';
import { amendCache } from './cache';
import { SESSION_HISTORY, sessionsOfCycle, unlistedSessionCount } from './challenge';
import { amendMe, ME } from './me';

/** Takes the session out of both cached lists, and puts `saved` in its place if there is one. */
const replaceSession = (cache, id, saved) => {
  const without = (sessions) => sessions.filter((session) => session.id !== id);
  const replacedIn = (sessions) => (saved ? [...without(sessions), saved] : without(sessions));

  amendMe(cache, (me) => {
    // Whatever its date: the cached cycle may have ended while the phone was offline.
    const cycleSessions = replacedIn(me.cycleSessions);
    const listed = sessionsOfCycle(cycleSessions, me.cycle.id).length;
    return { cycleSessions, cycleSessionCount: listed + unlistedSessionCount(me) };
  });
  amendCache(cache, SESSION_HISTORY, ({ pages }) => ({
    pages: pages.map((page, index) => ({
      ...page,
      sessions: (index === 0 ? replacedIn : without)(page.sessions),
    })),
  }));
  // Only the server knows whether it was among those that are counted but not listed.
  if (unlistedSessionCount(cache.getQueryData(ME)) > 0) cache.invalidateQueries({ queryKey: ME });
};

const DELIVERIES = {
  habitDay: async (api, cache, { id: date, changes, waterTaps, waterGoalMl }) => {
    const { habitDay } = await api.put(`habit-days/${date}`, { changes, waterTaps, waterGoalMl });
    amendMe(cache, ({ habitDays }) => ({ habitDays: withHabitDay(habitDays, habitDay) }));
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
