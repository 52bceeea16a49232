import type { Push } from 'src/services/push';

/** For tests that are not about push: registration never settles, so nothing is sent or shown. */
export const inertPush: Push = {
  register: () => new Promise(() => undefined),
  unregister: async () => undefined,
  onReceive: () => () => undefined,
  onOpen: () => () => undefined,
  openSystemSettings: async () => undefined,
};
