import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPhone } from './phone.js';

for (const [places, typed, expected] of [
  ['1', '(512) 555-0100', '+15125550100'],
  ['1', ' 1-737-555-0199 ', '+17375550199'],
  ['1', '416.555.0100', '+14165550100'],
  ['1', '(000) 000-0000', /area code/],
  ['1', '7700 900123', /area code/],
  ['1', '310-0100', /area code/],
  ['1', 'call me', /area code/],
  ['1', '900 555 0100', /not a mobile/],
  ['1', '800 555 0100', /not a mobile/],
  ['1', '876 555 0100', /to Jamaica/],
  ['1', '+44 7400 123456', /start with \+1\./],
  ['1,JM', '876 555 0100', '+18765550100'],
  ['US', '416 555 0100', /to Canada/],
  ['1,44', '+44 (0)7400 123456', '+447400123456'],
  ['44,1', '512 555 0100', '+15125550100'],
  ['1,44', '+44 909 879 0000', /not a mobile/],
  ['1,44', '+44 20 7946 0000', /not a mobile/],
  ['44', '07400 123456', '+447400123456'],
  ['GB', '+1 512 555 0100', /start with \+44\./],
]) {
  test(`where ${places} is texted, “${typed}” gives ${expected}`, () => {
    const read = () => readPhone(typed, places.split(','));
    if (typeof expected === 'string') assert.equal(read(), expected);
    else assert.throws(read, { message: expected, details: { field: 'phone' } });
  });
}
