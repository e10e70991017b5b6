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

/** Keyed by the challenge's id, which is never stored, so a stolen row cannot be guessed offline. */
export const hashCode = (challengeId, code) =>
  createHmac('sha256', challengeId).update(code).digest('base64url');
