const KEY_PREFIX = 'hushpop.';

export function createBrowserStorage() {
  let shouldFailWrites = false;

  function assertWritable() {
    if (shouldFailWrites) {
      throw new Error('Write rejected: setWriteFailure(true) is in effect');
    }
  }

  return {
    getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
    set(key, value) {
      assertWritable();
      localStorage.setItem(KEY_PREFIX + key, value);
    },
    clear() {
      assertWritable();
      Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .forEach(key => localStorage.removeItem(key));
    },
    setWriteFailure(shouldFail) {
      shouldFailWrites = shouldFail;
    },
  };
}
