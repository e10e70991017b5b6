export const REVISIONS = ['revisions'];
