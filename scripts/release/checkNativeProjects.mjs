import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './runExpo.mjs';

/** For each generated file, the text that a config plugin must have written to it. */
const EXPECTED_CONTENTS = {
  'android/gradle.properties': ['AsyncStorage_db_size_in_MB='],
  'MainActivity.kt': ['prepareLaunchIntent(savedInstanceState)', 'override fun onNewIntent'],
  'ShareViewController.swift': ['linkAttachments.first', 'self.finishedImageCount += 1'],
  'ShareExtensionPreprocessor.js': ['metas.pageUrl'],
  'ShareExtension-Info.plist': [
    'NSExtensionActivationSupportsImageWithMaxCount',
    'NSExtensionActivationSupportsText',
    'NSExtensionActivationSupportsWebPageWithMaxCount',
    'NSExtensionActivationSupportsWebURLWithMaxCount',
  ],
};

// `expo prebuild` edits package.json and overwrites ios/ and android/, so it runs on a copy.
async function createProjectCopy(projectDirectory) {
  const manifestJson = await fs.readFile(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8');
  const { dependencies, expo } = JSON.parse(manifestJson);
  const configPath = path.join(ROOT_DIRECTORY, 'app.config.js');
  await fs.mkdir(projectDirectory, { recursive: true });
  await fs.writeFile(
    path.join(projectDirectory, 'package.json'),
    JSON.stringify({ name: 'findling-prebuild', dependencies, expo }),
  );
  await fs.writeFile(
    path.join(projectDirectory, 'app.config.js'),
    `module.exports = require(${JSON.stringify(configPath)});`,
  );
}

/** Generates the Xcode and Gradle projects, and asserts what introspection does not show. */
export async function checkNativeProjects(projectDirectory) {
  await createProjectCopy(projectDirectory);
  await runExpo(['prebuild', projectDirectory, '--no-install']);

  const filePaths = await fs.readdir(projectDirectory, { recursive: true });
  for (const [fileName, expectedTexts] of Object.entries(EXPECTED_CONTENTS)) {
    const filePath = filePaths.find((candidate) => candidate.endsWith(fileName));
    assert.ok(filePath, `expo prebuild did not generate ${fileName}.`);
    const contents = await fs.readFile(path.join(projectDirectory, filePath), 'utf8');
    for (const text of expectedTexts) {
      assert.ok(contents.includes(text), `${filePath} does not contain "${text}".`);
    }
  }
  console.log('The generated native projects contain the config plugins’ changes.');
}
