import { DIVISIONS, MOVEMENTS } from '#rules';

// Schemas check shape and type. Ranges are left to the rules, whose refusals name the range.
// A `pattern` needs a `description`, which completes the sentence "<field> must be …".

export const string = { type: 'string' };
export const number = { type: 'number' };
export const boolean = { type: 'boolean' };
export const oneOf = (values) => ({ type: 'string', enum: values });
export const orNull = (schema) => ({ ...schema, nullable: true });
export const listOf = (items) => ({ type: 'array', items });

export const matching = (pattern, description) => ({ type: 'string', pattern, description });

// PostgreSQL cannot store a NUL, and half a surrogate pair is not text in either database.
export const text = (maxLength) => ({
  ...matching('^[^\\u0000\\ud800-\\udfff]*$', 'plain text'),
  maxLength,
});

export const uuid = matching('^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$', 'a UUID');
export const day = { ...matching('^2\\d{3}-', 'a date from the year 2000 on'), format: 'date' };
export const dateTime = { type: 'string', format: 'date-time', maxLength: 40 };
export const movementId = oneOf(MOVEMENTS.map(({ id }) => id));
export const division = oneOf(DIVISIONS.map(({ id }) => id));

/** An answer sends only the fields named here; a request with any other field is refused. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  // OpenAPI does not allow an empty list here.
  ...(Object.keys(required).length > 0 && { required: Object.keys(required) }),
  additionalProperties: false,
});

export const idParams = object({ id: text(64) });

export const answers = (fields = {}) => ({ 200: object(fields) });
