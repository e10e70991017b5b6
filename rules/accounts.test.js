import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkCode, checkEmail, checkNewPassword, cleanEmail, isVerified } from './index.js';

test('an email is trimmed and loses its case', () => {
  assert.equal(cleanEmail(' Ada@Example.COM '), 'ada@example.com');
  assert.equal(checkEmail(" o'neil+gym@mail.example.com "), null);
  for (const typed of ['', 'ada', 'ada@example', 'a b@example.com', 'a@@example.com', 'a@b..c']) {
    assert.equal(checkEmail(typed).code, 'invalid_input');
  }
});

test('a password has 8 to 200 characters, and an emoji is one', () => {
  assert.equal(checkNewPassword('12345678'), null);
  assert.equal(checkNewPassword('💪'.repeat(200)), null);
  assert.match(checkNewPassword('💪'.repeat(7)).reason, /at least 8/);
  assert.match(checkNewPassword('x'.repeat(201)).reason, /at most 200/);
});

test('a code is six digits, spaced or not', () => {
  for (const typed of ['012345', '012 345', '012-345']) assert.equal(checkCode(typed), null);
  for (const typed of ['', '12345', '1234567', '12345a'])
    assert.equal(checkCode(typed).code, 'wrong_code');
});

test('staff count as verified', () => {
  assert.equal(isVerified({ role: 'staff', membershipStatus: 'none' }), true);
  assert.equal(isVerified({ role: 'member', membershipStatus: 'verified' }), true);
  assert.equal(isVerified({ role: 'member', membershipStatus: 'pending' }), false);
});
