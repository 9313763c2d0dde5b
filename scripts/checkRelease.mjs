// Checks what a store build would contain, without a native SDK.
import fs from 'node:fs/promises';
import path from 'node:path';

import { checkBundles } from './release/checkBundles.mjs';
import { checkNativeConfig } from './release/checkNativeConfig.mjs';
import { checkNativeProjects } from './release/checkNativeProjects.mjs';
import { ROOT_DIRECTORY } from './release/runExpo.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

await fs.rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await checkNativeConfig();
await checkNativeProjects(path.join(OUTPUT_DIRECTORY, 'native'));
await checkBundles(path.join(OUTPUT_DIRECTORY, 'bundles'));
console.log('The release check passed.');
