import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPortableServices } from 'src/services/portableServices';
import type { Services } from 'src/services/services';

import { API_PORT, API_URL_STORAGE_KEY } from '../ports';
import { browserNetworkMonitor } from './browserNetworkMonitor';

/** The app's services, with stand-ins for the ones that cannot run in a browser. */
export function createPreviewServices(): Services {
  const apiUrl =
    localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${API_PORT}`;
  const services = createPortableServices(apiUrl);

  return {
    ...services,
    deviceName: 'Browser preview',
    network: browserNetworkMonitor,
    secureStorage: AsyncStorage,
    crashReporter: { captureException: console.error },
  };
}
