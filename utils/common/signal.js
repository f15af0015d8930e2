/** One changing value, in the shape that `useSyncExternalStore` takes. */
export function createSignal(initial) {
  const listeners = new Set();
  let value = initial;
  return {
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `listener` whenever one of the values that `select` lists has changed. */
export function watch(signal, select, listener) {
  let seen = select(signal.get());
  return signal.subscribe(() => {
    const before = seen;
    seen = select(signal.get());
    if (seen.some((value, index) => value !== before[index])) listener();
  });
}
