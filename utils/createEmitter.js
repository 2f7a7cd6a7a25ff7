export function createEmitter() {
  const subscriptions = new Set();
  return {
    /** Returns a function that unsubscribes. */
    subscribe(type, handler) {
      const subscription = { type, handler };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    emit(type, event) {
      for (const subscription of [...subscriptions]) {
        if (subscription.type === type) subscription.handler(event);
      }
    },
  };
}
