// What is stored under these keys must open in every later release.

export const SIGN_IN_KEY = 'session';

export const memberKey = (userId, part) => `member/${userId}/${part}`;

export const CACHE_PART = 'cache';
export const OUTBOX_PART = 'outbox';
export const PREFERENCES_PART = 'preferences';
export const DRAFTS_PART = 'drafts';
