import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from 'src/components/IconButton';
import { Text } from 'src/components/Text';
import {
  getVisibleRegion,
  type Point,
  type Size,
  toScreenPoint,
} from 'src/features/map/projection';
import type { MapMarker, MapViewProps } from 'src/services/mapView';
import { mapColorsByScheme } from 'src/theme/mapColors';
import { createStylesHook, useTheme } from 'src/theme/theme';

import { COASTLINE_CREDIT, drawMap } from './drawMap';
import { useMapCamera } from './useMapCamera';

const REST_DELAY_MS = 120;

/** Stands in for Google Maps in the browser preview: the same markers on a real coastline. */
export function CoastlineMapView(props: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size>();

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen under another one has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap({
  size,
  targetRegion,
  markers,
  track,
  onRegionChange,
  onPressMap,
  onLoad,
}: MapViewProps & { size: Size }): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { camera, zoomBy, gestureHandlers } = useMapCamera(targetRegion, size);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = getVisibleRegion(camera, size);

  useLayoutEffect(() => {
    const mapColors = { ...mapColorsByScheme[scheme], text: colors.textMuted };
    if (canvasRef.current) drawMap(canvasRef.current, { camera, size, colors: mapColors, track });
  });
  useEffect(onLoad, [onLoad]);
  useEffect(() => {
    const region = { latitude, longitude, latitudeDelta, longitudeDelta };
    const timer = setTimeout(() => onRegionChange(region), REST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [latitude, longitude, latitudeDelta, longitudeDelta, onRegionChange]);

  return (
    <>
      <div
        {...gestureHandlers}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          overflow: 'clip',
          touchAction: 'none',
          userSelect: 'none',
          cursor: 'grab',
        }}
      >
        <canvas ref={canvasRef} onClick={onPressMap} style={{ width: '100%', height: '100%' }} />
        {markers.map((marker) => {
          const point = toScreenPoint(marker.coordinate, camera, size);
          const isVisible =
            point.x > 0 && point.x < size.width && point.y > 0 && point.y < size.height;
          return isVisible && <PositionedMarker key={marker.id} marker={marker} point={point} />;
        })}
      </div>
      <View style={styles.zoomControls}>
        <IconButton icon={Plus} label="Zoom in" onPress={() => zoomBy(2)} />
        <IconButton icon={Minus} label="Zoom out" onPress={() => zoomBy(0.5)} />
      </View>
      <Text variant="caption" color="textMuted" style={styles.credit}>
        {COASTLINE_CREDIT}
      </Text>
    </>
  );
}

function PositionedMarker({ marker, point }: { marker: MapMarker; point: Point }): ReactNode {
  const isCaption = marker.accessibilityLabel === undefined;

  return (
    <button
      aria-label={marker.accessibilityLabel}
      aria-hidden={isCaption}
      tabIndex={isCaption ? -1 : 0}
      onClick={marker.onPress}
      style={{
        all: 'unset',
        position: 'absolute',
        left: point.x,
        top: point.y,
        zIndex: marker.zIndex,
        width: 'max-content',
        transform: `translate(${-marker.anchorX * 100}%, -50%)`,
        cursor: 'pointer',
      }}
    >
      {marker.content}
    </button>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  zoomControls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  credit: { position: 'absolute', left: spacing.sm, bottom: spacing.xs, fontSize: 10 },
}));
