const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { ROOT_DIRECTORY } = require('./backend/settings');

const OUTPUT_DIRECTORIES = ['.local', 'coverage', 'dist', 'screenshots'];

function createDirectoryPattern(directoryName) {
  const escapedPath = path.join(ROOT_DIRECTORY, directoryName).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[\\\\/])`);
}

/** Returns the Metro config of an Expo project under dev/ that bundles the repository's sources. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [ROOT_DIRECTORY];
  config.resolver.blockList.push(...OUTPUT_DIRECTORIES.map(createDirectoryPattern));
  return config;
}

module.exports = { createMetroConfig };
