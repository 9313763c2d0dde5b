import { safeParse } from 'valibot';

import { UserFacingError } from './errors';

/** Returns `value` as `schema` normalizes it, or throws the schema's message for the user. */
export function parseInput(schema, value) {
  const result = safeParse(schema, value);
  if (!result.success) throw new UserFacingError(result.issues[0].message);
  return result.output;
}

/**
 * Validates each of `fields` that has a schema. Blank text becomes null, and an undefined field is
 * omitted, because Firestore refuses it.
 */
export function parseFields(schemasByField, fields) {
  const parsedFields = {};
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    const schema = schemasByField[field];
    const parsedValue = schema ? parseInput(schema, value) : value;
    parsedFields[field] = parsedValue === '' ? null : parsedValue;
  }
  return parsedFields;
}
