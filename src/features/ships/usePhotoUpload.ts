import { useState } from 'react';

import { api } from 'src/api/generated';
import { showErrorToast, showToast } from 'src/components/Toast';
import { useAppDispatch } from 'src/hooks/redux';
import { useServices } from 'src/hooks/useServices';
import { UserFacingError } from 'src/services/apiError';
import type { PhotoSource, PickedPhoto } from 'src/services/photos';

export type PhotoUploadState =
  | { status: 'idle' }
  | { status: 'denied'; source: PhotoSource }
  | { status: 'uploading'; photo: PickedPhoto; fraction: number }
  | { status: 'failed'; photo: PickedPhoto; error: unknown };

export interface PhotoUpload {
  state: PhotoUploadState;
  pickAndUpload: (source: PhotoSource) => Promise<void>;
  uploadPhoto: (photo: PickedPhoto) => Promise<void>;
  resetUpload: () => void;
}

/** A failed upload keeps its photo, because one just taken is in no library. */
export function usePhotoUpload(vesselId: string): PhotoUpload {
  const dispatch = useAppDispatch();
  const { httpClient, photoPicker } = useServices();
  const [state, setState] = useState<PhotoUploadState>({ status: 'idle' });
  const resetUpload = (): void => setState({ status: 'idle' });

  async function uploadPhoto(photo: PickedPhoto): Promise<void> {
    setState({ status: 'uploading', photo, fraction: 0 });
    try {
      const body = await photoPicker.compressPhoto(photo).catch((cause: unknown) => {
        throw new UserFacingError('That photo could not be read. Try another one.', { cause });
      });
      // The generated mutation cannot report progress.
      await httpClient.sendRequest({
        method: 'POST',
        url: `/vessels/${vesselId}/photos`,
        body,
        onUploadProgress: (fraction) => setState({ status: 'uploading', photo, fraction }),
      });
      dispatch(api.util.invalidateTags(['ShipPhotos']));
      showToast({ message: 'Photo added' });
      resetUpload();
    } catch (error) {
      setState({ status: 'failed', photo, error });
    }
  }

  async function pickAndUpload(source: PhotoSource): Promise<void> {
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result === 'denied') setState({ status: 'denied', source });
      else if (result !== 'cancelled') await uploadPhoto(result);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { state, pickAndUpload, uploadPhoto, resetUpload };
}
