import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST, PORT_OFFSET, PORTS, ROOT_DIRECTORY, RUN_DIRECTORY } from './settings.js';

const FUNCTION_PARAMETERS = {
  SMTP_HOST: LOOPBACK_HOST,
  SMTP_PORT: PORTS.smtp,
  SMTP_USER: 'findling',
  SMTP_REQUIRE_TLS: false,
  MAIL_FROM: 'Findling <hello@findling.example>',
  OPERATOR_EMAIL: 'operator@findling.example',
};

const FUNCTION_SECRETS = {
  SMTP_PASSWORD: 'local-smtp-password',
  LOGIN_CODE_KEY: 'local-login-code-key',
};

function writeDotenvFile(filePath, values) {
  const lines = Object.entries(values).map(([name, value]) => `${name}="${value}"\n`);
  return writeFile(filePath, lines.join(''));
}

/** Writes a copy of firebase.json with local ports and settings, and returns its path. */
export async function writeEmulatorConfig(host) {
  await rm(RUN_DIRECTORY, { recursive: true, force: true });
  await mkdir(RUN_DIRECTORY, { recursive: true });
  await writeDotenvFile(path.join(RUN_DIRECTORY, '.env.local'), FUNCTION_PARAMETERS);
  await writeDotenvFile(path.join(ROOT_DIRECTORY, 'functions/.secret.local'), FUNCTION_SECRETS);

  const config = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'));
  config.functions.configDir = path.relative(ROOT_DIRECTORY, RUN_DIRECTORY);
  config.emulators = {
    auth: { host, port: PORTS.auth },
    firestore: { host, port: PORTS.firestore, websocketPort: PORTS.firestoreWebSocket },
    functions: { host, port: PORTS.functions },
    hub: { host: LOOPBACK_HOST, port: PORTS.hub },
    logging: { host: LOOPBACK_HOST, port: PORTS.logging },
    eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
    tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
    ui: { enabled: false },
    // Rules tests use project ids of their own, where no trigger runs.
    singleProjectMode: false,
  };

  // The CLI resolves every path against the config file, which therefore sits in the root.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.local-${PORT_OFFSET}.json`);
  await writeFile(configPath, JSON.stringify(config));
  return configPath;
}
