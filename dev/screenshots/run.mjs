// `npm run screenshots [-- PATTERN...]`. A pattern is a regular expression for scene names.
import { once } from 'node:events';
import { connect } from 'node:net';

import pLimit from 'p-limit';

import { captureScene } from './captureScene.mjs';
import { loadScenes } from './loadScenes.mjs';
import { createMediaHandler } from './mediaCache.mjs';
import { exportPreview, servePreview } from './previewServer.mjs';
import { runWithLocalBackend } from '../backend/localBackend.mjs';
import { checkPortsAreFree, runScript, SetupError } from '../backend/prerequisites.mjs';
import { LOOPBACK_HOST, PORTS } from '../backend/settings.js';
import { findChromium, launchChromium, MISSING_CHROMIUM_MESSAGE } from '../chromium.js';
import { seedAccounts } from '../seed/seed.mjs';

const SCENE_CONCURRENCY = 3;

async function isBackendRunning() {
  const socket = connect(PORTS.hub, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    if (error.code === 'ECONNREFUSED') return false;
    throw error;
  } finally {
    socket.destroy();
  }
}

function printResult(scene, { error, pageErrors }) {
  console.log(`${error ? 'FAIL' : 'ok  '} ${scene.name}`);
  if (!error) return;
  for (const message of [error.message, ...pageErrors]) {
    console.log(message.replace(/^/gm, '     '));
  }
}

async function captureScenes(scenes) {
  await seedAccounts({ host: LOOPBACK_HOST });
  const browser = await launchChromium();
  const previewServer = await servePreview();
  const handleMediaRoute = createMediaHandler();
  try {
    await pLimit(SCENE_CONCURRENCY).map(scenes, async (scene) => {
      const result = await captureScene({ browser, handleMediaRoute }, scene);
      printResult(scene, result);
      if (result.error) process.exitCode = 1;
    });
  } finally {
    await browser.close();
    previewServer.close();
  }
}

await runScript(async () => {
  if (!findChromium()) throw new SetupError(MISSING_CHROMIUM_MESSAGE);
  await checkPortsAreFree(['preview'], LOOPBACK_HOST);
  const scenes = await loadScenes(new RegExp(process.argv.slice(2).join('|')));
  await exportPreview();

  if (await isBackendRunning()) await captureScenes(scenes);
  else await runWithLocalBackend(() => captureScenes(scenes));
});
