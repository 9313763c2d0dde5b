import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { spawnExpoCli } from './expoCli.mjs';

/** Starts Metro for the Expo project in `projectDirectory`, and prints its output once it is ready. */
export function startMetroServer({ projectDirectory, port, cliOptions }) {
  const cliArguments = ['start', projectDirectory, '--port', String(port), ...cliOptions];
  const cliProcess = spawnExpoCli(cliArguments, { stdout: 'pipe' });
  const exitPromise = once(cliProcess, 'exit');

  const readyPromise = new Promise((resolve) => {
    let isReady = false;
    createInterface({ input: cliProcess.stdout }).on('line', (line) => {
      if (isReady) console.log(line);
      isReady ||= line.includes('Logs for your project');
      if (isReady) resolve();
    });
  });

  function stopServer() {
    cliProcess.kill();
    return exitPromise;
  }

  return { readyPromise, exitPromise, stop: stopServer };
}
