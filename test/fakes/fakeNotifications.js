import { createEmitter } from './emitter';
import { createFakePermission } from './fakePermission';

export function createFakeNotifications() {
  const emitter = createEmitter();
  const shownNotifications = [];
  const dismissedIds = [];

  return {
    ...createFakePermission(),
    shownNotifications,
    dismissedIds,
    showNotification: async (notification) => shownNotifications.push(notification),
    subscribeToOpens: emitter.subscribe,
    dismissNotification: async (id) => dismissedIds.push(id),
    dismissAll: async () => shownNotifications.splice(0),

    tapNotification: ({ url }) => emitter.emit(url),
  };
}
