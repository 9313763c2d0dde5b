// The entry of a development build: the real device, and the emulators on Metro's host.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createLocalConfig } from './localConfig';
import { BASE_PORTS, getPorts } from './ports';
import { App } from '../src/App';
import { createDevice } from '../src/device';
import { registerBackgroundSync } from '../src/device/backgroundSync';
import { createRuntime } from '../src/runtime/runtime';
import { createBackend } from '../src/services/backend';

const [host, metroPort] = Constants.expoConfig.hostUri.split(':');
const config = createLocalConfig({ host, ports: getPorts(Number(metroPort) - BASE_PORTS.metro) });
const device = createDevice();
const backend = createBackend({ config, device });
const runtime = createRuntime({ config, device, backend });

function Root() {
  return <App runtime={runtime} />;
}

registerBackgroundSync(runtime);
registerRootComponent(Root);
