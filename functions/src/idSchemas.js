// An id from a request becomes part of a document path, so it must not contain a slash.
import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.regex(/^[a-z\d-]{1,64}$/i));
export const joinedIdSchema = v.pipe(v.string(), v.regex(/^[a-z\d-]{1,64}_[a-z\d-]{1,64}$/i));
