import { ShieldX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet } from 'react-router';

import { LinkButton } from 'web/components/Button';
import { EmptyState } from 'web/components/EmptyState';
import { Page } from 'web/components/Page';
import { useAccount } from 'web/features/auth/account';

import { DeskNavigation } from './NavigationLinks';

/** The server checks the editor flag on every request. This only spares the user its refusals. */
export function DeskLayout(): ReactNode {
  const { profile } = useAccount();

  if (!profile.isEditor) {
    return (
      <Page title="Desk">
        <EmptyState
          icon={ShieldX}
          title="The desk is for editors"
          message={`${profile.email} is not an editor. An editor can add you.`}
        >
          <LinkButton to="/my/dispatch">Go to Dispatch</LinkButton>
        </EmptyState>
      </Page>
    );
  }

  return (
    <div className="desk">
      <div className="desk-sidebar wide-only">
        <DeskNavigation />
      </div>
      <Outlet />
    </div>
  );
}
