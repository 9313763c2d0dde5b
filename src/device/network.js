import NetInfo from '@react-native-community/netinfo';

function subscribeToConnectivity(listener) {
  // `isConnected` is null while unknown; the next request then decides.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

export function createNetwork() {
  // The reachability probe would request a Google host every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe: subscribeToConnectivity };
}
