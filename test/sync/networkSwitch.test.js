import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/backend/settings';
import { createLocalConfig } from '../../dev/localConfig';
import { createBackend } from '../../src/services/backend';
import { createFakeDevice } from '../fakes/fakeDevice';

setLogLevel('silent');

let backend;

beforeEach(() => {
  const config = createLocalConfig({ host: LOOPBACK_HOST, ports: PORTS });
  backend = createBackend({ config, device: createFakeDevice() });
});

afterEach(() => backend.close());

test('a read is unreachable while the network is disabled', async () => {
  await backend.setNetworkEnabled(false);

  await expect(backend.fetchRow('users', 'ana')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a read reaches the rules once the network is enabled again', async () => {
  await backend.setNetworkEnabled(false);

  await backend.setNetworkEnabled(true);

  await expect(backend.fetchRow('users', 'ana')).rejects.toMatchObject({ code: 'refused' });
});
