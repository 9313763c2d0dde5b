// `npm run dev [-- --localhost]`. With --localhost, nothing listens on the local network.
import { parseArgs } from 'node:util';

import { findLoginCode } from './backend/inbox.js';
import { runWithLocalBackend } from './backend/localBackend.mjs';
import { checkPortsAreFree, runScript, SetupError } from './backend/prerequisites.mjs';
import { PORTS } from './backend/settings.js';
import { printInstructions } from './instructions.mjs';
import { startMetroServer } from './metroServer.mjs';
import { chooseNetwork } from './network.js';
import { seedAccounts } from './seed/seed.mjs';

function printMail(mail) {
  const loginCode = findLoginCode(mail);
  if (loginCode) console.log(`Login code for ${mail.recipient}: ${loginCode}`);
  else console.log(`Mail to ${mail.recipient}: ${mail.subject}`);
}

/** Seeds the backend and serves both dev entries, until Metro or the emulators exit. */
async function serveApp({ phoneHost, hostOption }, emulators) {
  const metroServers = [
    { projectDirectory: 'dev', port: PORTS.metro, cliOptions: ['--dev-client', hostOption] },
    { projectDirectory: 'dev/preview', port: PORTS.preview, cliOptions: ['--localhost'] },
  ].map(startMetroServer);
  const exitPromise = Promise.race(
    [emulators, ...metroServers].map((server) => server.exitPromise),
  );
  const readyPromise = Promise.all([
    seedAccounts({ host: phoneHost }),
    ...metroServers.map((server) => server.readyPromise),
  ]);

  try {
    const isReady = await Promise.race([
      readyPromise.then(() => true),
      exitPromise.then(() => false),
    ]);
    if (!isReady) throw new SetupError('Metro or the emulators exited during start-up.');
    await printInstructions(phoneHost);
    await exitPromise;
  } finally {
    await Promise.all(metroServers.map((server) => server.stop()));
  }
}

await runScript(async () => {
  const { values } = parseArgs({ options: { localhost: { type: 'boolean' } } });
  const network = await chooseNetwork({ isLocalhostOnly: values.localhost });
  await checkPortsAreFree(['metro', 'preview'], network.listenHost);
  console.log('Starting the emulators, the sample data and Metro…');
  await runWithLocalBackend((emulators) => serveApp(network, emulators), {
    host: network.listenHost,
    onMail: printMail,
  });
});
// After Ctrl-C during seeding, the Admin SDK would keep retrying its requests.
process.exit();
