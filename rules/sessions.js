import { checkNumber } from './limits.js';
import { refusal } from './refusals.js';
import { withCommas } from './text.js';

export const SESSION_TYPES = ['Strength', 'Conditioning', 'Class', 'Run', 'Mobility', 'Other'];
export const SESSION_TYPE_LENGTH = 40;
export const SESSION_MINUTES = {
  label: 'A session',
  min: 1,
  max: 1440,
  unit: 'minutes',
  whole: true,
};

export const MOST_SESSIONS_A_DAY = 50;
export const MOST_SESSIONS = 20_000;

/** Whether a member who has this many sessions on the day, and in all, may log another. */
export const checkRoomForSession = ({ onTheDay, inAll }) => {
  const tooMany =
    (onTheDay >= MOST_SESSIONS_A_DAY && `A day holds up to ${MOST_SESSIONS_A_DAY} sessions.`) ||
    (inAll >= MOST_SESSIONS && `An account holds up to ${withCommas(MOST_SESSIONS)} sessions.`);
  return tooMany ? refusal('limit_reached', `${tooMany} Delete one to log another.`) : null;
};

export const checkNotFuture = (date, today) =>
  date > today
    ? refusal('out_of_range', 'That date is in the future. Pick today or earlier.')
    : null;

export const checkSession = ({ date, minutes }, today) =>
  checkNumber(SESSION_MINUTES, minutes) ?? checkNotFuture(date, today);

/** Sorts sessions in time order, and marks a place in their history. */
export const sessionPosition = ({ date, createdAt, id }) => `${date}_${createdAt}_${id}`;

export const newestSessionFirst = (a, b) => (sessionPosition(a) < sessionPosition(b) ? 1 : -1);
