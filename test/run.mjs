import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { runWithLocalBackend } from '../dev/backend/localBackend.mjs';
import { runScript } from '../dev/backend/prerequisites.mjs';

const JEST_PATH = createRequire(import.meta.url).resolve('jest/bin/jest');

async function runJest() {
  const jestProcess = spawn(process.execPath, [JEST_PATH, ...process.argv.slice(2)], {
    stdio: 'inherit',
  });
  const [exitCode] = await once(jestProcess, 'exit');
  process.exitCode = exitCode ?? 1;
}

await runScript(() => runWithLocalBackend(runJest));
