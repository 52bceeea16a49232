import { authBrowser } from './adapters/authBrowser';
import { startCrashReporter } from './adapters/crashReporter';
import { fileExchange } from './adapters/fileExchange';
import { secureStorage } from './adapters/secureStorage';
import { createServerBilling } from './billing';
import { createPortableServices } from './portableServices';
import type { Services } from './services';

export interface PhoneSettings {
  apiUrl: string;
  sentryDsn?: string;
}

export function createPhoneServices({ apiUrl, sentryDsn }: PhoneSettings): Services {
  const services = createPortableServices(apiUrl);

  return {
    ...services,
    secureStorage,
    authBrowser,
    files: fileExchange,
    billing: createServerBilling(services.httpClient),
    crashReporter: startCrashReporter(sentryDsn),
  };
}
