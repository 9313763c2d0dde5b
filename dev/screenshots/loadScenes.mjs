import { readdir } from 'node:fs/promises';

import { SetupError } from '../backend/prerequisites.mjs';

const SCENES_DIRECTORY_URL = new URL('scenes/', import.meta.url);

/** A file that does not load fails the run, and the other files' scenes are still captured. */
async function importScenes(fileName) {
  try {
    const { scenes } = await import(new URL(fileName, SCENES_DIRECTORY_URL));
    if (!Array.isArray(scenes)) throw new TypeError('The export `scenes` is not an array.');
    return scenes;
  } catch (error) {
    console.error(`FAIL scenes/${fileName}: ${error.message}`);
    process.exitCode = 1;
    return [];
  }
}

export async function loadScenes(namePattern) {
  const fileNames = (await readdir(SCENES_DIRECTORY_URL)).filter((name) => name.endsWith('.mjs'));
  const sceneLists = await Promise.all(fileNames.map(importScenes));
  const scenes = sceneLists.flat().filter(({ name }) => namePattern.test(name));
  if (scenes.length === 0) throw new SetupError(`No scene name matches ${namePattern}.`);
  return scenes;
}
