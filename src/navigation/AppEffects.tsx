import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { useSessionRevocations } from 'src/features/auth/useSessionRevocations';
import { useBackupSync } from 'src/features/backup/useBackupSync';
import { useEntitlementQuery } from 'src/features/billing/useEntitlement';
import { useQueryRetries } from 'src/features/realtime/useQueryRetries';
import { useRealtime } from 'src/features/realtime/useRealtime';
import { useRefetchTriggers } from 'src/features/realtime/useRefetchTriggers';
import { useProfileSync } from 'src/features/profile/useProfileSync';
import { usePush } from 'src/features/push/usePush';
import { useRecordsLifecycle } from 'src/features/records/useRecordsLifecycle';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useOfflineCopy } from 'src/features/responseCache/useOfflineCopy';
import { useSpinsPrefetch } from 'src/features/spins/useSpinsPrefetch';
import { usePlaybackLifecycle } from 'src/features/tapes/usePlaybackLifecycle';

import { AccountGate } from './AccountGate';
import { useAccountNavigation } from './useAccountNavigation';

/** Work that goes on whichever screen is open. Mounted once navigation is ready. */
export function AppEffects(): ReactNode {
  useRefetchTriggers();
  useAccountNavigation();
  useSessionRevocations();

  return (
    <AccountGate guestFallback={<GuestEffects />}>
      <SignedInEffects />
    </AccountGate>
  );
}

function GuestEffects(): null {
  useQueryRetries();
  return null;
}

function SignedInEffects(): null {
  useRealtime();
  useProfileSync();
  useRecordsLifecycle();
  useBackupSync();
  usePush();
  usePlaybackLifecycle();
  useSpinsPrefetch();
  useEntitlementQuery();
  useCachedQuery(api.endpoints.getReferenceData, undefined);
  useOfflineCopy(api.endpoints.listDocuments);
  useOfflineCopy(api.endpoints.listContacts);
  useOfflineCopy(api.endpoints.listAnnouncements);
  return null;
}
