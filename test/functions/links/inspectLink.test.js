import { startPageServer } from './pageServer';
import { callFunction, createCaller } from '../../support/callFunction';

let server;
let loopbackUrl;

beforeEach(async () => {
  server = await startPageServer();
  loopbackUrl = `http://127.0.0.1:${server.port}/private`;
});

afterEach(() => server.stopServer());

test('refuses a signed-out caller', async () => {
  const { error } = await callFunction('inspectLink', { url: loopbackUrl });

  expect(error.status).toBe('UNAUTHENTICATED');
});

test('refuses a URL that is not http(s)', async () => {
  const caller = await createCaller();

  const { error } = await callFunction('inspectLink', { url: 'javascript:alert(1)' }, caller);

  expect(error).toMatchObject({ status: 'INVALID_ARGUMENT', details: { field: 'url' } });
});

test('requests no private address, in the emulator too', async () => {
  const caller = await createCaller();

  const { result } = await callFunction('inspectLink', { url: loopbackUrl }, caller);

  expect(result).toMatchObject({ url: loopbackUrl, kind: null, title: null });
  expect(server.requestedPaths).toEqual([]);
});
