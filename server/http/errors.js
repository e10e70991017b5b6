import { RefusalError, refusal } from '#rules';
import { isMissingParentError } from '../database/conflicts.js';
import { isDatabaseFault } from '../database/faults.js';

export const BODY_LIMIT_BYTES = 32 * 1024;

const STATUS_BY_CODE = {
  wrong_password: 401,
  unknown_email: 401,
  wrong_code: 401,
  expired_code: 401,
  signed_out: 401,
  not_verified: 403,
  not_staff: 403,
  staff_facility: 403,
  week_closed: 403,
  not_found: 404,
  email_in_use: 409,
  phone_in_use: 409,
  score_exists: 409,
  division_locked: 409,
  out_of_date: 409,
  limit_reached: 409,
  too_large: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  server_error: 500,
  text_failed: 503,
  unavailable: 503,
};

export const statusOf = (code) => STATUS_BY_CODE[code] ?? 400;

const describeInvalid = ({ validation: [fault], validationContext }) => {
  const field = fault.instancePath.slice(1).replaceAll('/', '.') || `The ${validationContext}`;
  const { additionalProperty, allowedValues } = fault.params;
  if (additionalProperty)
    return `${field} has an unknown field, “${additionalProperty.slice(0, 40)}”.`;
  if (allowedValues) return `${field} must be one of: ${allowedValues.join(', ')}.`;
  if (fault.keyword === 'pattern') return `${field} must be ${fault.parentSchema.description}.`;
  return `${field} ${fault.message}.`;
};

const refusalFor = (error) => {
  if (error instanceof RefusalError)
    return { ...refusal(error.code, error.message), ...error.details };
  if (error.validation) return refusal('invalid_input', describeInvalid(error));
  if (error.statusCode === 413) {
    return refusal('too_large', `The request is over the limit of ${BODY_LIMIT_BYTES / 1024} KB.`);
  }
  if (error.statusCode < 500) {
    return refusal('invalid_input', `The request could not be read: ${error.message}`);
  }
  // The account was deleted while this request was on its way.
  if (isMissingParentError(error)) return refusal('not_found');
  return null;
};

/** The one place where an error becomes an answer. */
export const answerError = (error, request, reply) => {
  const answer = refusalFor(error);
  // A driver's error carries the row's values in other fields, so only these two are logged.
  if (!answer) request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  const body = answer ?? refusal(isDatabaseFault(error) ? 'unavailable' : 'server_error');
  return reply.code(statusOf(body.code)).send(body);
};

export const answerUnknownRoute = (request, reply) =>
  reply.code(404).send(refusal('not_found', 'There is no such route.'));
