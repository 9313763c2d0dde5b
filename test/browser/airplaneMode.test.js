import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';

import { LOOPBACK_HOST } from '../../dev/backend/settings';
import { launchChromium, openLoopbackPage } from '../../dev/chromium';

const INSTALL_SCRIPT = `
  const conditions = {
    getState: () => ({ isAirplaneMode: false }),
    subscribe(listener) {
      window.setAirplaneMode = (isAirplaneMode) => listener({ isAirplaneMode });
    },
  };
  installAirplaneMode({ conditions });
`;

let browser;
let page;
let server;
let backendUrl;

function handleRequest(request, response) {
  response.writeHead(200, { 'Access-Control-Allow-Origin': '*', 'Content-Type': 'text/html' });
  response.write('<p>ok</p>');
  if (request.url !== '/stream') response.end();
}

function setAirplaneMode(isAirplaneMode) {
  return page.evaluate((isEnabled) => window.setAirplaneMode(isEnabled), isAirplaneMode);
}

function requestWithFetch(url) {
  return fetch(url).then(
    () => 'load',
    () => 'error',
  );
}

function requestWithXhr(url) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    for (const type of ['load', 'error']) request.addEventListener(type, () => resolve(type));
    request.open('GET', url);
    request.send();
  });
}

beforeAll(async () => {
  server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  backendUrl = `http://${LOOPBACK_HOST}:${server.address().port}`;
  browser = await launchChromium();
});

beforeEach(async () => {
  const source = await readFile(require.resolve('../../dev/preview/airplaneMode'), 'utf8');
  page = await openLoopbackPage(browser);
  // localhost and LOOPBACK_HOST are different origins, as the preview and the emulators are.
  await page.goto(`http://localhost:${server.address().port}`);
  await page.addScriptTag({ type: 'module', content: source + INSTALL_SCRIPT });
  await page.waitForFunction(() => 'setAirplaneMode' in window);
});

afterEach(() => page.close());

afterAll(async () => {
  await browser.close();
  server.close();
});

describe.each([
  ['fetch', requestWithFetch],
  ['XMLHttpRequest', requestWithXhr],
])('%s in the preview', (apiName, sendRequest) => {
  test('fails in airplane mode', async () => {
    await setAirplaneMode(true);

    expect(await page.evaluate(sendRequest, backendUrl)).toBe('error');
  });

  test('succeeds after airplane mode ends', async () => {
    await setAirplaneMode(true);
    await setAirplaneMode(false);

    expect(await page.evaluate(sendRequest, backendUrl)).toBe('load');
  });
});

test('airplane mode breaks an open response stream', async () => {
  const response = await page.evaluateHandle((url) => fetch(url), `${backendUrl}/stream`);

  await setAirplaneMode(true);

  await expect(response.evaluate(({ body }) => body.getReader().closed)).rejects.toThrow();
});

test('bundled assets load in airplane mode', async () => {
  await setAirplaneMode(true);

  expect(await page.evaluate(requestWithFetch, '/asset')).toBe('load');
});
