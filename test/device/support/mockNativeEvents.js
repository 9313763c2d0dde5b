/**
 * Makes the Jest mock of an `addListener([eventName,] listener)` function keep its listeners.
 * Returns `emitEvent(payload, eventName)`, which resolves once every listener has.
 */
export function mockNativeEvents(addListenerMock) {
  const subscriptions = new Set();

  addListenerMock.mockImplementation((...listenerArguments) => {
    const subscription = { listener: listenerArguments.pop(), eventName: listenerArguments.pop() };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  });

  return async function emitEvent(payload, eventName) {
    const receivers = [...subscriptions].filter(
      (subscription) => subscription.eventName === eventName,
    );
    await Promise.all(receivers.map(({ listener }) => listener(payload)));
  };
}
