import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, MAIL_DIRECTORY, PORTS } from './settings.js';

/** Mail to this domain is refused, to show how the app behaves when SMTP fails. */
const REFUSED_DOMAIN = '@smtp-down.example';

async function storeMail(stream, recipient) {
  const { subject, text, html } = await simpleParser(stream);
  const mail = { recipient, subject, text, html };
  const inboxDirectory = path.join(MAIL_DIRECTORY, encodeURIComponent(recipient));
  await mkdir(inboxDirectory, { recursive: true });
  await writeFile(path.join(inboxDirectory, `${Date.now()}.json`), JSON.stringify(mail));
  return mail;
}

/** Starts an SMTP server that writes each mail to MAIL_DIRECTORY and passes it to `onMail`. */
export async function startMailServer({ onMail }) {
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    closeTimeout: 100,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ username }, session, callback) => callback(null, { user: username }),
    onRcptTo: ({ address }, session, callback) =>
      callback(address.endsWith(REFUSED_DOMAIN) ? new Error('Service unavailable') : null),
    onData(stream, session, callback) {
      storeMail(stream, session.envelope.rcptTo[0].address)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');

  return { stop: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
