import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';

import { inspectUrl } from '../../../functions/src/links/inspectUrl';

const LOOPBACK_HOST = '127.0.0.1';

export function respondWithHtml(body, { status = 200, headers } = {}) {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'text/html', ...headers }).end(body);
}

export function respondWithRedirect(location) {
  return (response) => response.writeHead(302, { Location: location }).end();
}

export function buildMetaTags(tags) {
  return Object.entries(tags)
    .map(([property, content]) => `<meta property="${property}" content="${content}">`)
    .join('');
}

function createLoopbackAgent(Agent, port) {
  const agent = new Agent();
  agent.createConnection = () => net.connect(port, LOOPBACK_HOST);
  return agent;
}

/**
 * Starts a loopback server that answers from `routes`, a Map of path to `(response) => void`.
 * `inspectUrl` runs with agents that connect to this server whatever a URL's host is.
 */
export async function startPageServer() {
  const routes = new Map();
  const requestedPaths = [];
  const fetchErrors = [];
  const server = http.createServer((request, response) => {
    const [path] = request.url.split('?');
    requestedPaths.push(path);
    const sendResponse = routes.get(path) ?? respondWithHtml('', { status: 404 });
    sendResponse(response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address();
  const fetchOptions = {
    httpAgent: createLoopbackAgent(http.Agent, port),
    httpsAgent: createLoopbackAgent(https.Agent, port),
    onFetchError: (error) => fetchErrors.push(error),
    timeoutMs: 60_000,
  };

  return {
    port,
    routes,
    requestedPaths,
    fetchErrors,
    inspectUrl: (url, options) => inspectUrl(url, { ...fetchOptions, ...options }),
    async stopServer() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
