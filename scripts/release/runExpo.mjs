import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the Expo CLI offline and resolves with its stdout. A failure's error holds its output. */
export async function runExpo(commandArguments) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return stdout;
}
