import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { selectUserId } from 'src/features/auth/authSlice';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { OwnShifts } from 'src/features/ships/components/OwnShifts';
import { PhotoGallery } from 'src/features/ships/components/PhotoGallery';
import { LashingNotes, NextCalls, Particulars } from 'src/features/ships/components/ShipDetails';
import { ShipStatusCard } from 'src/features/ships/components/ShipStatusCard';
import { usePositionPolling, useTerminalsById } from 'src/features/ships/useShipData';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import type { RootScreenProps } from 'src/navigation/routes';
import { formatShipName } from 'src/utils/shipName';

export function ShipProfileScreen({ route }: RootScreenProps<'ShipProfile'>): ReactNode {
  const { vesselId } = route.params;
  const dispatch = useAppDispatch();
  const query = useCachedQuery(api.endpoints.getVesselProfile, { vesselId }, usePositionPolling());
  const terminalsById = useTerminalsById();
  const hasAccount = useAppSelector(selectUserId) !== null;

  function refreshProfile(): unknown {
    dispatch(api.util.invalidateTags(['ShipPhotos']));
    return query.refetch();
  }

  return (
    <Screen title={query.currentData ? formatShipName(query.currentData.name) : 'Ship'}>
      <ScrollContent onRefresh={refreshProfile}>
        <StaleBanner query={query} subject="Ship" />
        <QueryBoundary query={query} skeleton={<Skeleton hasSummary rowCount={3} />}>
          {(profile) => (
            <>
              <ShipStatusCard profile={profile} terminalsById={terminalsById} />
              {(profile.type === 'cargo' || profile.lashingNotes) && (
                <LashingNotes notes={profile.lashingNotes} />
              )}
              <PhotoGallery key={vesselId} vesselId={vesselId} />
              {hasAccount && <OwnShifts vesselName={profile.name} />}
              <NextCalls calls={profile.calls} terminalsById={terminalsById} />
              <Particulars profile={profile} />
            </>
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
