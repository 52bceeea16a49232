export interface PushDevice {
  platform: 'ios' | 'android';
  token: string;
}

/** What a notification is about. Both ids are absent if the phone lost the notification's data. */
export interface PushTarget {
  boardId?: string;
  noticeId?: string;
}

export interface PushChannel {
  id: string;
  name: string;
}

export interface PushRegistrationOptions {
  /** Whether the system's permission dialog may open. */
  canPrompt: boolean;
  /** The notification categories that Android lists in its settings. */
  channels: readonly PushChannel[];
}

export interface Push {
  /** Resolves to null if notifications are not permitted. Rejects if the phone gets no token. */
  register(options: PushRegistrationOptions): Promise<PushDevice | null>;
  /** Clears the app's notifications from the tray and stops delivery to this phone. */
  unregister(): Promise<void>;
  /** Reports notifications that arrive while the app is open. Returns the unsubscribe function. */
  onReceive(listener: (target: PushTarget) => void): () => void;
  /** Reports each tap once, also the one that started the app. Returns the unsubscribe function. */
  onOpen(listener: (target: PushTarget) => void): () => void;
  openSystemSettings(): Promise<void>;
}
