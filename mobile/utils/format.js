import { loadText, scoreText, shortDate, shownLoadKg } from '@fitness-benchmark-tracker/rules';
import { localClock, localDay } from './localTime';

export const NO_VALUE = '–';

/** Joins facts with a middle dot, leaving out the missing ones. */
export const joinFacts = (...parts) => parts.filter(Boolean).join(' · ');

/** "45 kg", or null for a score with no load. */
export const loadOf = ({ loadKg }, loadUnit) =>
  loadKg === null ? null : loadText(loadUnit, loadKg);

/** "38 reps at 45 kg" */
export const resultText = (movement, score, loadUnit) =>
  [scoreText(movement, score.value), loadOf(score, loadUnit)].filter(Boolean).join(' at ');

/** "40 reps at 100 lb": a target, with its load as the rack has it. */
export const targetText = (movement, target, loadUnit) =>
  resultText(
    movement,
    { value: target.targetValue, loadKg: shownLoadKg(movement, target, loadUnit) },
    loadUnit,
  );

/** "7 h 15 min", "45 min" */
export const durationText = (minutes) =>
  [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    (minutes < 60 || minutes % 60 > 0) && `${minutes % 60} min`,
  ]
    .filter(Boolean)
    .join(' ');

/** "7:05 PM" */
export const clockText = (hours, minutes) =>
  `${hours % 12 || 12}:${String(minutes).padStart(2, '0')} ${hours < 12 ? 'AM' : 'PM'}`;

/** The time of day on this phone's clock. */
export const timeText = (instant) => {
  const { hours, minutes } = localClock(instant);
  return clockText(hours, minutes);
};

/** "Jan 6, 7:05 PM" on this phone's clock. */
export const momentText = (instant) => `${shortDate(localDay(instant))}, ${timeText(instant)}`;
