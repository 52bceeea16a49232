import { api, type Entitlement } from 'src/api/generated';
import { cacheResponse, selectCachedResponse } from 'src/features/responseCache/responseCache';
import { getErrorMessage, isApiError } from 'src/services/apiError';
import type { Services } from 'src/services/services';
import type { AppThunk, RootState } from 'src/store/types';

// Asks the Billing service, not the route. Its tag makes the server's change events refetch it.
const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    loadEntitlement: build.query<Entitlement, void>({
      providesTags: ['Billing'],
      async queryFn(_arg, { extra }) {
        try {
          return { data: await (extra as Services).billing.getEntitlement() };
        } catch (error) {
          const status = isApiError(error) ? error.status : null;
          return { error: { status, code: 'billing_failed', message: getErrorMessage(error) } };
        }
      },
    }),
  }),
});

export const entitlementEndpoint = billingApi.endpoints.loadEntitlement;

export function selectEntitlement(state: RootState): Entitlement | undefined {
  return selectCachedResponse(state, entitlementEndpoint, undefined)?.data;
}

/** Runs a `Billing` operation and stores its result. A failure rejects and stores nothing. */
export function updateEntitlement(
  operation: () => Promise<Entitlement>,
): AppThunk<Promise<Entitlement>> {
  return async (dispatch, getState) => {
    const { userId } = getState().auth;
    const entitlement = await operation();
    if (getState().auth.userId === userId) {
      dispatch(cacheResponse(entitlementEndpoint, undefined, entitlement));
      await dispatch(billingApi.util.upsertQueryData('loadEntitlement', undefined, entitlement));
    }
    return entitlement;
  };
}
