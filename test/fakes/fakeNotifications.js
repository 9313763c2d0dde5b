import { createEmitter } from './emitter';
import { createFakePermission } from './fakePermission';

export function createFakeNotifications() {
  const emitter = createEmitter();
  const shownNotifications = [];

  return {
    ...createFakePermission(),
    shownNotifications,
    showNotification: async (notification) => shownNotifications.push(notification),
    subscribeToOpens: emitter.subscribe,
    dismissAll: async () => shownNotifications.splice(0),

    tapNotification: ({ url }) => emitter.emit(url),
  };
}
