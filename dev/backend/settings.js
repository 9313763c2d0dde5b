const path = require('node:path');

const { PROJECT_ID } = require('../localConfig');
const { getPorts } = require('../ports');

/** Added to every port, so that several checkouts or test runs can share one machine. */
const PORT_OFFSET = Number(process.env.FINDLING_PORT_OFFSET ?? 0);

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, '.local', String(PORT_OFFSET));
const MAIL_DIRECTORY = path.join(RUN_DIRECTORY, 'mail');
const LOOPBACK_HOST = '127.0.0.1';
const PORTS = getPorts(PORT_OFFSET);

/** Points the Admin SDK of a process at the emulators. */
const ADMIN_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};

module.exports = {
  ADMIN_ENVIRONMENT,
  LOOPBACK_HOST,
  MAIL_DIRECTORY,
  PORT_OFFSET,
  PORTS,
  PROJECT_ID,
  ROOT_DIRECTORY,
  RUN_DIRECTORY,
};
