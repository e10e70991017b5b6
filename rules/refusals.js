/** What a failure says when the rule that raised it has nothing more exact to add. */
export const REASONS = {
  wrong_password: 'That password is wrong. Try again, or reset your password.',
  unknown_email: 'No account uses that email. Check the spelling, or sign up.',
  wrong_code: 'That code is wrong. Check the text message and try again.',
  expired_code: 'That code has expired. Send a new code and try again.',
  too_many_attempts: 'Too many attempts. Wait 15 minutes, then try again.',
  phone_in_use: 'That phone number already has an account. Sign in, or use another number.',
  email_in_use: 'That email already has an account. Sign in, or reset your password.',
  no_network: 'No connection. Check your Wi-Fi or mobile data, then try again.',
  timeout: 'The server took too long to answer. Try again.',
  not_received: 'That did not reach the server, so nothing changed. Try again.',
  unavailable: 'The server cannot use its database just now. Try again in a moment.',
  text_failed: 'The text with your code could not be sent. Try again in a few minutes.',
  rate_limited: 'Too many requests. Wait a minute, then try again.',
  signed_out: 'You are signed out. Sign in again to carry on.',
  not_verified: 'Your gym has not verified your membership yet. Ask a coach to approve it.',
  not_staff: 'Only gym staff can do that.',
  staff_facility: 'A staff account stays with its facility. Ask the network operator to move it.',
  not_found: 'That record does not exist.',
  invalid_input: 'Something in the request is not valid. Check it and try again.',
  too_large: 'The request is too large.',
  out_of_range: 'That value is outside the allowed range.',
  week_closed: 'Benchmark week is closed. Ask a coach if you need late entry.',
  score_exists: 'You already have a score for this movement and quarter. Replace it, or keep it.',
  division_locked: 'Your division is locked until this cycle ends.',
  out_of_date: 'That has changed since you last saw it. Look again, then retry.',
  limit_reached: 'That is past a limit of this account.',
  server_error: 'The server had a problem. Try again in a moment.',
};

/** Every `check…` function in the rules returns one of these, or null when all is well. */
export const refusal = (code, reason = REASONS[code]) => ({ code, reason });

/** A refusal in flight: the server answers with it, and the app's API client throws it. */
export class RefusalError extends Error {
  constructor({ code, reason = REASONS[code], ...details }) {
    super(reason);
    this.name = 'RefusalError';
    this.code = code;
    this.details = details;
  }
}
