// Limits that the app, the functions and firestore.rules all enforce.

export const EMAIL_MAX_LENGTH = 254;
export const LOGIN_CODE_LENGTH = 6;
export const LOGIN_CODE_MAX_ATTEMPTS = 5;
export const LOGIN_CODE_LIFETIME_MS = 10 * 60 * 1000;
export const LOGIN_CODE_RESEND_INTERVAL_MS = 45 * 1000;

export const HANDLE_MIN_LENGTH = 3;
export const HANDLE_MAX_LENGTH = 20;
export const DISPLAY_NAME_MAX_LENGTH = 50;

export const TITLE_MAX_LENGTH = 200;
export const COMMENT_MAX_LENGTH = 500;
export const ADDRESS_MAX_LENGTH = 300;
export const URL_MAX_LENGTH = 2048;
export const PLACE_PROVIDER_ID_MAX_LENGTH = 300;
export const SHARED_TEXT_MAX_LENGTH = 10_000;

export const PHOTO_MAX_BYTES = 10 * 1024 * 1024;
export const PHOTO_MAX_EDGE_PIXELS = 2048;

export const DESCRIPTION_MAX_LENGTH = 500;
export const COLLECTION_MAX_ENTRIES = 500;

export const NOTE_MAX_LENGTH = 1000;
export const MESSAGE_MAX_LENGTH = 1000;
export const REPORT_DETAILS_MAX_LENGTH = 1000;

export const CIRCLE_WINDOW_DAYS = 14;
export const CIRCLE_PAGE_SIZE = 30;
export const USER_QUERY_MAX_RESULTS = 30;
