// The rules for each typed input, with the messages that users see. Forms and functions share them.
import * as v from 'valibot';

import {
  ADDRESS_MAX_LENGTH,
  COMMENT_MAX_LENGTH,
  DESCRIPTION_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
  EMAIL_MAX_LENGTH,
  HANDLE_MAX_LENGTH,
  HANDLE_MIN_LENGTH,
  LOGIN_CODE_LENGTH,
  MESSAGE_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  REPORT_DETAILS_MAX_LENGTH,
  TITLE_MAX_LENGTH,
  URL_MAX_LENGTH,
} from './limits.js';
import { removeLoneSurrogates } from './text.js';

export const REPORT_TARGET_TYPES = ['person', 'item', 'note', 'message'];
export const REPORT_REASONS = ['spam', 'harassment', 'explicit', 'other'];

const INVALID_EMAIL_MESSAGE = 'That doesn’t look like an email address.';
const HANDLE_LENGTH_MESSAGE = `A handle has ${HANDLE_MIN_LENGTH} to ${HANDLE_MAX_LENGTH} characters.`;

function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.transform(removeLoneSurrogates),
    v.trim(),
    v.maxLength(
      maxLength,
      ({ input }) => `Keep it to ${maxLength} characters. That’s ${input.length - maxLength} over.`,
    ),
  );
}

function createRequiredTextSchema(maxLength, emptyMessage) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty(emptyMessage));
}

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(EMAIL_MAX_LENGTH, INVALID_EMAIL_MESSAGE),
  v.rfcEmail(INVALID_EMAIL_MESSAGE),
  v.regex(/\.[^.@]{2,}$/, INVALID_EMAIL_MESSAGE),
);

export const loginCodeSchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^\\d{${LOGIN_CODE_LENGTH}}$`), 'Enter the six digits from the email.'),
);

/** Returns a typed handle as it is stored: lowercase, without the leading `@`. */
export function normalizeHandle(text) {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export const handleSchema = v.pipe(
  v.string(),
  v.transform(normalizeHandle),
  v.regex(/^[a-z0-9_]*$/, 'Use only letters, digits and _.'),
  v.minLength(HANDLE_MIN_LENGTH, HANDLE_LENGTH_MESSAGE),
  v.maxLength(HANDLE_MAX_LENGTH, HANDLE_LENGTH_MESSAGE),
  // Firestore reserves document ids of this form.
  v.check((handle) => !/^__.*__$/.test(handle), 'A handle can’t both start and end with __.'),
);

export const displayNameSchema = createRequiredTextSchema(
  DISPLAY_NAME_MAX_LENGTH,
  'Add the name people know you by.',
);
export const titleSchema = createRequiredTextSchema(TITLE_MAX_LENGTH, 'Give it a title.');
export const commentSchema = createTextSchema(COMMENT_MAX_LENGTH);
export const addressSchema = createTextSchema(ADDRESS_MAX_LENGTH);
export const descriptionSchema = createTextSchema(DESCRIPTION_MAX_LENGTH);
export const noteBodySchema = createRequiredTextSchema(NOTE_MAX_LENGTH, 'Write something first.');
export const messageBodySchema = createRequiredTextSchema(
  MESSAGE_MAX_LENGTH,
  'Write something first.',
);
export const reportDetailsSchema = createTextSchema(REPORT_DETAILS_MAX_LENGTH);

export const webUrlSchema = v.pipe(
  createTextSchema(URL_MAX_LENGTH),
  v.regex(/^https?:\/\/\S+$/i, 'A link starts with https:// and has no spaces.'),
);

/** A link field that may be left blank, which gives null. */
export const optionalWebUrlSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim() || null),
  v.nullable(webUrlSchema),
);
