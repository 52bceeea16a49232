import type { ReactNode } from 'react';
import { Link, Outlet, ScrollRestoration } from 'react-router';

import { useGetProfileQuery } from 'src/api/generated';
import { INDEPENDENCE_STATEMENT } from 'src/utils/independence';
import { SessionExpiredDialog } from 'web/features/auth/SessionExpiredDialog';
import { selectIsSessionExpired, selectIsSignedIn } from 'web/features/auth/sessionSlice';
import { useRealtime } from 'web/features/auth/useRealtime';
import { useAppSelector } from 'web/hooks/redux';

import iconUrl from '../../../assets/icon.png';
import { SiteHeader } from './SiteHeader';

export function SiteLayout(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const { currentData: profile } = useGetProfileQuery(undefined, { skip: !isSignedIn });
  useRealtime();

  return (
    <div className="site">
      <link rel="icon" href={iconUrl} />
      <a className="skip-link" href="#content">
        Skip to content
      </a>
      <SiteHeader isSignedIn={isSignedIn} isEditor={profile?.isEditor ?? false} />
      <main id="content" data-concealed={isExpired}>
        <Outlet />
      </main>
      <footer className="site-footer caption">
        <span>{INDEPENDENCE_STATEMENT} Times are port time.</span>
        <Link to="/privacy">Privacy</Link>
      </footer>
      {isExpired && <SessionExpiredDialog email={profile?.email} />}
      <ScrollRestoration />
    </div>
  );
}
