import type { ReactNode } from 'react';

import { Button } from 'web/components/Button';
import { Dialog } from 'web/components/Dialog';
import { useAppDispatch } from 'web/hooks/redux';

import { endSession } from './sessionThunks';
import { SignInForm } from './SignInForm';

export function SessionExpiredDialog({ email }: { email?: string }): ReactNode {
  const dispatch = useAppDispatch();

  return (
    <Dialog title="Sign in again" size="small">
      <p className="muted">
        You were signed out. Anything you were editing comes back when you sign in.
      </p>
      <SignInForm initialEmail={email} />
      <Button variant="plain" onClick={() => dispatch(endSession('/'))}>
        Continue as a guest
      </Button>
    </Dialog>
  );
}
