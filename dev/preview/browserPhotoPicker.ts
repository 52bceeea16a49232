import { showToast } from 'src/components/Toast';
import { photoPicker } from 'src/services/adapters/photoPicker';
import type { PhotoPicker } from 'src/services/photos';

/** The phone's picker runs in a browser too, but never reports a blocked camera there. */
export const browserPhotoPicker: PhotoPicker = {
  ...photoPicker,
  async pickPhoto(source) {
    if (source === 'camera') {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state === 'denied') return 'denied';
    }
    return photoPicker.pickPhoto(source);
  },
  openSettings: () => showToast({ message: 'Allow the camera in your browser’s site settings.' }),
};
