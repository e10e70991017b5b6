import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';
import { openForm, openMovement, saveScore } from './support/steps.js';

const KG_PER_LB = 0.45359237;

const logDeadlift = (api, value) =>
  api('POST', '/scores', {
    requestId: randomUUID(),
    movementId: 'deadlift',
    value,
    loadKg: 100 * KG_PER_LB,
  });

const newestDeadlift = async (api) =>
  (await api('GET', '/scores')).scores.findLast(({ movementId }) => movementId === 'deadlift');

scene(
  'logging again asks first, even when only another phone knows of the old score',
  async ({ gym, open }) => {
    const api = await gym.as(MEMBER);
    const phone = await open(MEMBER);
    await openForm(phone, 'Deadlift');
    await logDeadlift(api, 42);

    await saveScore(phone, 40);
    await phone.sees('Old, 42 reps, 100 lb', 'group');
    await phone.sees('New, 40 reps, 100 lb', 'group');
    await phone.sees('Your PR would drop from 42 to 40.');
    await phone.tap('Keep old');
    assert.equal((await newestDeadlift(api)).value, 42);

    await saveScore(phone, 40);
    await phone.tap('Replace');
    await phone.sees('Your PR is now 40 reps');
    await phone.seesNo(/^New PR/, 'alert');

    await openForm(phone, 'Deadlift');
    await saveScore(phone, 43);
    await phone.tap('Replace');
    await phone.sees(/^New PR: Deadlift, 43 reps. \+3 reps over 40/, 'alert');
  },
);

scene('replacing a hidden score says so, and makes it visible', async ({ gym, open }) => {
  const api = await gym.as(MEMBER);
  const { score } = await logDeadlift(api, 50);
  await api('PATCH', `/scores/${score.id}`, { hidden: true });
  const phone = await open(MEMBER);
  await openForm(phone, 'Deadlift');
  await saveScore(phone, 37);
  await phone.sees('The old score is hidden');
  await phone.tap('Replace');
  await phone.isOn('Score saved');
  assert.equal((await newestDeadlift(api)).hidden, false);
});

scene(
  'an edit obeys the limits, moves the PR quietly, and lists the earlier value',
  async ({ gym, open }) => {
    await logDeadlift(await gym.as(MEMBER), 83);
    await gym.set({ now: '2027-02-01T18:00:00Z' });
    const phone = await open(MEMBER);
    await openMovement(phone, 'Deadlift');
    await phone.tap('Edit Q1 2027 score');
    await phone.type('Reps', '121');
    await phone.tap('Save changes');
    await phone.sees('Deadlift must be from 0 to 120 reps.');
    await phone.type('Reps', '39');
    await phone.tap('Save changes');

    await phone.sees('Your PR is now 39 reps');
    await phone.sees(/^Edited$/);
    await phone.seesNo(/^New PR/, 'alert');
    await phone.tap('Edit Q1 2027 score');
    await phone.sees('Earlier values', 'heading');
    await phone.sees('83 reps at 100 lb');
  },
);

scene(
  'what is typed is read as people mean it, or refused with the cause',
  async ({ gym, open }) => {
    const phone = await open(MEMBER);
    await openForm(phone, 'Deadlift');
    const refusals = [
      ['', 'Enter a number'],
      ['30.5', 'whole number'],
      ['30abc', 'not a plain number'],
      ['-1', 'from 0 to 120'],
      ['1e2', 'not a plain number'],
    ];
    for (const [typed, cause] of refusals) {
      await saveScore(phone, typed);
      await phone.sees(cause);
      assert.equal(await phone.field('Reps').inputValue(), typed);
    }
    await phone.tap('kg', 'radio');
    await phone.type('Load', '22,5');
    await saveScore(phone, ' 030 ');
    await phone.isOn('Score saved');
    const { value, loadKg } = await newestDeadlift(await gym.as(MEMBER));
    assert.deepEqual({ value, loadKg }, { value: 30, loadKg: 22.5 });
  },
);

scene(
  'a load in pounds is remembered, and is never converted back unless touched',
  async ({ gym, open }) => {
    const api = await gym.as(MEMBER);
    const phone = await open(MEMBER);
    await openForm(phone, 'Deadlift');
    assert.equal(await phone.field('Load').inputValue(), '100');
    await phone.type('Load', '552');
    await saveScore(phone, 30);
    await phone.sees('Load must be from 0 to 551 lb.');
    await phone.type('Load', '135');
    await phone.tap('Save score');
    await phone.sees('30 reps at 135 lb');
    const { loadKg } = await newestDeadlift(api);
    assert.equal(loadKg, 135 * KG_PER_LB);

    await phone.relaunch();
    await openMovement(phone, 'Deadlift');
    await phone.tap('Edit Q1 2027 score');
    assert.equal(await phone.field('Load').inputValue(), '135');
    await phone.tap('kg', 'radio');
    assert.equal(await phone.field('Load').inputValue(), '61.2');
    await phone.tap('Increase reps');
    await phone.tap('Save changes');
    await phone.sees('31 reps at 61.2 kg');
    assert.equal((await newestDeadlift(api)).loadKg, loadKg);
  },
);

scene('a stepper starts from last quarter, and the load steps along the rack', async ({ open }) => {
  const phone = await open(MEMBER);
  await openForm(phone, 'Deadlift');
  await phone.tap('Increase reps');
  await phone.tap('Increase reps');
  await phone.tap('Decrease load');
  assert.equal(await phone.field('Reps').inputValue(), '37');
  assert.equal(await phone.field('Load').inputValue(), '95');
});

scene(
  'typed digits take the unit tapped after them, and a banner follows a corrected load',
  async ({ open }) => {
    const phone = await open(MEMBER);
    await openForm(phone, 'Deadlift');
    await phone.type('Load', '');
    await phone.type('Load', '50');
    await phone.tap('kg', 'radio');
    await saveScore(phone, 41);
    await phone.sees(/at 50 kg, was 45.4 kg/, 'alert');
    await phone.tap('Done');
    await openMovement(phone, 'Deadlift');
    await phone.tap('Edit Q1 2027 score');
    await phone.type('Load', '60');
    await phone.tap('Save changes');
    await phone.sees(/at 60 kg, was 45.4 kg/, 'alert');
  },
);
