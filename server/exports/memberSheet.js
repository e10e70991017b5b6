import { cycleName, divisionName, movementById, standingOf } from '#rules';
import { facilityLabel } from '../operator/facilities.js';
import { csvText, loadCell } from './csv.js';

// One table, so that it is one file to share. Its first column filters it by kind of record.

const yesOrNo = (flag) => (flag ? 'yes' : 'no');

const DAY_COLUMNS = {
  Workout: (day) => yesOrNo(day.workout),
  Nutrition: (day) => yesOrNo(day.nutrition),
  Sleep: (day) => yesOrNo(day.sleep),
  Stretching: (day) => yesOrNo(day.stretching),
  'Water (ml)': (day) => day.waterMl,
  'Water goal (ml)': (day) => day.waterGoalMl,
  Steps: (day) => day.steps,
  'Slept (minutes)': (day) => day.sleepMinutes,
};

const accountRows = ({ user, facility, former }) =>
  Object.entries({
    Name: user.name,
    Email: user.email,
    Phone: user.phone,
    Facility: facility && facilityLabel(facility),
    'Membership number': user.membershipNumber,
    Membership: standingOf(user),
    ...(former && {
      'Former facility': facilityLabel(former),
      'Former membership number': former.membershipNumber,
    }),
    Role: user.role,
    'Signed up': user.createdAt,
    'Load unit': user.loadUnit,
    'Water goal (ml)': user.waterGoalMl,
    'Habit reminder': user.habitReminderTime,
    'Benchmark alerts': yesOrNo(user.benchmarkAlerts),
  }).map(([Item, Value]) => ({ Record: 'Account', Item, Value }));

const inQuarter = (Record, { cycleId }, cells) => ({
  Record,
  Quarter: cycleName(cycleId),
  ...cells,
});

const figureOf = ({ movementId }, Value) => {
  const { name, unit } = movementById(movementId);
  return { Item: name, Value, Unit: unit };
};

/** Everything that is stored about one member, but for what signs them in. */
export const memberSheet = (records, unit) => {
  const load = `Load (${unit})`;
  const scoreRow = (kind, score, cells) =>
    inQuarter(kind, score, {
      ...figureOf(score, score.value),
      Date: score.editedAt ?? score.recordedAt,
      [load]: loadCell(score.loadKg, unit),
      ...cells,
    });

  const rows = [
    ...accountRows(records),
    ...records.divisions.map((choice) =>
      inQuarter('Division', choice, { Date: choice.lockedAt, Item: divisionName(choice.division) }),
    ),
    ...records.scores.map((score) =>
      scoreRow('Score', score, { Hidden: yesOrNo(score.hidden), Source: score.enteredBy }),
    ),
    ...records.revisions.map((revision) => scoreRow('Earlier score', revision)),
    ...records.goals.map((goal) => inQuarter('Goal', goal, figureOf(goal, goal.targetValue))),
    ...records.lateEntries.map((entry) =>
      inQuarter('Late entry', entry, { Item: 'Open until', Value: entry.expiresAt }),
    ),
    ...records.habitDays.map((day) => ({
      Record: 'Habits',
      Date: day.date,
      // It is where the steps and sleep came from, and says nothing of the rest.
      Source: (day.steps ?? day.sleepMinutes) === null ? null : day.source,
      ...Object.fromEntries(Object.entries(DAY_COLUMNS).map(([name, read]) => [name, read(day)])),
    })),
    ...records.sessions.map(({ date, type, minutes }) => ({
      Record: 'Session',
      Date: date,
      Item: type,
      Value: minutes,
      Unit: 'minutes',
    })),
  ];
  const headings = ['Record', 'Quarter', 'Date', 'Item', 'Value', 'Unit', load, 'Hidden', 'Source'];
  return csvText([...headings, ...Object.keys(DAY_COLUMNS)], rows);
};
