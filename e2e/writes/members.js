import { COACH, MEMBER, NEWCOMER, PENDING } from '../support/gym.js';
import { openStaffTool } from '../support/staffSteps.js';

const userOf = (gym, email) =>
  gym.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

const onceIf =
  (email, holds) =>
  async ({ gym }) =>
    Number(holds(await userOf(gym, email)));

const grantCount = async (gym) =>
  (await gym.db.selectFrom('lateEntries').selectAll().execute()).length;

const sees =
  (...what) =>
  ({ phone }) =>
    phone.sees(...what);

const openLateEntry = async ({ phone }) => {
  await openStaffTool(phone, 'Roster');
  await phone.tap(/^Late entry/);
};

const openGrantAll = ({ phone }) => phone.tap('Grant to all who missed');

// Maya Torres, Noah Kim and the coach.
const MISSED = 3;

export default [
  {
    write: 'decideMembers',
    email: COACH,
    // A second request, which a double tap must leave waiting.
    arrange: ({ gym }) =>
      gym.db
        .updateTable('users')
        .set({ membershipStatus: 'pending' })
        .where('email', '=', NEWCOMER)
        .execute(),
    request: /^POST \/staff\/decisions/,
    prepare: async ({ phone }) => {
      await openStaffTool(phone, 'Members');
      await phone.tap(/^Priya Shah/, 'checkbox');
    },
    control: ['Approve 1'],
    timesDone: async ({ gym }) => {
      const users = [await userOf(gym, PENDING), await userOf(gym, NEWCOMER)];
      return users.filter(({ membershipStatus }) => membershipStatus !== 'pending').length;
    },
    showsUndone: ({ phone }) => phone.isTicked(/^Priya Shah/),
    showsDone: async ({ phone }) => {
      await phone.sees('Approved Priya Shah');
      await phone.seesNo(/^Priya Shah/, 'checkbox');
    },
  },
  {
    write: 'grantLateEntry',
    email: COACH,
    request: /^POST \/staff\/late-entries$/,
    prepare: openLateEntry,
    control: ['Grant late entry to Maya Torres'],
    timesDone: ({ gym }) => grantCount(gym),
    showsUndone: sees('Grant late entry to Maya Torres', 'button'),
    showsDone: sees('Open until'),
  },
  {
    write: 'grantToAllWhoMissed',
    email: COACH,
    request: /^POST \/staff\/late-entries\/missed/,
    prepare: async (parts) => {
      await openLateEntry(parts);
      await openGrantAll(parts);
    },
    control: ['Grant'],
    again: openGrantAll,
    timesDone: async ({ gym }) => (await grantCount(gym)) / MISSED,
    showsUndone: sees('Grant late entry to Maya Torres', 'button'),
    showsDone: sees(`Late entry is open for ${MISSED} members`),
  },
  {
    write: 'withdrawLateEntry',
    email: COACH,
    arrange: async ({ gym }) => {
      const coach = await gym.as(COACH);
      const { cycle } = await coach('GET', '/me');
      await coach('POST', '/staff/late-entries/missed', { cycleId: cycle.id });
    },
    request: /^DELETE \/staff\/late-entries/,
    prepare: ({ phone }) => openStaffTool(phone, 'Late entry'),
    control: ['Withdraw late entry from Maya Torres'],
    timesDone: async ({ gym }) => MISSED - (await grantCount(gym)),
    showsUndone: sees('Withdraw late entry from Maya Torres', 'button'),
    showsDone: ({ phone }) => phone.seesNo('Maya Torres'),
  },
  {
    write: 'requestMembership',
    email: PENDING,
    request: /^POST \/membership-requests/,
    prepare: async ({ phone }) => {
      await phone.tap('Check my request');
      await phone.tap('Correct my request');
      await phone.type('Membership number', 'B-7');
    },
    control: ['Request verification'],
    timesDone: onceIf(PENDING, ({ membershipNumber }) => membershipNumber === 'B-7'),
    showsUndone: sees('Request verification', 'button'),
    showsDone: sees('will check number B-7'),
  },
  {
    write: 'cancelRequest',
    email: MEMBER,
    arrange: async ({ gym }) => {
      const { facilityId } = await userOf(gym, 'other-coach@example.com');
      await (
        await gym.as(MEMBER)
      )('POST', '/membership-requests', { facilityId, membershipNumber: 'P-1' });
    },
    request: /^DELETE \/membership-requests/,
    prepare: ({ phone }) => phone.tap('Check my request'),
    control: ['Cancel the change'],
    timesDone: onceIf(MEMBER, ({ membershipStatus }) => membershipStatus === 'verified'),
    showsUndone: sees('Pending', 'heading'),
    showsDone: sees(/^Deadlift, \d+% of target/, 'img'),
  },
  {
    write: 'setName',
    email: MEMBER,
    request: /^PUT \/me\/name/,
    prepare: async ({ phone }) => {
      await phone.tab('Profile');
      await phone.tap(/^Maya Torres/);
      await phone.type('Your name', ' Maya  Lee ');
    },
    control: ['Save name'],
    timesDone: onceIf(MEMBER, ({ name }) => name === 'Maya Lee'),
    showsUndone: ({ phone }) => phone.seesNo('Name saved'),
    showsDone: sees('Name saved'),
  },
];
