import type { Entitlement, EntitlementStatus } from 'src/api/generated';
import { UserFacingError } from 'src/services/apiError';
import { type Billing, createServerBilling } from 'src/services/billing';
import type { HttpClient } from 'src/services/httpClient';

export interface FakeBilling extends Billing {
  setStatus(status: EntitlementStatus): Promise<Entitlement>;
  getIsFailing(): boolean;
  /** While true, every `Billing` method rejects. */
  setIsFailing(isFailing: boolean): void;
}

/** A store in which purchases are free. The dev server holds its state, so the two always agree. */
export function createFakeBilling(httpClient: HttpClient): FakeBilling {
  const serverBilling = createServerBilling(httpClient);
  let isFailing = false;

  const setStatus = (status: EntitlementStatus) =>
    httpClient.sendRequest<Entitlement>({
      method: 'PUT',
      url: '/dev/entitlement',
      body: { status },
    });

  const addFailureMode = (operation: () => Promise<Entitlement>) => async () => {
    if (isFailing)
      throw new UserFacingError('The store could not be reached. Nothing was charged.');
    return operation();
  };

  return {
    isPurchaseAvailable: true,
    getEntitlement: addFailureMode(serverBilling.getEntitlement),
    startTrial: addFailureMode(serverBilling.startTrial),
    purchase: addFailureMode(() => setStatus('active')),
    restore: addFailureMode(serverBilling.restore),
    setStatus,
    getIsFailing: () => isFailing,
    setIsFailing(shouldFail) {
      isFailing = shouldFail;
    },
  };
}
