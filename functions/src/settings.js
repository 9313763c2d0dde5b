import { defineBoolean, defineInt, defineSecret, defineString } from 'firebase-functions/params';

/** The region of the HTTP functions, and so a part of the app's `functionsUrl`. */
export const REGION = 'us-central1';

export const SMTP_HOST = defineString('SMTP_HOST');
export const SMTP_PORT = defineInt('SMTP_PORT', { default: 587 });
export const SMTP_USER = defineString('SMTP_USER');
export const SMTP_REQUIRE_TLS = defineBoolean('SMTP_REQUIRE_TLS', { default: true });
export const MAIL_FROM = defineString('MAIL_FROM');
export const OPERATOR_EMAIL = defineString('OPERATOR_EMAIL');

export const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');
export const LOGIN_CODE_KEY = defineSecret('LOGIN_CODE_KEY');
