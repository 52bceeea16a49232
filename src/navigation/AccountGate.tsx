import { Fragment, type ReactNode } from 'react';

import { selectUserId } from 'src/features/auth/authSlice';
import { useAppSelector } from 'src/hooks/redux';

interface AccountGateProps {
  guestFallback: ReactNode;
  children: ReactNode;
}

/** Renders `children` for a signed-in worker, and mounts them anew when the account changes. */
export function AccountGate({ guestFallback, children }: AccountGateProps): ReactNode {
  const userId = useAppSelector(selectUserId);
  return userId === null ? guestFallback : <Fragment key={userId}>{children}</Fragment>;
}
