import { randomUUID } from 'node:crypto';
import { accepted, NOW, PASSWORD, Q1, TODAY } from './gym.js';

const ENTRY = { movementId: 'deadlift', division: 'pro' };

const newSession = () => ({ id: randomUUID(), date: TODAY, minutes: 45, type: 'Run' });

/** A valid call for each route that takes any input. Those that name a record name one of `owner`'s. */
export const sampleCalls = async ({ home, stranger, texts }, owner) => {
  const { score } = accepted(await owner.log(30, { replace: true }));
  const { session } = accepted(await owner.post('/challenge-sessions', newSession()));
  const { email } = owner;
  const { challengeId } = accepted(await stranger.post('/auth/reset', { email }));
  const change = (value) => ({ value, editedAt: NOW });
  return {
    'POST /auth/signup': {
      body: { email: 'ada@example.com', password: PASSWORD, phone: '5125550100' },
    },
    'POST /auth/signin': { body: { email, password: PASSWORD } },
    'POST /auth/reset': { body: { email } },
    'POST /auth/verify-code': {
      body: { challengeId, code: texts.at(-1).code, newPassword: PASSWORD },
    },
    'PATCH /settings': {
      body: { waterGoalMl: 2500, habitReminderTime: '07:30', benchmarkAlerts: true },
    },
    'GET /facilities': { query: { q: 'austin' } },
    'POST /membership-requests': { body: { facilityId: home.id, membershipNumber: 'M-1' } },
    'POST /division-choice': { body: { division: 'pro' } },
    'POST /scores': {
      body: {
        requestId: randomUUID(),
        movementId: 'deadlift',
        value: 31,
        loadKg: 45,
        replace: true,
        cycleId: Q1,
      },
    },
    'PATCH /scores/:id': {
      params: { id: score.id },
      body: { value: 32, loadKg: 50, hidden: true },
    },
    'GET /scores/:id/revisions': { params: { id: score.id } },
    'PUT /goals/:movementId': { params: { movementId: 'deadlift' }, body: { targetValue: 45 } },
    'GET /habit-days': { query: { from: '2027-01-01', to: TODAY } },
    'PUT /habit-days/:date': {
      params: { date: TODAY },
      body: {
        waterGoalMl: 2000,
        changes: {
          workout: change(true),
          waterMl: change(500),
          steps: { ...change(900), source: 'health' },
        },
      },
    },
    'GET /challenge-sessions': { query: { before: `${TODAY}_${NOW}_${session.id}` } },
    'POST /challenge-sessions': { body: newSession() },
    'DELETE /challenge-sessions/:id': { params: { id: session.id } },
    'GET /staff/members': { query: { status: 'verified', q: 'member', limit: '10' } },
    'PATCH /staff/members/:id': {
      params: { id: owner.id },
      body: { membershipStatus: 'verified' },
    },
    'POST /staff/late-entries': { body: { userId: owner.id, cycleId: Q1 } },
    'PUT /staff/benchmark-weeks/:cycleId': {
      params: { cycleId: Q1 },
      body: { benchmarkWeekStart: TODAY, benchmarkWeekEnd: '2027-03-22' },
    },
    'PUT /staff/targets/:movementId/:division': {
      params: ENTRY,
      body: { targetValue: 50, recommendedLoadKg: 40, scalingNotes: 'Go light.' },
    },
    'PUT /staff/guides/:movementId/:division': { params: ENTRY, body: { body: 'Brace first.' } },
  };
};
