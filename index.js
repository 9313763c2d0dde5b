import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDevice } from './src/device';
import { registerBackgroundSync } from './src/device/backgroundSync';
import { readConfig } from './src/device/config';
import { createRuntime } from './src/runtime/runtime';
import { createBackend } from './src/services/backend';

const config = readConfig();
const device = createDevice();
const backend = createBackend({ config, device });
const runtime = createRuntime({ config, device, backend });

function Root() {
  return <App runtime={runtime} />;
}

registerBackgroundSync(runtime);
registerRootComponent(Root);
