// CommonJS without Node modules, so that Metro, Jest and the Node scripts can all load it.
const { version } = require('../package.json');

const PROJECT_ID = 'demo-findling';

/** Returns the app's `config` for the emulators on `host`. `ports` has the keys of PORTS. */
function createLocalConfig({ host, ports }) {
  return {
    firebase: { apiKey: 'local-api-key', projectId: PROJECT_ID, appId: 'local-app-id' },
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
    emulators: { host, authPort: ports.auth, firestorePort: ports.firestore },
    operator: {
      termsUrl: 'https://findling.example/terms',
      privacyUrl: 'https://findling.example/privacy',
      contactEmail: 'hello@findling.example',
    },
    appVersion: version,
  };
}

module.exports = { createLocalConfig, PROJECT_ID };
