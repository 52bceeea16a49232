import { authBrowser } from './adapters/authBrowser';
import { startCrashReporter } from './adapters/crashReporter';
import { fileExchange } from './adapters/fileExchange';
import { FullScreenImageViewer } from './adapters/FullScreenImageViewer';
import { getMapView } from './adapters/GoogleMapView';
import { photoPicker } from './adapters/photoPicker';
import { createSecureStorage } from './adapters/secureStorage';
import { createServerBilling } from './billing';
import { createPortableServices } from './portableServices';
import type { Services } from './services';

export interface PhoneSettings {
  apiUrl: string;
  sentryDsn?: string;
}

/** Leaves out `push`, whose library cannot be imported in Expo Go on Android. */
export function createPhoneServices({ apiUrl, sentryDsn }: PhoneSettings): Omit<Services, 'push'> {
  const services = createPortableServices(apiUrl);

  return {
    ...services,
    secureStorage: createSecureStorage(),
    photoPicker,
    ImageViewer: FullScreenImageViewer,
    MapView: getMapView(),
    authBrowser,
    files: fileExchange,
    billing: createServerBilling(services.httpClient),
    crashReporter: startCrashReporter(sentryDsn),
  };
}
