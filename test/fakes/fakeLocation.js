import { createEmitter } from './emitter';
import { createFakePermission } from './fakePermission';

export const DEFAULT_POSITION = { lat: 38.7107, lng: -9.1421, accuracyMeters: 8 };

export function createFakeLocation() {
  const emitter = createEmitter();
  let position = DEFAULT_POSITION;

  return {
    ...createFakePermission(),
    hasServicesEnabled: async () => true,
    getLastKnownPosition: async () => position,
    getCurrentPosition: async () => position,
    watchPosition: emitter.subscribe,

    setPosition(nextPosition) {
      position = { ...DEFAULT_POSITION, ...nextPosition };
      return emitter.emit(position);
    },
  };
}
