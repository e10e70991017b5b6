import { entryFor, cycleOfDay } from '#rules';
import { COACH, NOW } from '../support/gym.js';
import { openStaffTool } from '../support/staffSteps.js';

const ENTRY = '/staff/program/deadlift/pro';
const WEEK = `/staff/benchmark-weeks/${cycleOfDay(NOW.slice(0, 10)).id}`;

const asCoach = async (gym, ...call) => (await gym.as(COACH))(...call);
const programOf = (gym) => asCoach(gym, 'GET', '/staff/program');
const entryOf = async (gym) => entryFor((await programOf(gym)).entries, 'deadlift', 'pro');
const weekOf = async (gym) => (await programOf(gym)).cycles[0];

const openEntry = async (phone) => {
  await openStaffTool(phone, 'Targets and guides');
  await phone.tap(/^Deadlift, Pro Athlete/);
};

const askToReset =
  (what) =>
  ({ phone }) =>
    phone.tap(`Use the network’s ${what}`);

export default [
  {
    write: 'changeEntry',
    email: COACH,
    request: /^PATCH \/staff\/program\/deadlift\/pro/,
    prepare: async ({ phone }) => {
      await openEntry(phone);
      await phone.type('Target', '44');
      await phone.type('Guide', 'Brace first.');
    },
    control: ['Save'],
    // A half would be a target without its guide.
    timesDone: async ({ gym }) => {
      const { next, guide } = await entryOf(gym);
      return ((next.targetValue === 44) + (guide.body === 'Brace first.')) / 2;
    },
    showsUndone: ({ phone }) => phone.seesNo('From Q2 2027: 44 reps'),
    showsDone: ({ phone }) => phone.sees('Saved for your facility, from Q2 2027.'),
  },
  {
    write: 'resetEntry',
    email: COACH,
    arrange: ({ gym }) => asCoach(gym, 'PATCH', ENTRY, { targetValue: 44 }),
    request: /^DELETE \/staff\/program\/deadlift\/pro\/target/,
    prepare: async ({ phone }) => {
      await openEntry(phone);
      await askToReset('target')({ phone });
    },
    control: ['Reset'],
    again: askToReset('target'),
    timesDone: async ({ gym }) => Number(!(await entryOf(gym)).next.isOwn),
    showsUndone: ({ phone }) => phone.sees('From Q2 2027: 44 reps'),
    showsDone: ({ phone }) => phone.sees('Back to the network’s target, from Q2 2027.'),
  },
  {
    write: 'moveWeek',
    email: COACH,
    request: /^PUT \/staff\/benchmark-weeks\//,
    prepare: async ({ phone }) => {
      await openStaffTool(phone, 'Benchmark week');
      await phone.tap('Jan 20, 2027');
    },
    control: ['Save week'],
    timesDone: async ({ gym }) => Number((await weekOf(gym)).benchmarkWeekStart === '2027-01-20'),
    showsUndone: ({ phone }) => phone.seesNo('week is now'),
    showsDone: ({ phone }) => phone.sees('The Q1 2027 week is now Jan 20'),
  },
  {
    write: 'resetWeek',
    email: COACH,
    arrange: ({ gym }) =>
      asCoach(gym, 'PUT', WEEK, {
        benchmarkWeekStart: '2027-01-20',
        benchmarkWeekEnd: '2027-01-26',
      }),
    request: /^DELETE \/staff\/benchmark-weeks\//,
    prepare: async ({ phone }) => {
      await openStaffTool(phone, 'Benchmark week');
      await askToReset('week')({ phone });
    },
    control: ['Reset'],
    again: askToReset('week'),
    timesDone: async ({ gym }) => Number(!(await weekOf(gym)).isOwn),
    showsUndone: ({ phone }) => phone.sees('Your facility’s'),
    showsDone: ({ phone }) => phone.sees('The Q1 2027 week is now Mar 19'),
  },
];
