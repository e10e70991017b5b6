import { randomUUID } from 'node:crypto';
import { MEMBER } from '../support/gym.js';

const TODAY = '2027-01-06';

const meOnServer = async (gym) => (await gym.as(MEMBER))('GET', '/me');
const todayOnServer = async (gym) =>
  (await meOnServer(gym)).habitDays.find(({ date }) => date === TODAY) ?? { waterMl: 0 };

const QUEUED_DAY = {
  kind: 'queued',
  email: MEMBER,
  request: /^PUT \/habit-days\//,
  prepare: ({ phone }) => phone.isOn('Dashboard'),
};

const openChallenge = ({ phone }) => phone.tap(/^Challenge/);

const tickRow = (habit, timesDone) => ({
  ...QUEUED_DAY,
  write: 'tickHabit',
  title: `tickHabit, ${habit}`,
  control: [habit, 'checkbox'],
  timesDone: async ({ gym }) => timesDone(await todayOnServer(gym)),
  showsUndone: ({ phone }) => phone.isTicked(habit, false),
  showsDone: ({ phone }) => phone.sees('1 of 5 done'),
});

const openGoals = ({ phone }) => phone.tap(/^Daily water goal: /);

export default [
  tickRow('Stretching', ({ stretching }) => (stretching ? 1 : 0)),
  tickRow('Hydration', ({ waterMl }) => waterMl / 2000),
  {
    ...QUEUED_DAY,
    write: 'tapWater',
    control: ['Add 250 ml'],
    perDoubleTap: 2,
    timesDone: async ({ gym }) => (await todayOnServer(gym)).waterMl / 250,
    showsUndone: ({ phone }) => phone.sees(/^0 ml$/),
    showsDone: ({ phone }) => phone.sees(/^250 ml$/),
  },
  {
    ...QUEUED_DAY,
    write: 'typeFigures',
    prepare: async ({ phone }) => {
      await phone.tap('Enter by hand');
      await phone.type('Steps', '9500');
    },
    control: ['Save'],
    timesDone: async ({ gym }) => ((await todayOnServer(gym)).steps === 9500 ? 1 : 0),
    showsUndone: ({ phone }) => phone.sees('Steps, –, Not connected', 'group'),
    showsDone: ({ phone }) => phone.sees('Steps, 9,500, Typed in', 'group'),
  },
  {
    write: 'setWaterGoal',
    email: MEMBER,
    request: /^PUT \/water-goal/,
    prepare: async (parts) => {
      await parts.phone.tab('Habits');
      await openGoals(parts);
    },
    again: openGoals,
    control: [/^1,500/, 'option'],
    timesDone: async ({ gym }) => ((await meOnServer(gym)).settings.waterGoalMl === 1500 ? 1 : 0),
    showsUndone: async ({ phone }) => {
      await phone.sees(/^Daily water goal: 2,000/, 'button');
      await phone.sees('Goal 2,000 ml');
    },
    showsDone: async ({ phone }) => {
      await phone.sees(/^Daily water goal: 1,500/, 'button');
      await phone.sees('Goal 1,500 ml');
    },
  },
  {
    write: 'logSession',
    kind: 'queued',
    email: MEMBER,
    request: /^POST \/challenge-sessions/,
    prepare: openChallenge,
    control: ['Log session'],
    timesDone: async ({ gym }) => (await meOnServer(gym)).cycleSessionCount,
    showsUndone: async ({ phone }) => {
      await phone.sees('Q1 2027 · 0 sessions');
      await phone.seesNo('Session logged');
    },
    showsDone: async ({ phone }) => {
      await phone.sees('Q1 2027 · 1 session');
      await phone.sees('Tick Workout', 'button');
    },
  },
  {
    write: 'deleteSession',
    kind: 'queued',
    email: MEMBER,
    request: /^DELETE \/challenge-sessions\//,
    arrange: async ({ gym }) => {
      const api = await gym.as(MEMBER);
      for (const type of ['Run', 'Class']) {
        await api('POST', '/challenge-sessions', {
          id: randomUUID(),
          date: TODAY,
          minutes: 30,
          type,
        });
      }
    },
    prepare: async (parts) => {
      await openChallenge(parts);
      await parts.phone.tap(/^Delete Run/);
    },
    control: ['Delete'],
    timesDone: async ({ gym }) => 2 - (await meOnServer(gym)).cycleSessionCount,
    showsUndone: ({ phone }) => phone.sees('Q1 2027 · 2 sessions'),
    showsDone: ({ phone }) => phone.sees('Q1 2027 · 1 session'),
  },
];
