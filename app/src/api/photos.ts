import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import { nanoid } from '@reduxjs/toolkit';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

import { send, SERVER_URL, type Dispatch } from './client';
import { isUnreachable, NEEDS_CONNECTION, type Answer } from './failure';
import { route } from './route';

const UPLOAD_TIMEOUT_MS = 180_000;

export function photoAddress(url: string, size: 'small' | 'large'): string {
  return `${SERVER_URL}${url}?size=${size}`;
}

export const uploadPhoto =
  (asset: ImagePickerAsset, onProgress: (fraction: number) => void) =>
  async (dispatch: Dispatch): Promise<Answer<StoredPhoto>> => {
    // Android gives the size of the original, not of the smaller copy that is sent, so there the server decides.
    if (Platform.OS !== 'android' && (asset.fileSize ?? 0) > LIMITS.photoBytes) {
      const values = { megabytes: LIMITS.photoBytes / 2 ** 20, megapixels: LIMITS.photoPixels / 1e6 };
      return { error: { status: 413, code: 'photo_too_large', values } };
    }
    const data = new FormData();
    // The web picker gives a File; on phones, React Native reads the part from its uri.
    data.append(
      'photo',
      asset.file ?? ({ uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg' } as unknown as Blob),
    );
    const answer = await send(dispatch, route('POST /photos', { body: data }), {
      headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': nanoid() },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return answer.error && isUnreachable(answer.error) ? { error: NEEDS_CONNECTION } : answer;
  };
