import { fullDate } from '@fitness-benchmark-tracker/rules';
import { durationText, joinFacts } from '../../utils/format';

/** "Jan 6, 2027 · 45 min" */
export const sessionFacts = ({ date, minutes }) => joinFacts(fullDate(date), durationText(minutes));

/** "Run · Jan 6, 2027 · 45 min" */
export const sessionText = (session) => joinFacts(session.type, sessionFacts(session));
