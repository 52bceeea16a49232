import Constants from 'expo-constants';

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
    push: createFakePush(services.keyValueStorage),
    billing: createFakeBilling(services.httpClient),
  };
}
