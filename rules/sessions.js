import { checkNumber } from './limits.js';
import { refusal } from './refusals.js';

export const SESSION_TYPES = ['Strength', 'Conditioning', 'Class', 'Run', 'Mobility', 'Other'];
export const SESSION_TYPE_LENGTH = 40;
export const SESSION_MINUTES = {
  label: 'A session',
  min: 1,
  max: 1440,
  unit: 'minutes',
  whole: true,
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
