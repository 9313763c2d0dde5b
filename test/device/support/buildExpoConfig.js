import fs from 'node:fs';
import { parseEnv } from 'node:util';

const EXAMPLE_SETTINGS = parseEnv(
  fs.readFileSync(require.resolve('../../../.env.example'), 'utf8'),
);

/** Evaluates app.config.js with .env.example and `settingOverrides` as its environment. */
export function buildExpoConfig(settingOverrides = {}) {
  const environment = { ...process.env, ...EXAMPLE_SETTINGS, ...settingOverrides };
  const replacedEnvironment = jest.replaceProperty(process, 'env', environment);
  let expoConfig;
  jest.isolateModules(() => {
    expoConfig = jest.requireActual('../../../app.config');
  });
  replacedEnvironment.restore();
  return expoConfig;
}
