const listeners = new Set<(state: { isConnected: boolean }) => void>();
let state = { isConnected: true };

/** Stands in for expo-network, with a switch. */
export const network = {
  getNetworkStateAsync: async () => state,
  addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  set(isConnected: boolean) {
    state = { isConnected };
    listeners.forEach((listener) => listener(state));
  },
};
