import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

import { SetupError } from '../backend/prerequisites.mjs';
import { LOOPBACK_HOST, PORT_OFFSET, PORTS, ROOT_DIRECTORY } from '../backend/settings.js';
import { spawnExpoCli } from '../expoCli.mjs';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local', `preview-${PORT_OFFSET}`);

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;

export async function exportPreview() {
  const cliProcess = spawnExpoCli(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY, 'dev/preview'],
    { stdout: 'ignore' },
  );
  const [exitCode] = await once(cliProcess, 'exit');
  if (exitCode !== 0) throw new SetupError(`expo export exited with code ${exitCode}.`);
}

export async function servePreview() {
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .listen(PORTS.preview, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
