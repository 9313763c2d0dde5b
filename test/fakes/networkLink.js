import { BackendError } from '../../src/domain/errors';

const LOCAL_METHOD_NAMES = ['close', 'setNetworkEnabled', 'signOut', 'watchUserId'];
const LISTENER_METHOD_NAMES = ['watchRow', 'watchRows'];

/**
 * The network between one phone and `backend`; the app uses `link.backend`.
 * - `link.isServerReachable = false` is Wi-Fi without internet.
 * - `link.interceptRequest({ methodName, args, sendRequest })` can delay, drop or fail a request.
 */
export function createNetworkLink({ backend, network }) {
  const link = {
    isServerReachable: true,
    interceptRequest: ({ sendRequest }) => sendRequest(),
  };

  function isOnline() {
    return network.isConnected() && link.isServerReachable;
  }

  function wrapMethod(methodName, method) {
    if (typeof method !== 'function') return wrapMethods(method);
    if (LOCAL_METHOD_NAMES.includes(methodName)) return method;
    if (LISTENER_METHOD_NAMES.includes(methodName)) {
      return (source, parameters, onResult, onError) =>
        method(source, parameters, (result) => isOnline() && onResult(result), onError);
    }
    return async (...args) => {
      if (!isOnline()) throw new BackendError('unreachable');
      return link.interceptRequest({ methodName, args, sendRequest: () => method(...args) });
    };
  }

  function wrapMethods(methods) {
    return Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [name, wrapMethod(name, method)]),
    );
  }

  link.backend = wrapMethods(backend);
  return link;
}
