import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGetVesselTrackQuery } from 'src/api/generated';
import { usePositionPolling } from 'src/features/ships/useShipData';
import { STATUS_LABELS } from 'src/features/ships/vesselText';
import { useIsForeground } from 'src/hooks/useIsForeground';
import type { MapMarker, MapRegion, MapView } from 'src/services/mapView';
import { markerColorsByScheme } from 'src/theme/mapColors';
import { useTheme } from 'src/theme/theme';

import { type CaptionSide, layOutCaptions } from '../captionLayout';
import { describeFeature, getCaption, type MapItem } from '../mapItems';
import { fitCamera, type Size, toScreenPoint } from '../projection';
import { Caption, FeatureIcon, ShipIcon } from './MarkerIcons';

/** Google Maps reports no error for a refused key or missing tiles: it just never loads. */
const MAP_LOAD_TIMEOUT_MS = 20_000;
/** In a wider view, berths and anchorages would be a heap under the ships. */
const MAX_LONGITUDE_DELTAS = { berth: 1, anchorage: 5, hall: Infinity, ship: Infinity };

interface ShipMapProps {
  MapView: MapView;
  items: MapItem[];
  selectedItem: MapItem | undefined;
  targetRegion: MapRegion;
  onSelect: (itemId: string | null) => void;
  onLoadTimeout: () => void;
}

export function ShipMap({
  MapView,
  items,
  selectedItem,
  targetRegion,
  onSelect,
  onLoadTimeout,
}: ShipMapProps): ReactNode {
  const { scheme } = useTheme();
  const isForeground = useIsForeground();
  const [isLoaded, setIsLoaded] = useState(false);
  const [region, setRegion] = useState(targetRegion);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const markLoaded = useCallback(() => setIsLoaded(true), []);

  const vessel = selectedItem?.kind === 'ship' ? selectedItem.vessel : undefined;
  const { currentData: trackPoints } = useGetVesselTrackQuery(
    vessel?.mmsi ? { mmsi: vessel.mmsi } : skipToken,
    usePositionPolling(),
  );

  useEffect(() => {
    if (isLoaded || !isForeground) return;
    const timer = setTimeout(onLoadTimeout, MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, isForeground, onLoadTimeout]);

  const visibleItems = [
    ...(selectedItem ? [selectedItem] : []),
    ...items.filter(
      (item) => item !== selectedItem && region.longitudeDelta <= MAX_LONGITUDE_DELTAS[item.kind],
    ),
  ];
  const camera = fitCamera(region, size);
  const captionSides = layOutCaptions(
    visibleItems.map((item) => ({
      id: item.id,
      text: getCaption(item),
      point: toScreenPoint(item.coordinate, camera, size),
    })),
    size,
  );

  function createIconMarker(item: MapItem): MapMarker {
    const isSelected = item === selectedItem;
    const marker = {
      id: item.id,
      coordinate: item.coordinate,
      anchorX: 0.5,
      onPress: () => onSelect(item.id),
    };
    if (item.kind !== 'ship') {
      return {
        ...marker,
        zIndex: 2,
        accessibilityLabel: `${item.name}, ${describeFeature(item)}`,
        appearanceKey: [scheme, isSelected, item.kind, item.color].join(),
        content: <FeatureIcon item={item} isSelected={isSelected} />,
      };
    }
    const { status, heading } = item.vessel;
    return {
      ...marker,
      zIndex: isSelected ? 4 : 3,
      accessibilityLabel: `${item.name}, ${STATUS_LABELS[status]}`,
      appearanceKey: [scheme, isSelected, status, heading].join(),
      content: <ShipIcon status={status} heading={heading} isSelected={isSelected} />,
    };
  }

  function createCaptionMarker(item: MapItem, side: CaptionSide): MapMarker {
    const text = getCaption(item);
    return {
      id: `${item.id}:${side}`,
      coordinate: item.coordinate,
      anchorX: side === 'right' ? 0 : 1,
      zIndex: item === selectedItem ? 5 : 1,
      appearanceKey: [scheme, text].join(),
      content: <Caption text={text} side={side} isMuted={item.kind !== 'ship'} />,
      onPress: () => onSelect(item.id),
    };
  }

  // The order of `items` is stable, so a selection does not reorder native views.
  const markers = items
    .filter((item) => visibleItems.includes(item))
    .flatMap((item) => {
      const side = captionSides.get(item.id);
      return [createIconMarker(item), ...(side ? [createCaptionMarker(item, side)] : [])];
    });
  const track =
    vessel && trackPoints
      ? {
          color: markerColorsByScheme[scheme][vessel.status],
          coordinates: trackPoints.map(({ lat, lon }) => ({ latitude: lat, longitude: lon })),
        }
      : null;

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <MapView
        targetRegion={targetRegion}
        markers={markers}
        track={track}
        onRegionChange={setRegion}
        onPressMap={() => onSelect(null)}
        onLoad={markLoaded}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
