import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPortableServices } from 'src/services/portableServices';
import type { Services } from 'src/services/services';

import { createFakeBilling } from '../fakeBilling';
import { createFakePush } from '../fakePush';
import { API_PORT, API_URL_STORAGE_KEY } from '../ports';
import { browserFileExchange } from './browserFileExchange';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { browserPhotoPicker } from './browserPhotoPicker';
import { CoastlineMapView } from './map/CoastlineMapView';
import { PagedImageViewer } from './PagedImageViewer';
import { createPopupAuthBrowser } from './popupAuthBrowser';
import { addPreviewStyles } from './previewStyles';

/** The app's services, with stand-ins for the ones that cannot run in a browser. */
export function createPreviewServices(): Services {
  addPreviewStyles();
  const apiUrl =
    localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${API_PORT}`;
  const services = createPortableServices(apiUrl);

  return {
    ...services,
    deviceName: 'Browser preview',
    network: browserNetworkMonitor,
    secureStorage: AsyncStorage,
    photoPicker: browserPhotoPicker,
    ImageViewer: PagedImageViewer,
    MapView: CoastlineMapView,
    push: createFakePush(services.keyValueStorage),
    authBrowser: createPopupAuthBrowser(),
    files: browserFileExchange,
    billing: createFakeBilling(services.httpClient),
    crashReporter: { captureException: console.error },
  };
}
