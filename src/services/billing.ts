import type { Entitlement } from 'src/api/generated';

import { UserFacingError } from './apiError';
import type { HttpClient } from './httpClient';

/** Each method resolves to the account's entitlement, or rejects and leaves it unchanged. */
export interface Billing {
  /** False until the app stores' billing is wired in. */
  isPurchaseAvailable: boolean;
  getEntitlement(): Promise<Entitlement>;
  startTrial(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

export const PURCHASE_UNAVAILABLE_MESSAGE = 'Buying a plan in the app is not available yet.';

/** Billing without an app store: the server holds the trial and any granted plan. */
export function createServerBilling(httpClient: HttpClient): Billing {
  const getEntitlement = () => httpClient.sendRequest<Entitlement>({ url: '/billing/entitlement' });

  return {
    isPurchaseAvailable: false,
    getEntitlement,
    startTrial: () => httpClient.sendRequest({ method: 'POST', url: '/billing/trial' }),
    purchase: () => Promise.reject(new UserFacingError(PURCHASE_UNAVAILABLE_MESSAGE)),
    restore: getEntitlement,
  };
}
