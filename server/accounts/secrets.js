import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import argon2 from '@node-rs/argon2';
import { CODE_LENGTH } from '#rules';

// One password can reach us in two Unicode spellings, depending on the keyboard.
const canonical = (password) => password.normalize('NFKC');

/** The library's defaults are argon2id with 19 MiB and two passes. */
export const hashPassword = (password) => argon2.hash(canonical(password));

export const isPassword = (passwordHash, typed) => argon2.verify(passwordHash, canonical(typed));

export const newSecret = () => randomBytes(32).toString('base64url');

export const fingerprint = (secret) => hash('sha256', secret, 'base64url');

export const randomCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

/** Under a key that is never stored, such as a code's id, a stolen row cannot be guessed offline. */
export const keyedHash = (key, text) => createHmac('sha256', key).update(text).digest('base64url');
