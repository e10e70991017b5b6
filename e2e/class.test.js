import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rowSays, startClass } from './support/classSteps.js';
import { COACH, MEMBER, NEWCOMER } from './support/gym.js';
import { scene } from './support/scene.js';
import { openStaffTool } from './support/staffSteps.js';

const [MAYA, NOAH] = ['Maya Torres', 'Noah Kim'];

const deadliftOf = async (gym, email) =>
  (await (await gym.as(email))('GET', '/scores')).scores.findLast(
    ({ movementId }) => movementId === 'deadlift',
  );

scene(
  'a class typed with no signal outlives a relaunch, and its member gets the banner',
  async ({ gym, open }) => {
    const coach = await open(COACH);
    await startClass(coach, [MAYA, NOAH], 'Deadlift');
    await rowSays(coach, MAYA, 'No score yet');
    await coach.loseSignal();
    await coach.type(`${MAYA}, reps`, '41');
    await coach.type(`${NOAH}, reps`, '22');
    await coach.type(`${NOAH}, load`, '72,5');
    await coach.waitForCache('"22"');
    await coach.relaunch();
    await openStaffTool(coach, 'Run a class');
    await coach.sees('2 scores of this class not saved.');
    await coach.tap('Go on with 2');
    await rowSays(coach, MAYA, 'Not saved');
    await coach.regainSignal();
    assert.equal(await deadliftOf(gym, NEWCOMER), undefined);

    await coach.tap('Save 2 scores');
    await rowSays(coach, MAYA, 'Saved · 41 reps at 100 lb');
    await rowSays(coach, NOAH, 'Saved · 22 reps at 72.5 lb');
    await coach.seesNo(/^Save \d/, 'button');
    assert.equal((await deadliftOf(gym, MEMBER)).enteredBy, 'coach');

    const member = await open(MEMBER);
    await member.sees(/\+3 reps over 38/);
  },
);

scene('a class asks before it replaces, and never shows a hidden figure', async ({ gym, open }) => {
  const coach = await open(COACH);
  await startClass(coach, [MAYA, NOAH], 'Deadlift');
  await rowSays(coach, MAYA, 'No score yet');
  const log = async (email, value) =>
    (await gym.as(email))('POST', '/scores', {
      requestId: randomUUID(),
      movementId: 'deadlift',
      value,
    });
  const { score } = await log(MEMBER, 117);
  await (
    await gym.as(MEMBER)
  )('PATCH', `/scores/${score.id}`, { hidden: true });
  await log(NEWCOMER, 25);

  await coach.type(`${MAYA}, reps`, '33');
  await coach.type(`${NOAH}, reps`, '26');
  await coach.tap('Save 2 scores');
  await rowSays(coach, MAYA, 'Replace a hidden score with 33 reps at 100 lb?');
  await rowSays(coach, NOAH, 'Replace 25 reps with 26 reps at 65 lb?');
  await coach.seesNo('117');
  await coach.tap(`Keep old: ${NOAH}`);
  await rowSays(coach, NOAH, 'Saved · 25 reps');
  await coach.tap(`Replace: ${MAYA}`);
  await rowSays(coach, MAYA, 'Saved · 33 reps at 100 lb');
  assert.deepEqual(
    [(await deadliftOf(gym, MEMBER)).value, (await deadliftOf(gym, NEWCOMER)).value],
    [33, 25],
  );
});

scene(
  'a class after the cycle has turned is late entry for the quarter that ended',
  async ({ gym, open }) => {
    await gym.set({ now: '2027-03-29T18:00:00Z' });
    const coach = await open(COACH);
    await startClass(coach, [NOAH], 'Deadlift');
    await coach.sees('Late entry · Q1 2027');
    await coach.type(`${NOAH}, reps`, '22');
    await coach.tap('Save 1 score');
    await rowSays(coach, NOAH, 'Saved · 22 reps');
    assert.match((await deadliftOf(gym, NEWCOMER)).cycleId, /^20270001/);
  },
);
