import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { GoogleMapView } from 'src/services/adapters/GoogleMapView';
import { createPhoneServices } from 'src/services/phoneServices';
import type { Services } from 'src/services/services';

import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';
import { API_PORT } from './ports';

export function createDevPhoneServices(): Services {
  // The API runs on the computer from which the phone loaded this bundle.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const services = createPhoneServices({ apiUrl: `http://${hostname}:${API_PORT}` });
  return {
    ...services,
    // Expo Go has a Google Maps key of its own on Android only.
    MapView: Platform.OS === 'android' ? GoogleMapView : null,
    push: createFakePush(services.keyValueStorage),
    billing: createFakeBilling(services.httpClient),
  };
}
