import type { ReactNode } from 'react';

import { Logo } from 'web/components/Logo';

import { SignInForm } from './SignInForm';

export function SignInCard(): ReactNode {
  return (
    <div className="page">
      <title>Sign in · Tideflats</title>
      <div className="card prompt-card">
        <Logo size={56} />
        <div>
          <h1>Sign in</h1>
          <p className="muted">
            Use the same account as in the app to see boards, tapes, spins and your timebook.
          </p>
        </div>
        <SignInForm />
      </div>
    </div>
  );
}
