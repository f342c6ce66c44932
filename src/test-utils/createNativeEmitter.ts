/** The listener API of an Expo module or shared object, for mocks of native packages. */
export function createNativeEmitter() {
  const subscriptions = new Set<{ eventName: string; listener: (event: unknown) => void }>();
  return {
    addListener(eventName: string, listener: (event: unknown) => void) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emitEvent(eventName: string, event?: unknown) {
      [...subscriptions]
        .filter((subscription) => subscription.eventName === eventName)
        .forEach(({ listener }) => listener(event));
    },
    removeAllListeners: () => subscriptions.clear(),
  };
}
