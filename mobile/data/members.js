export const STAFF_MEMBERS = ['staffMembers'];
