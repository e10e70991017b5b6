import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { loadInKg } from '#rules';
import { named } from '../membership/queries.js';
import { accepted, NOW, openGym, Q1, refused, TODAY } from '../testing/gym.js';
import { csvText, unescaped } from './csv.js';

const linesOf = (csv) => csv.slice(1).trimEnd().split('\r\n');

test('a quarter has a row for each verified member, by name, and no hidden figure', async (t) => {
  const { addCoach, addMember, away } = await openGym(t);
  const coach = await addCoach(named('Zoë'));
  const [ben, ada] = [await addMember(named('Ben, Jr.')), await addMember(named('Åda'))];
  await addMember(named('=1+1'));
  await addMember({ membershipStatus: 'pending' });
  accepted(await (await addMember({ facilityId: away.id })).log(99));
  accepted(await ada.post('/division-choice', { division: 'pro' }));
  accepted(await ada.log(10, { loadKg: loadInKg('lb', 135) }));
  accepted(await ada.log(0, { movementId: 'goblet_squat', loadKg: 22.5 }));
  accepted(await ben.log(270, { movementId: 'skierg' }));
  const { score } = accepted(await ben.log(77, { loadKg: 88 }));
  accepted(await ben.patch(`/scores/${score.id}`, { hidden: true }));

  const { fileName, csv } = accepted(await coach.get(`/staff/exports/${Q1}?unit=lb`));
  assert.equal(fileName, 'eastside-q1-2027.csv');
  assert.deepEqual(linesOf(csv), [
    'Name,Email,Membership number,Quarter,Division,Ski-erg (m),Floor press (reps),Floor press load (lb),Deadlift (reps),Deadlift load (lb),Goblet squat (reps),Goblet squat load (lb)',
    `"'=1+1",member4@example.com,M-4,Q1 2027,,,,,,,,`,
    'Åda,member3@example.com,M-3,Q1 2027,Pro Athlete,,,,10,135,0,22.5 kg',
    '"Ben, Jr.",member2@example.com,M-2,Q1 2027,,270,,,Logged,,,',
    'Zoë,member1@example.com,M-1,Q1 2027,,,,,,,,',
  ]);
  refused(await coach.get('/staff/exports/Q1'), 404, 'not_found');
});

test('a member’s export has all that is theirs, and nothing of anyone else', async (t) => {
  const { addMember } = await openGym(t);
  const [member, other] = [await addMember(named('Ada')), await addMember()];
  accepted(await other.log(99));
  accepted(await member.post('/division-choice', { division: 'elite' }));
  const { score } = accepted(await member.log(30, { loadKg: 45 }));
  accepted(await member.patch(`/scores/${score.id}`, { value: 31, hidden: true }));
  accepted(await member.put('/goals/skierg', { targetValue: 300 }));
  const changes = { waterMl: { value: 750, editedAt: NOW } };
  accepted(await member.put(`/habit-days/${TODAY}`, { waterGoalMl: 2000, changes }));
  const session = { id: randomUUID(), date: TODAY, minutes: 45, type: '@home' };
  accepted(await member.post('/challenge-sessions', session));

  const lines = linesOf(accepted(await member.get('/me/export')).csv);
  const filled = lines.map((line) => line.replace(/,+/g, ',').replace(/,$/, ''));
  for (const fact of ['Name,Ada', `Phone,"'${member.phone}"`, 'Facility,"Eastside, Austin, TX"']) {
    assert.ok(filled.includes(`Account,${fact}`), fact);
  }
  assert.deepEqual(
    filled.filter((line) => !/^(Account|Record),/.test(line)),
    [
      `Division,Q1 2027,${NOW},Elite Athlete`,
      `Score,Q1 2027,${NOW},Deadlift,31,reps,45,yes,member`,
      `Earlier score,Q1 2027,${NOW},Deadlift,30,reps,45`,
      'Goal,Q1 2027,Ski-erg,300,meters',
      `Habits,${TODAY},no,no,no,no,750,2000`,
      `Session,${TODAY},"'@home",45,minutes`,
    ],
  );
  assert.doesNotMatch(lines.join(), /argon2/);
});

test('a member who is waiting for a new gym still gets their history', async (t) => {
  const { addMember, away } = await openGym(t);
  const member = await addMember();
  accepted(await member.log(30));
  accepted(
    await member.post('/membership-requests', { facilityId: away.id, membershipNumber: '7' }),
  );
  const { csv } = accepted(await member.get('/me/export'));
  assert.match(csv, /Former facility,"Eastside, Austin, TX"[^]*Deadlift,30/);
});

test('no text reaches a spreadsheet as a formula, and all of it comes back', () => {
  const unit = fc.constantFrom(...`=+-@'" \t\r\n,;1a`);
  const holds = (text) => {
    const csv = csvText(['Name', 'Next'], [{ Name: text }]);
    const [cell] = Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[1];
    assert.doesNotMatch(cell, /^\s*[=+\-@]|^[\t\r]/);
    assert.equal(unescaped(cell), text);
  };
  fc.assert(fc.property(fc.string({ unit, maxLength: 6 }), holds), { seed: 11, numRuns: 2000 });
});
