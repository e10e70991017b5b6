// What is stored under these keys must open in every later release.

export const SIGN_IN_KEY = 'session';

export const memberKey = (userId, part) => `member/${userId}/${part}`;

export const CACHE_PART = 'cache';
export const OUTBOX_PART = 'outbox';
export const PREFERENCES_PART = 'preferences';
export const DRAFTS_PART = 'drafts';

/** Everything that deleting an account erases. */
export const MEMBER_PARTS = [CACHE_PART, OUTBOX_PART, PREFERENCES_PART, DRAFTS_PART];

/** The id of an account whose deletion this phone asked for, until the outcome is known. */
export const DELETION_KEY = 'deletion';
export const ABOUT_KEY = 'about';
