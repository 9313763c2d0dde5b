const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { MAIL_DIRECTORY } = require('./settings');

/** Returns the mails that the local SMTP server received for `recipient`, oldest first. */
function readMails(recipient) {
  const inboxDirectory = path.join(MAIL_DIRECTORY, encodeURIComponent(recipient));
  if (!existsSync(inboxDirectory)) return [];
  return readdirSync(inboxDirectory)
    .sort()
    .map((fileName) => JSON.parse(readFileSync(path.join(inboxDirectory, fileName), 'utf8')));
}

function findLoginCode(mail) {
  return mail.subject.match(/\b\d{6}\b/)?.[0] ?? null;
}

/** Returns the code in the newest mail to `recipient`, or null when there is none. */
function readLoginCode(recipient) {
  const latestMail = readMails(recipient).at(-1);
  return latestMail ? findLoginCode(latestMail) : null;
}

module.exports = { findLoginCode, readLoginCode, readMails };
