/** Notifications appear in the workbench's event log, where they can be opened. */
export function createNotifications(simulator) {
  return {
    getPermission: async () => simulator.conditions.getState().notificationPermission,
    requestPermission: () => simulator.requestPermission('notificationPermission'),
    showNotification: ({ title, body, url }) =>
      simulator.systemEvents.emit({ text: `${title}: ${body}`, notificationUrl: url }),
    subscribeToOpens: simulator.notificationOpens.subscribe,
    async dismissNotification() {},
    dismissAll: () => simulator.systemEvents.emit({ text: 'Dismissed all notifications' }),
  };
}
