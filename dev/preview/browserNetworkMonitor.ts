import type { NetworkMonitor } from 'src/services/services';

// In Chromium, NetInfo listens to `navigator.connection`, which misses a return to online.
export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    addEventListener('online', reportState, { signal: controller.signal });
    addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
