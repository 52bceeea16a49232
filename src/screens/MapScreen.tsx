import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { api } from 'src/api/generated';
import { Banner } from 'src/components/Banner';
import { IconButton } from 'src/components/IconButton';
import { StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { Column } from 'src/components/Stack';
import { LayersSheet, type MapLayers } from 'src/features/map/components/LayersSheet';
import { MapPanel } from 'src/features/map/components/MapPanel';
import { MarkerList } from 'src/features/map/components/MarkerList';
import { ShipMap } from 'src/features/map/components/ShipMap';
import { listFeatureItems, listShipItems } from 'src/features/map/mapItems';
import { MAP_AREAS } from 'src/features/map/mapRegions';
import { useMapTarget } from 'src/features/map/useMapTarget';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { CLOCK_INTERVAL_MS, useTerminalsById, useVesselList } from 'src/features/ships/useShipData';
import { useNow } from 'src/hooks/useNow';
import { useServices } from 'src/hooks/useServices';
import type { RootScreenProps } from 'src/navigation/routes';
import { spacing } from 'src/theme/tokens';

export function MapScreen({ route }: RootScreenProps<'Map'>): ReactNode {
  const { MapView } = useServices();
  const query = useVesselList();
  const featureQuery = useCachedQuery(api.endpoints.listMapFeatures, undefined);
  const terminalsById = useTerminalsById();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const [mode, setMode] = useState<'map' | 'list' | 'failed'>('map');
  const [layers, setLayers] = useState<MapLayers>({ berth: true, anchorage: true, hall: true });
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const markMapFailed = useCallback(() => setMode('failed'), []);

  const ships = listShipItems(query.currentData?.vessels ?? []);
  const features = listFeatureItems(
    [...terminalsById.values()],
    featureQuery.currentData ?? [],
  ).filter(({ kind }) => layers[kind]);
  const items = [...ships, ...features];
  const target = useMapTarget(ships.find(({ id }) => id === route.params?.vesselId));
  const selectedItem = items.find(({ id }) => id === target.selectedId);
  const isMapShown = MapView !== null && mode === 'map';

  const actions = (
    <>
      <IconButton icon={Layers} label="Layers" onPress={() => setIsLayersSheetOpen(true)} />
      {MapView && (
        <IconButton
          icon={isMapShown ? List : MapIcon}
          label={isMapShown ? 'Show as a list' : 'Show the map'}
          onPress={() => setMode(isMapShown ? 'list' : 'map')}
        />
      )}
    </>
  );

  return (
    <Screen title="Map" actions={actions}>
      {isMapShown ? (
        <>
          <Column gap="sm" style={styles.controls}>
            <StaleBanner query={query} subject="Ships" />
            <SegmentedControl
              label="Map view"
              segments={MAP_AREAS}
              value={target.area}
              onChange={target.showArea}
            />
          </Column>
          <ShipMap
            MapView={MapView}
            items={items}
            selectedItem={selectedItem}
            targetRegion={target.region}
            onSelect={target.selectItem}
            onLoadTimeout={markMapFailed}
          />
          <MapPanel {...{ query, selectedItem, terminalsById, nowMs }} />
        </>
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <StaleBanner query={query} subject="Ships" />
          {MapView === null && (
            <Banner
              tone="neutral"
              message="The map is not available here. These are its markers."
            />
          )}
          {mode === 'failed' && (
            <Banner
              message="The map did not load. These are its markers."
              action={{ label: 'Try the map', onPress: () => setMode('map') }}
            />
          )}
          <MarkerList {...{ query, ships, features, terminalsById, nowMs }} />
        </ScrollContent>
      )}
      <LayersSheet
        isVisible={isLayersSheetOpen}
        layers={layers}
        onChange={setLayers}
        onClose={() => setIsLayersSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
