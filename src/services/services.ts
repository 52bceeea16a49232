import type { AudioPlayer } from './audioPlayer';
import type { AuthBrowser } from './authBrowser';
import type { Billing } from './billing';
import type { DatabaseProvider } from './database';
import type { FileExchange } from './fileExchange';
import type { HttpClient } from './httpClient';
import type { MapView } from './mapView';
import type { ImageViewer, PhotoPicker } from './photos';
import type { Push } from './push';
import type { ConnectRealtime } from './realtime';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface CrashReporter {
  captureException(error: unknown): void;
}

/** Everything that the app needs from the phone and the network. The entry point supplies it. */
export interface Services {
  httpClient: HttpClient;
  connectRealtime: ConnectRealtime;
  network: NetworkMonitor;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  databases: DatabaseProvider;
  billing: Billing;
  files: FileExchange;
  authBrowser: AuthBrowser;
  push: Push;
  audioPlayer: AudioPlayer;
  /** Null in a build without a Google Maps key. */
  MapView: MapView | null;
  ImageViewer: ImageViewer;
  photoPicker: PhotoPicker;
  crashReporter: CrashReporter;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Names this phone in the list of signed-in devices. */
  deviceName: string;
}
