/** An in-memory storage service that starts with `records`, by key. */
export function createMemoryStorage(records = {}) {
  const values = new Map(
    Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  let shouldFailWrite = () => false;

  function assertWritable(key) {
    if (shouldFailWrite(key)) {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
  }

  return {
    getString: key => values.get(key),
    set(key, value) {
      assertWritable(key);
      values.set(key, value);
    },
    clear() {
      assertWritable();
      values.clear();
    },

    getKeys: () => [...values.keys()],
    readRecord: key => (values.has(key) ? JSON.parse(values.get(key)) : undefined),
    /** Makes every write throw, or only those whose key satisfies `predicate`. */
    failWrites(predicate = () => true) {
      shouldFailWrite = predicate;
    },
    allowWrites() {
      shouldFailWrite = () => false;
    },
  };
}
