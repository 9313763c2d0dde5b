import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from './runExpo.mjs';

const UNRELEASED_DIRECTORIES = ['/bench/', '/dev/', '/functions/src/', '/test/'];

/** For each platform, the prefixes of source paths that its bundle must not contain. */
const FORBIDDEN_PREFIXES = {
  ios: UNRELEASED_DIRECTORIES,
  // Its native module is not linked on Android, so importing it would throw.
  android: [...UNRELEASED_DIRECTORIES, '/node_modules/react-native-maps/'],
};

// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

async function readJson(filePath) {
  return JSON.parse(await fs.readFile(filePath, 'utf8'));
}

async function formatTotalSize(filePaths) {
  const fileStats = await Promise.all(filePaths.map((filePath) => fs.stat(filePath)));
  const totalBytes = fileStats.reduce((sum, { size }) => sum + size, 0);
  return `${(totalBytes / 1e6).toFixed(1)} MB`;
}

async function checkSources(platform, bundlePath) {
  const { sources } = await readJson(`${bundlePath}.map`);
  // Guards against a change of path format, which would make the prefixes match nothing.
  assert.ok(sources.includes('/src/App.js'), `The ${platform} source map lacks /src/App.js.`);
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_PREFIXES[platform].some((prefix) => source.startsWith(prefix)),
  );
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains ${forbiddenSources.join(', ')}.`,
  );
}

/** Exports the production entry for both platforms, checks its sources and prints its sizes. */
export async function checkBundles(outputDirectory) {
  const exportOptions = ['--source-maps', '--output-dir', outputDirectory];
  if (!CAN_COMPILE_BYTECODE) exportOptions.push('--no-bytecode');
  await runExpo(['export', '--platform', 'ios', '--platform', 'android', ...exportOptions]);

  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  for (const platform of Object.keys(FORBIDDEN_PREFIXES)) {
    const { bundle, assets } = fileMetadata[platform];
    const bundlePath = path.join(outputDirectory, bundle);
    await checkSources(platform, bundlePath);

    const assetPaths = [...new Set(assets.map((asset) => path.join(outputDirectory, asset.path)))];
    const bundleSize = await formatTotalSize([bundlePath]);
    const assetSize = await formatTotalSize(assetPaths);
    console.log(`${platform}: bundle ${bundleSize}, ${assetPaths.length} assets ${assetSize}`);
  }
}
