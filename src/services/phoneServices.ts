import { startCrashReporter } from './adapters/crashReporter';
import { secureStorage } from './adapters/secureStorage';
import { createPortableServices } from './portableServices';
import type { Services } from './services';

export interface PhoneSettings {
  apiUrl: string;
  sentryDsn?: string;
}

export function createPhoneServices({ apiUrl, sentryDsn }: PhoneSettings): Services {
  return {
    ...createPortableServices(apiUrl),
    secureStorage,
    crashReporter: startCrashReporter(sentryDsn),
  };
}
