import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import Database from 'better-sqlite3';
import { addDays } from '#rules';
import { accepted, logScore } from './gym.js';

const SESSION_WRITERS = 3;
const SESSIONS_A_DAY = 20;
// A score can be replaced only so often, so the saves take turns.
const REPLACED = ['deadlift', 'floor_press', 'goblet_squat'];

const saveNumber = (index, requestId) => ({
  requestId,
  movementId: REPLACED[index % REPLACED.length],
  value: index % 100,
});

export const newLedger = () => ({ sessionIds: [], scoreRequestIds: [] });

/**
 * Logs sessions and replaces a score without pause, and notes in `ledger` each write that the
 * server acknowledged. `end(stopServer)` lets the writes run into whatever that callback does.
 */
export const startWriting = (server, member, ledger) => {
  const progress = new EventEmitter();
  let isEnding = false;
  let mayFail = false;

  const logSession = async (id) => {
    const date = addDays('2020-01-06', Math.floor(ledger.sessionIds.length / SESSIONS_A_DAY));
    const body = { id, date, minutes: 30, type: 'Run' };
    await accepted(server.call('POST /challenge-sessions', { ...member, body }));
    ledger.sessionIds.push(id);
  };
  const replaceScore = async (requestId) => {
    const save = saveNumber(ledger.scoreRequestIds.length, requestId);
    await accepted(logScore(server, member, { ...save, replace: true }));
    ledger.scoreRequestIds.push(requestId);
  };
  const keepWriting = async (write) => {
    try {
      while (!isEnding) {
        await write(randomUUID());
        progress.emit('write');
      }
    } catch (error) {
      // A server that is stopped gives no answer, and one whose database is gives 503.
      const isOutage = !(error instanceof assert.AssertionError) || error.actual === 503;
      if (!mayFail || !isOutage) throw error;
    }
  };
  const writers = Promise.all(
    [replaceScore, ...Array(SESSION_WRITERS).fill(logSession)].map(keepWriting),
  );

  return {
    moreWrites: async (count) => {
      for (let seen = 0; seen < count; seen++)
        await Promise.race([once(progress, 'write'), writers]);
    },
    end: async (stopServer) => {
      mayFail = Boolean(stopServer);
      await stopServer?.();
      isEnding = true;
      await writers;
    },
  };
};

const allSessionIds = async (server, member, before) => {
  const query = before ? `?before=${before}` : '';
  const { sessions, next } = await accepted(server.call(`GET /challenge-sessions${query}`, member));
  return [
    ...sessions.map(({ id }) => id),
    ...(next ? await allSessionIds(server, member, next) : []),
  ];
};

export const assertNothingLost = async (server, member, { sessionIds, scoreRequestIds }) => {
  assert.ok(sessionIds.length > 0 && scoreRequestIds.length > 0);
  const kept = new Set(await allSessionIds(server, member));
  assert.deepEqual(
    sessionIds.filter((id) => !kept.has(id)),
    [],
  );
  // A save that was kept gives its first answer again. A lost one would be asked to replace.
  for (const [index, requestId] of scoreRequestIds.entries()) {
    const save = saveNumber(index, requestId);
    assert.equal((await accepted(logScore(server, member, save))).score.value, save.value);
  }
};

export const assertIntact = (file) => {
  const sqlite = new Database(file, { fileMustExist: true });
  const checks = [sqlite.pragma('integrity_check'), sqlite.pragma('foreign_key_check')];
  sqlite.close();
  assert.deepEqual(checks, [[{ integrity_check: 'ok' }], []]);
};
