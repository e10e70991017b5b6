export const ME = ['me'];
export const BANNERS = ['banners'];
export const GUIDES = ['guides'];
export const SESSION_HISTORY = ['sessionHistory'];
export const FACILITIES = ['facilities'];
export const STAFF_MEMBERS = ['staffMembers'];
export const REVISIONS = ['revisions'];

/** What stays on the phone between launches. A coach's lists of other people never do. */
export const STORED_QUERIES = [ME, BANNERS, GUIDES, SESSION_HISTORY];
