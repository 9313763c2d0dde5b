/** A request to this URL fails with a network error, without opening a connection. */
const UNREACHABLE_URL = `blob:${window.location.origin}/airplane-mode`;

/** Bundled assets and local files stay readable in airplane mode, as on a phone. */
function isRemoteUrl(url) {
  const { origin, protocol } = new URL(url, window.location.href);
  return protocol.startsWith('http') && origin !== window.location.origin;
}

/** Makes open and new fetch and XMLHttpRequest calls fail while `isAirplaneMode` is true. */
export function installAirplaneMode(simulator) {
  let connection = new AbortController();

  function updateConnection({ isAirplaneMode }) {
    if (isAirplaneMode) connection.abort(new TypeError('Network request failed'));
    else if (connection.signal.aborted) connection = new AbortController();
  }
  updateConnection(simulator.conditions.getState());
  simulator.conditions.subscribe(updateConnection);

  const fetchFromBrowser = window.fetch;
  window.fetch = function fetchWhileConnected(input, options) {
    const request = new Request(input, options);
    if (!isRemoteUrl(request.url)) return fetchFromBrowser(request);
    const signal = AbortSignal.any([request.signal, connection.signal]);
    return fetchFromBrowser(request, { signal });
  };

  window.XMLHttpRequest = class extends window.XMLHttpRequest {
    open(method, url, ...options) {
      if (!isRemoteUrl(url)) return super.open(method, url, ...options);
      connection.signal.addEventListener('abort', () => this.abort());
      return super.open(method, connection.signal.aborted ? UNREACHABLE_URL : url, ...options);
    }
  };
}
