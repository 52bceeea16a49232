import type { ComponentType, ReactNode } from 'react';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A centre, and the span in degrees that must be visible around it. */
export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  content: ReactNode;
  /** Changes whenever `content` looks different, because a native map keeps it as a bitmap. */
  appearanceKey: string;
  /** Which point of `content` lies on the coordinate: 0 is its left edge, 1 its right edge. */
  anchorX: number;
  zIndex: number;
  /** Absent for a caption, which repeats its marker's label. */
  accessibilityLabel?: string;
  onPress: () => void;
}

export interface MapViewProps {
  /** The map moves here whenever this is a new object. In between, the user pans and zooms. */
  targetRegion: MapRegion;
  markers: MapMarker[];
  track: { coordinates: Coordinate[]; color: string } | null;
  /** Receives the visible region when the map comes to rest. */
  onRegionChange: (region: MapRegion) => void;
  onPressMap: () => void;
  /** Called once the base map is drawn. */
  onLoad: () => void;
}

export type MapView = ComponentType<MapViewProps>;
