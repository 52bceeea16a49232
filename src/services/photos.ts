import type { ComponentType, ReactNode } from 'react';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | 'cancelled' | 'denied'>;
  /** Resolves to a JPEG that is small enough to upload. */
  compressPhoto(photo: PickedPhoto): Promise<ArrayBuffer>;
  /** Opens the app's page in the phone's settings, where permissions are granted. */
  openSettings(): void;
}

export interface ImageViewerProps {
  imageUrls: string[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
  header: ReactNode;
  footer: ReactNode;
}

/** Shows images full screen on the dark theme's background, one page each. */
export type ImageViewer = ComponentType<ImageViewerProps>;
