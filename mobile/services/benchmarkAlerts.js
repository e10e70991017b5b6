import { weekdayDate } from '@fitness-benchmark-tracker/rules';

import { localMoment } from '../utils/localTime';

const ALERT_HOUR = 8;

const alertOn = (day, title, body) => ({ day, date: localMoment(day, ALERT_HOUR), title, body });

const alertsFor = ({ benchmarkWeekStart: first, benchmarkWeekEnd: last }) =>
  first === last
    ? [alertOn(first, 'Benchmark day', 'Today is the only day to log your four scores.')]
    : [
        alertOn(first, 'Benchmark week is open', `Log your four scores by ${weekdayDate(last)}.`),
        alertOn(last, 'Last day of benchmark week', 'Log any scores that you have left today.'),
      ];

export const upcomingAlerts = (weeks, now) =>
  weeks.flatMap(alertsFor).filter(({ date }) => date > now);
