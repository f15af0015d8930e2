import { createContext, useContext, useSyncExternalStore } from "react";

export const AppContext = createContext(null);

export const useApp = () => useContext(AppContext);

export const useSignal = (signal) =>
  useSyncExternalStore(signal.subscribe, signal.get);

/** `select` must give the same value for the same state. */
export function useStored(select) {
  const { store } = useApp();
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
