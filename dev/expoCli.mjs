import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

import { ROOT_DIRECTORY } from './backend/settings.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const EXPO_ENVIRONMENT = {
  // Headless mode would skip the web set-up check and print a warning about it.
  EXPO_NO_WEB_SETUP: '0',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts the Expo CLI without prompts or requests to Expo's services. Its errors are printed. */
export function spawnExpoCli(cliArguments, { stdout }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', stdout, 'inherit'],
  });
}
