import { type ReactNode, useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from 'src/services/mapView';
import type { ImageViewerProps, PhotoPicker } from 'src/services/photos';

/** Renders each marker as a button, and the track as a label that counts its points. */
export function FakeMapView({ markers, track, onLoad }: MapViewProps): ReactNode {
  useEffect(onLoad, [onLoad]);

  return (
    <View>
      {track && <View accessible aria-label={`Track of ${track.coordinates.length} points`} />}
      {markers.map(
        ({ id, accessibilityLabel, onPress }) =>
          accessibilityLabel && (
            <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress} />
          ),
      )}
    </View>
  );
}

export function FakeImageViewer({ header, footer }: ImageViewerProps): ReactNode {
  return (
    <View>
      {header}
      {footer}
    </View>
  );
}

export function createFakePhotoPicker(overrides: Partial<PhotoPicker> = {}): PhotoPicker {
  return {
    pickPhoto: async () => ({ uri: 'file:///photo.jpg', width: 4000, height: 3000 }),
    compressPhoto: async () => new ArrayBuffer(1024),
    openSettings: jest.fn(),
    ...overrides,
  };
}
