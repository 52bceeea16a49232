import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { modelName } from 'expo-device';

import { createExpoAudioPlayer } from './adapters/audioPlayer';
import { networkMonitor } from './adapters/networkMonitor';
import { sqliteDatabases } from './adapters/sqliteDatabases';
import { createHttpClient } from './httpClient';
import { connectRealtime } from './realtime';
import type { Services } from './services';

type PortableServices = Pick<
  Services,
  | 'httpClient'
  | 'connectRealtime'
  | 'network'
  | 'keyValueStorage'
  | 'databases'
  | 'audioPlayer'
  | 'getRandomBytes'
  | 'deviceName'
>;

/** The services whose libraries run on every platform that Expo supports. */
export function createPortableServices(apiUrl: string): PortableServices {
  return {
    httpClient: createHttpClient(apiUrl),
    connectRealtime,
    network: networkMonitor,
    keyValueStorage: AsyncStorage,
    databases: sqliteDatabases,
    audioPlayer: createExpoAudioPlayer(),
    // expo-crypto's own `getRandomBytes` can fall back to `Math.random` in development.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    deviceName: modelName ?? 'Phone',
  };
}
