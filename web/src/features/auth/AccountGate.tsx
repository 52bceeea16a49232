import { type ReactNode, useMemo } from 'react';
import { Outlet } from 'react-router';

import { useGetProfileQuery, useGetReferenceDataQuery } from 'src/api/generated';
import { createPayTables } from 'src/features/pay/payTables';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { useAppSelector } from 'web/hooks/redux';

import { type Account, AccountContext } from './account';
import { selectIsSignedIn } from './sessionSlice';
import { SignInCard } from './SignInCard';

/** A guest signs in right here, and so stays at the address that they asked for. */
export function AccountGate(): ReactNode {
  return useAppSelector(selectIsSignedIn) ? <AccountLoader /> : <SignInCard />;
}

function AccountLoader(): ReactNode {
  const profileQuery = useGetProfileQuery();
  const referenceDataQuery = useGetReferenceDataQuery();
  const { currentData: profile } = profileQuery;
  const { currentData: referenceData } = referenceDataQuery;

  const account = useMemo<Account | undefined>(
    () =>
      profile &&
      referenceData && { profile, referenceData, tables: createPayTables(referenceData) },
    [profile, referenceData],
  );

  if (!account) {
    const query = {
      error: profileQuery.error ?? referenceDataQuery.error,
      isFetching: profileQuery.isFetching || referenceDataQuery.isFetching,
      refetch: () => [profileQuery.refetch(), referenceDataQuery.refetch()],
    };
    return (
      <div className="page">
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </div>
    );
  }

  return (
    <AccountContext value={account}>
      <Outlet />
    </AccountContext>
  );
}
