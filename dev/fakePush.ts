import uuid from 'react-native-uuid';

import type { Push, PushTarget } from 'src/services/push';
import type { KeyValueStorage } from 'src/services/services';

export const PUSH_TOKEN_STORAGE_KEY = 'fakePush:token';
export const PUSH_REFUSAL_STORAGE_KEY = 'fakePush:isRefused';

type Listener = (target: PushTarget) => void;

export interface FakePush extends Push {
  /** Null until `register` has succeeded, and after `unregister`. */
  getToken(): Promise<string | null>;
  getIsRefused(): Promise<boolean>;
  setIsRefused(isRefused: boolean): Promise<void>;
  /** A notification arrives while the app is open. */
  receiveNotification(target: PushTarget): void;
  /** The worker taps a notification. With no listener yet, it is the tap that starts the app. */
  openNotification(target: PushTarget): void;
}

/** Keeps its token and its permission in `storage`, so that they outlast a restart. */
export function createFakePush(
  storage: KeyValueStorage,
  logMessage: (message: string) => void = console.info,
): FakePush {
  const receiveListeners = new Set<Listener>();
  const openListeners = new Set<Listener>();
  let launchTarget: PushTarget | undefined;

  const push: FakePush = {
    getToken: () => storage.getItem(PUSH_TOKEN_STORAGE_KEY),
    getIsRefused: async () => (await storage.getItem(PUSH_REFUSAL_STORAGE_KEY)) === 'true',
    setIsRefused: (isRefused) => storage.setItem(PUSH_REFUSAL_STORAGE_KEY, String(isRefused)),

    async register() {
      if (await push.getIsRefused()) return null;
      let token = await push.getToken();
      if (token === null) {
        token = uuid.v4().replaceAll('-', '');
        await storage.setItem(PUSH_TOKEN_STORAGE_KEY, token);
        logMessage(`Fake push token: ${token}`);
      }
      return { platform: 'ios', token };
    },
    unregister: () => storage.removeItem(PUSH_TOKEN_STORAGE_KEY),

    onReceive(listener) {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      if (launchTarget) listener(launchTarget);
      launchTarget = undefined;
      return () => void openListeners.delete(listener);
    },

    // Stands for a worker who allows notifications there.
    openSystemSettings: () => push.setIsRefused(false),

    receiveNotification: (target) => receiveListeners.forEach((listener) => listener(target)),
    openNotification(target) {
      if (openListeners.size === 0) launchTarget = target;
      openListeners.forEach((listener) => listener(target));
    },
  };
  return push;
}
