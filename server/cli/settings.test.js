import assert from 'node:assert/strict';
import { homedir, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { readSetting } from './settings.js';

const read = (name, value) => readSetting(name, { [name]: value });

test('unset and blank settings take safe defaults', () => {
  for (const blank of [undefined, '', ' ']) {
    assert.equal(read('HOST', blank), '127.0.0.1');
    assert.equal(read('PORT', blank), 3000);
    assert.deepEqual(read('TEXT_CALLING_CODES', blank), ['1']);
    assert.equal(read('TRUST_PROXY', blank), false);
    assert.equal(read('REQUESTS_PER_MINUTE', blank), undefined);
    assert.ok(read('DATABASE_URL', blank).startsWith(homedir()));
  }
});

test("the default database follows the user's data folder", () => {
  assert.equal(
    readSetting('DATABASE_URL', { XDG_DATA_HOME: tmpdir() }),
    join(tmpdir(), 'fitness-benchmark-tracker', 'gym.sqlite'),
  );
});

test('reads values as operators write them', () => {
  assert.equal(read('DATABASE_URL', 'data/gym.db'), resolve('data/gym.db'));
  assert.equal(read('DATABASE_URL', 'postgresql://gym@db/gym'), 'postgresql://gym@db/gym');
  assert.equal(read('PORT', ' 8080 '), 8080);
  assert.deepEqual(read('TEXT_CALLING_CODES', '+1, 44'), ['1', '44']);
  assert.deepEqual(read('TEXT_CALLING_CODES', 'us pr'), ['US', 'PR']);
  assert.equal(read('GYM_NAME', ' Iron Works '), 'Iron Works');
  assert.deepEqual(read('TRUST_PROXY', 'loopback, 10.0.0.0/24,::1'), [
    'loopback',
    '10.0.0.0/24',
    '::1',
  ]);
});

for (const [name, fix, values] of [
  ['PORT', /0 to 65535/, ['http', '65536', '-1', '80.5', '1e3']],
  ['REQUESTS_PER_MINUTE', /whole number from 1/, ['0', 'lots']],
  ['TEXT_CALLING_CODES', /like 1 or 1,44/, ['USA', '001', '1512', ',']],
  ['GYM_NAME', /at most 60|one line/, ['x'.repeat(61), 'Iron\tWorks']],
  ['TRUST_PROXY', /like loopback/, ['true', '1', '0.0.0.0/0', '10.0.0.0/33', 'proxy.example']],
  ['DATABASE_URL', /path/, [':memory:', '~/gym.db', 'sqlite:gym.db', 'mysql://gym:hunter2@db/gym']],
  ['DATABASE_URL', /postgres:\/\//, ['host=db password=hunter2', 'postgres:/gym:hunter2@db']],
  ['TEXT_GATEWAY_URL', /sendsms\?username=/, ['', 'localhost:13013', 'http://gym:hunter2@sms/']],
  ['TEXT_GATEWAY_URL', /%23/, ['http://sms/?password=hunter2#1']],
]) {
  test(`${name} refuses ${values.join(' | ')}, naming the fix and no password`, () => {
    for (const value of values) {
      assert.throws(
        () => read(name, value),
        ({ message }) => message.startsWith(name) && fix.test(message) && !/hunter2/.test(message),
        value,
      );
    }
  });
}
