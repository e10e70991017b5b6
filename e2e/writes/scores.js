import { MEMBER } from '../support/gym.js';
import { openForm, openMovement, saveScore } from '../support/steps.js';

const meOnServer = async (gym) => (await gym.as(MEMBER))('GET', '/me');

const deadliftsWhere =
  (matches) =>
  async ({ gym }) =>
    (await meOnServer(gym)).scores.filter(
      (score) => score.movementId === 'deadlift' && matches(score),
    ).length;

const logging = {
  write: 'logScore',
  email: MEMBER,
  request: /^POST \/scores$/,
  timesDone: deadliftsWhere(({ value }) => value === 41),
  showsUndone: ({ phone }) => phone.isOn('Deadlift'),
  showsDone: async ({ phone }) => {
    await phone.isOn('Score saved');
    await phone.sees(/^New PR: Deadlift, 41 reps/, 'alert');
  },
};

const askToReplace = async ({ phone }) => {
  await phone.page.route('**/scores', (route) => route.continue(), { times: 1 });
  await saveScore(phone, 41);
  await phone.sees('Replace', 'button');
};

export default [
  {
    ...logging,
    prepare: async ({ phone }) => {
      await openForm(phone, 'Deadlift');
      await phone.type('Reps', '41');
    },
    control: ['Save score'],
  },
  {
    ...logging,
    title: 'logScore, replacing',
    arrange: async ({ gym }) =>
      (await gym.as(MEMBER))('POST', '/scores', {
        requestId: crypto.randomUUID(),
        movementId: 'deadlift',
        value: 30,
      }),
    prepare: async (parts) => {
      await openForm(parts.phone, 'Deadlift');
      await askToReplace(parts);
    },
    again: askToReplace,
    control: ['Replace'],
  },
  {
    ...logging,
    title: 'logScore, from a draft',
    prepare: async ({ phone }) => {
      await openForm(phone, 'Deadlift');
      await phone.type('Reps', '41');
      await phone.tap('Back');
    },
    control: ['Send 1 unsaved score'],
    showsUndone: ({ phone }) => phone.sees('Deadlift: 41 reps, not saved', 'button'),
    showsDone: async ({ phone }) => {
      await phone.sees('Deadlift: 41 reps, done', 'button');
      await phone.isOn('Dashboard');
    },
  },
  {
    write: 'changeScore',
    title: 'changeScore, editing',
    email: MEMBER,
    request: /^PATCH \/scores\//,
    prepare: async ({ phone }) => {
      await openMovement(phone, 'Deadlift');
      await phone.tap('Edit Q4 2026 score');
      await phone.type('Reps', '44');
    },
    control: ['Save changes'],
    timesDone: deadliftsWhere(({ value }) => value === 44),
    showsUndone: ({ phone }) => phone.sees('Save changes', 'button'),
    showsDone: ({ phone }) => phone.sees(/^PR, 44 reps/, 'group'),
  },
  {
    write: 'changeScore',
    title: 'changeScore, hiding',
    email: MEMBER,
    request: /^PATCH \/scores\//,
    prepare: ({ phone }) => openMovement(phone, 'Deadlift'),
    control: ['Hide Q3 2026 score'],
    timesDone: deadliftsWhere(({ hidden }) => hidden),
    showsUndone: ({ phone }) => phone.sees('Hide Q3 2026 score', 'button'),
    showsDone: ({ phone }) => phone.sees('Unhide Q3 2026 score', 'button'),
  },
  {
    write: 'sendLoadUnit',
    kind: 'queued',
    email: MEMBER,
    request: /^PATCH \/settings$/,
    prepare: ({ phone }) => phone.tab('Profile'),
    control: ['kg', 'radio'],
    timesDone: async ({ gym }) => Number((await meOnServer(gym)).settings.loadUnit === 'kg'),
    showsUndone: ({ phone }) => phone.sees('Changed on this phone only'),
    showsDone: ({ phone }) =>
      phone.page.getByRole('radio', { name: 'kg', checked: true }).waitFor(),
  },
];
