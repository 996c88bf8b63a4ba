import type { StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { useState } from 'react';

import type { Failure } from '@/api/failure';
import { uploadPhoto } from '@/api/photos';
import { useStoreDispatch } from '@/store/hooks';

import { useReportActivity } from './useFormActivity';

/** Picks a photo from the device and uploads it. `progress` is null unless an upload is under way. */
export function usePhotoUpload(onUploaded: (photo: StoredPhoto) => void) {
  const dispatch = useStoreDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  useReportActivity('uploading', progress !== null);

  async function pick(): Promise<void> {
    setFailure(null);
    const picked = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 0.9,
      // Makes iOS hand over a JPEG in place of its HEIC.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).catch(() => setFailure({ status: 422, code: 'not_an_image' }));
    const asset = picked?.assets?.[0];
    if (!asset) return;

    setProgress(0);
    const { data, error } = await dispatch(uploadPhoto(asset, setProgress));
    setProgress(null);
    if (error) setFailure(error);
    else onUploaded(data);
  }

  return { pick, progress, failure };
}
