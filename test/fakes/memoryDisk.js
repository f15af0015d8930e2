/** An in-memory AsyncStorage with fault injection. */
export function createMemoryDisk(initialEntries = []) {
  const values = new Map(initialEntries);
  const readKeys = [];
  const writes = [];
  let remainingWriteCount = Infinity;
  let unreadableKeyPattern = null;

  function recordWrite(key, value = "") {
    if (remainingWriteCount === 0)
      throw new Error(`Injected write failure for key ${key}`);
    remainingWriteCount -= 1;
    writes.push({ key, byteCount: Buffer.byteLength(value) });
  }

  return {
    async getItem(key) {
      if (unreadableKeyPattern?.test(key))
        throw new Error(`Injected read failure for key ${key}`);
      readKeys.push(key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      recordWrite(key, value);
      values.set(key, value);
    },
    async removeItem(key) {
      recordWrite(key);
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],

    readKeys,
    writes,
    getEntries: () => [...values],
    findKey: (suffix) => [...values.keys()].find((key) => key.endsWith(suffix)),
    /** After `writeCount` more writes, every write fails. `Infinity` removes the fault. */
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    /** Reads of keys that match `keyPattern` fail. `null` removes the fault. */
    failReads(keyPattern) {
      unreadableKeyPattern = keyPattern;
    },
  };
}
