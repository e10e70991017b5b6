import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createUser, userById } from '../accounts/users.js';
import { openDatabase } from '../database/open.js';
import { scratchFolder } from '../testing/scratchFolder.js';
import { backUp } from './backup.js';

const ANA = { email: 'ana@example.com', phone: '+15125550100', passwordHash: 'unused' };

const open = async (t, file) => {
  const db = await openDatabase(file);
  t.after(() => db.destroy());
  return db;
};

const setUp = () => {
  const folder = scratchFolder();
  return { source: join(scratchFolder(), 'gym.sqlite'), folder, copy: join(folder, 'copy.sqlite') };
};

test('the copy is one file, and holds commits that are still in the write-ahead log', async (t) => {
  const { source, folder, copy } = setUp();
  const id = await createUser(await open(t, source), ANA, 0);
  assert.deepEqual(backUp(source, copy), { accounts: 1 });
  assert.deepEqual(readdirSync(folder), ['copy.sqlite']);
  assert.equal((await userById(await open(t, copy), id)).email, ANA.email);
});

test('an existing file is left alone, even an empty one', async (t) => {
  const { source, copy } = setUp();
  await open(t, source);
  for (const content of ['last night', '']) {
    writeFileSync(copy, content);
    assert.throws(() => backUp(source, copy), /already exists/);
    assert.equal(readFileSync(copy, 'utf8'), content);
  }
});

test('a source that is missing, empty or not a database leaves no file behind', () => {
  const { source, folder, copy } = setUp();
  assert.throws(() => backUp(source, copy), /Could not back up/);
  assert.throws(() => readFileSync(source), { code: 'ENOENT' });
  for (const content of ['', 'name,city,state\n'.repeat(100)]) {
    writeFileSync(source, content);
    assert.throws(() => backUp(source, copy), /Could not back up/);
  }
  assert.deepEqual(readdirSync(folder), []);
});

test('names a missing folder', async (t) => {
  const { source, folder } = setUp();
  await open(t, source);
  assert.throws(() => backUp(source, join(folder, 'typo', 'copy')), /folder does not exist/);
});
