// What a stranger, a pending member, another member and another facility's coach each get when
// they call a route about one member's records.
export const ANYONE = ['ok', 'ok', 'ok', 'ok'];
export const SIGNED_IN = ['signed_out', 'ok', 'ok', 'ok'];
export const VERIFIED = ['signed_out', 'not_verified', 'ok', 'ok'];
export const OWNER = ['signed_out', 'not_verified', 'not_found', 'not_found'];
export const STAFF = ['signed_out', 'not_staff', 'not_staff', 'ok'];
export const OWNERS_STAFF = ['signed_out', 'not_staff', 'not_staff', 'not_found'];
