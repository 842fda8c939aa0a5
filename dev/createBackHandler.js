/** A stand-in for React Native's BackHandler. `pressBack` returns whether a listener handled it. */
export function createBackHandler() {
  const listeners = new Set();
  return {
    addEventListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    pressBack: () => [...listeners].reverse().some(listener => listener()),
  };
}
