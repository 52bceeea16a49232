import { fromBase64 } from '@exodus/bytes/base64.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoPicker } from '../photos';

// A JPEG of this size and quality stays under the server's 5 MB even if it is pure noise.
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.75;

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker hands over one photo without a permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: 'images' });
    return assets?.[0] ?? 'cancelled';
  },

  async compressPhoto({ uri, width, height }) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const { base64 = '' } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    image.release();
    context.release();
    return new Uint8Array(fromBase64(base64)).buffer;
  },

  openSettings: () => void Linking.openSettings(),
};
