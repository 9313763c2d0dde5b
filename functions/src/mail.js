import {
  MAIL_FROM,
  SMTP_HOST,
  SMTP_PASSWORD,
  SMTP_PORT,
  SMTP_REQUIRE_TLS,
  SMTP_USER,
} from './settings.js';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

/** Sends one mail over SMTP. The calling function must list SMTP_PASSWORD in its secrets. */
export async function sendMail({ recipient, subject, text, html }) {
  // Imported on first use: every function loads this module, and few of them send mail.
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    host: SMTP_HOST.value(),
    port: SMTP_PORT.value(),
    secure: SMTP_PORT.value() === IMPLICIT_TLS_PORT,
    requireTLS: SMTP_REQUIRE_TLS.value(),
    auth: { user: SMTP_USER.value(), pass: SMTP_PASSWORD.value() },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ from: MAIL_FROM.value(), to: recipient, subject, text, html });
}
