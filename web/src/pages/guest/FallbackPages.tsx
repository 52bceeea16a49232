import { CircleAlert, Compass, RotateCw, UserCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button, LinkButton } from 'web/components/Button';
import { EmptyState } from 'web/components/EmptyState';
import { Page } from 'web/components/Page';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found" isNarrow>
      <EmptyState icon={Compass} title="Nothing is here" message="The link may be old or mistyped.">
        <LinkButton to="/">Go to the home page</LinkButton>
      </EmptyState>
    </Page>
  );
}

/** Also shown when a new release has replaced the script of a page that was not loaded yet. */
export function ErrorPage(): ReactNode {
  return (
    <Page title="Something went wrong" isNarrow>
      <EmptyState
        icon={CircleAlert}
        title="This page didn’t open"
        message="Check your connection, then reload it."
      >
        <Button icon={RotateCw} onClick={() => location.reload()}>
          Reload
        </Button>
      </EmptyState>
    </Page>
  );
}

export function AccountDeletedPage(): ReactNode {
  return (
    <Page title="Account deleted" isNarrow>
      <EmptyState
        icon={UserCheck}
        title="You are signed out everywhere"
        message="Your records will be gone from the server within 30 days. The ship list stays open to you."
      >
        <LinkButton to="/ships">See the ships</LinkButton>
      </EmptyState>
    </Page>
  );
}
