import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { writeEmulatorConfig } from './emulatorConfig.mjs';
import { SetupError } from './prerequisites.mjs';
import { PROJECT_ID, RUN_DIRECTORY } from './settings.js';

const LOG_PATH = path.join(RUN_DIRECTORY, 'emulators.log');

const EMULATOR_ENVIRONMENT = {
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The emulator starts one process per concurrent event, up to 50 by default.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  JAVA_TOOL_OPTIONS: '-Xmx2g',
  // Without this the Admin SDK probes for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

/** Resolves true when the emulators are ready, and false when they exit or cannot load the code. */
function waitUntilReady(cliProcess) {
  return new Promise((resolve) => {
    cliProcess.once('exit', () => resolve(false));
    createInterface({ input: cliProcess.stdout }).on('line', (line) => {
      if (line.includes('Failed to load function definition')) resolve(false);
      if (line.includes('All emulators ready')) resolve(true);
    });
  });
}

/** Starts the Auth, Firestore and Functions emulators on `host`. */
export async function startEmulators({ host }) {
  const configPath = await writeEmulatorConfig(host);
  const cliArguments = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  // Detached, because a second SIGINT from the terminal makes the CLI exit and leave Java running.
  const cliProcess = spawn(
    'firebase',
    ['emulators:start', '--config', configPath, ...cliArguments],
    {
      cwd: RUN_DIRECTORY,
      detached: true,
      env: { ...process.env, ...EMULATOR_ENVIRONMENT },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const logStream = createWriteStream(LOG_PATH);
  cliProcess.stdout.pipe(logStream, { end: false });
  cliProcess.stderr.pipe(logStream, { end: false });
  const exitPromise = once(cliProcess, 'exit');

  async function stopEmulators() {
    if (!cliProcess.killed) cliProcess.kill('SIGINT');
    await exitPromise;
    await rm(configPath, { force: true });
  }
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) process.on(signal, stopEmulators);

  if (!(await waitUntilReady(cliProcess))) {
    await stopEmulators();
    throw new SetupError(`The Firebase emulators did not start. See ${LOG_PATH}`);
  }
  return { stop: stopEmulators, exitPromise };
}
