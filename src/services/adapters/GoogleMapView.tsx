import Constants from 'expo-constants';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, {
  type MapStyleElement,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import { mapColorsByScheme } from 'src/theme/mapColors';
import { useTheme } from 'src/theme/theme';
import { type ColorScheme, colorsByScheme } from 'src/theme/tokens';

import type { MapMarker, MapView, MapViewProps } from '../mapView';

const ANIMATION_DURATION_MS = 400;
const MARKER_DRAW_DURATION_MS = 500;

function createMapStyle(scheme: ColorScheme): MapStyleElement[] {
  const { water, land, road } = mapColorsByScheme[scheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colorsByScheme[scheme].textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

const MAP_STYLES = { dark: createMapStyle('dark'), light: createMapStyle('light') };

function GoogleMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [isDrawn, setIsDrawn] = useState(false);

  // A tracked marker is redrawn on every frame, so tracking lasts only until it has been drawn.
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      coordinate={marker.coordinate}
      anchor={{ x: marker.anchorX, y: 0.5 }}
      zIndex={marker.zIndex}
      tracksViewChanges={!isDrawn}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      {/* Android sizes the bitmap from the first native child, so it must not be flattened away. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

export function GoogleMapView({
  targetRegion,
  markers,
  track,
  onRegionChange,
  onPressMap,
  onLoad,
}: MapViewProps): ReactNode {
  const { scheme } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(targetRegion, ANIMATION_DURATION_MS);
  }, [isReady, targetRegion]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[scheme]}
      initialRegion={targetRegion}
      // Markers are drawn at their heading, so north must stay up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoad}
      onRegionChangeComplete={(region) => onRegionChange(region)}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPressMap()}
    >
      {track && (
        <Polyline coordinates={track.coordinates} strokeColor={track.color} strokeWidth={3} />
      )}
      {markers.map((marker) => (
        // A new appearance mounts a new marker: Android redraws one only after a layout or a move.
        <GoogleMarker key={`${marker.id}:${marker.appearanceKey}`} marker={marker} />
      ))}
    </NativeMapView>
  );
}

/** Null for a build without a key, in which the native view would crash. */
export function getMapView(): MapView | null {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] ? GoogleMapView : null;
}
