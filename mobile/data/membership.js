export const FACILITIES = ['facilities'];
