import { randomUUID } from 'node:crypto';
import { COACH, MEMBER } from '../support/gym.js';
import { openStaffTool } from '../support/staffSteps.js';

export default async function coachedClass({ gym, open, stop }) {
  const member = await gym.as(MEMBER);
  await member('POST', '/scores', { requestId: randomUUID(), movementId: 'deadlift', value: 36 });
  const phone = await open(COACH);
  await openStaffTool(phone, 'Run a class');
  for (const name of [/^Carla Reyes/, /^Maya Torres/, /^Noah Kim/])
    await phone.tap(name, 'checkbox');
  await stop(phone, 'class-picker', '3 here');
  await phone.tap('Go on with 3');
  await phone.tap('Deadlift', 'radio');
  await phone.type('Carla Reyes, reps', '44');
  await phone.type('Maya Torres, reps', '41');
  await phone.type('Noah Kim, reps', '131');
  await phone.tap('Save 3 scores');
  await phone.sees('Saved · 44 reps');
  await stop(phone, 'class', 'Replace 36 reps');
  await phone.tap('Back');
  await phone.tap('Start afresh');
  await stop(phone, 'class-discard-dialog', 'Discard 2 scores?');
}
