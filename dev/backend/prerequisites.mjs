import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { PORTS } from './settings.js';

/** A problem with the developer's machine. Scripts print its message without a stack trace. */
export class SetupError extends Error {}

export function checkPrograms() {
  // macOS ships a `java` stub that exits with an error, so finding it on PATH is not enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java is not installed. The Firestore emulator needs a JDK on PATH.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError('The Firebase CLI is not on PATH. Run: npm install -g firebase-tools');
  }
}

export async function checkPortsAreFree(portNames, host) {
  for (const portName of portNames) {
    const server = createServer().listen(PORTS[portName], host);
    try {
      await once(server, 'listening');
    } catch {
      throw new SetupError(
        `Port ${PORTS[portName]} (${portName}) is in use. Free it, or set FINDLING_PORT_OFFSET=100.`,
      );
    }
    await once(server.close(), 'close');
  }
}

/** Runs a script's main function, and reports a SetupError in one line. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}
