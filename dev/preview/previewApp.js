import { getApps } from 'firebase/app';
import { getAuth, signInWithCustomToken } from 'firebase/auth';

import { installAirplaneMode } from './airplaneMode';
import { createSimulator } from './simulator';
import { createStandIns } from './standIns';
import { App } from '../../src/App';
import { createRuntime } from '../../src/runtime/runtime';
import { createBackend } from '../../src/services/backend';
import { createLocalConfig } from '../localConfig';
import { BASE_PORTS, getPorts } from '../ports';

/** Signs in the user of `?userId=…&email=…`, and removes the query so a reload does not repeat it. */
async function signInFromQuery(device) {
  const { userId, email } = Object.fromEntries(new URLSearchParams(window.location.search));
  if (!userId) return;
  // The Auth emulator accepts plain JSON as a custom token.
  await signInWithCustomToken(getAuth(getApps()[0]), JSON.stringify({ uid: userId }));
  await device.sessionStorage.writeSession({ userId, email });
  window.history.replaceState(null, '', window.location.pathname);
}

/** Returns the root component. The workbench and the scenes use the globals that it sets. */
export async function createPreviewApp() {
  const { hostname, port } = window.location;
  const ports = getPorts(Number(port) - BASE_PORTS.preview);
  const config = createLocalConfig({ host: hostname, ports });
  const simulator = createSimulator();
  window.simulator = simulator;

  const device = await createStandIns(simulator);
  const backend = createBackend({ config, device });
  await signInFromQuery(device);
  installAirplaneMode(simulator);

  // The screenshot runner defines inspectLinkStandIn, so that no run requests a real site.
  const inspectLink = window.inspectLinkStandIn ?? backend.inspectLink;
  const runtime = createRuntime({ config, device, backend: { ...backend, inspectLink } });
  window.runtime = runtime;

  return function PreviewApp() {
    return <App runtime={runtime} />;
  };
}
