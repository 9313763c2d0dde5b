import QRCode from 'qrcode';

import { PORTS } from './backend/settings.js';
import { PEOPLE } from './seed/data/people.mjs';

const EMAIL_COLUMN_WIDTH = 26;

/** Prints where to open the app, and the test logins. `host` is the address that a phone uses. */
export async function printInstructions(host) {
  const metroUrl = `http://${host}:${PORTS.metro}`;
  const developmentBuildUrl = `findling://expo-development-client/?url=${encodeURIComponent(metroUrl)}`;
  if (process.stdout.isTTY) {
    console.log(await QRCode.toString(developmentBuildUrl, { type: 'terminal', small: true }));
  }

  const lines = [
    '',
    `Browser preview  http://localhost:${PORTS.preview} (the first load takes a minute)`,
    `Phone            ${metroUrl} in a development build`,
    '',
    'Test logins (any other address starts a new account):',
    ...Object.values(PEOPLE).map(
      ({ email, summary }) => `  ${email.padEnd(EMAIL_COLUMN_WIDTH)}${summary}`,
    ),
    '',
    'Each login code is printed here. Ctrl-C stops everything.',
  ];
  console.log(lines.join('\n'));
}
