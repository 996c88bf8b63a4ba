import { useState } from 'react';
import { Linking } from 'react-native';

import { send, SERVER_URL } from '@/api/client';
import { isUnreachable, NEEDS_CONNECTION } from '@/api/failure';
import type { RouteRequest } from '@/api/route';
import { showFailure, showToast } from '@/components/Toasts';
import { i18n } from '@/i18n';
import { useStoreDispatch } from '@/store/hooks';
import { canSaveFile, saveToDevice, shareOrCopy } from '@/utils/sharing';

const DOWNLOAD_TIMEOUT_MS = 180_000;

interface Download {
  request: RouteRequest<unknown>;
  name: string;
  type: string;
  /** The screen that offers the file. A phone that cannot save it opens that in the browser. */
  webPath: string;
}

/** Downloads a file that needs the session's token, and hands it to the person. */
export function useSaveFile() {
  const dispatch = useStoreDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function saveFile({ request, name, type, webPath }: Download): Promise<void> {
    if (!canSaveFile(type)) return Linking.openURL(SERVER_URL + webPath);
    setIsBusy(true);
    const { data, error } = await send(dispatch, request, {
      timeout: DOWNLOAD_TIMEOUT_MS,
      responseType: 'arraybuffer',
      // A refusal comes as JSON, like any other.
      transformResponse: (bytes: ArrayBuffer, headers, status = 0) =>
        status >= 400 && String(headers['content-type']).includes('json')
          ? JSON.parse(new TextDecoder().decode(bytes))
          : bytes,
    });
    setIsBusy(false);
    if (error) showFailure(isUnreachable(error) ? NEEDS_CONNECTION : error);
    else await saveToDevice({ name, type, bytes: data as ArrayBuffer });
  }

  return { saveFile, isBusy };
}

/** Opens the device's share sheet, or else copies the link, or else shows it. */
export async function shareLink(url: string, title?: string): Promise<void> {
  try {
    if (await shareOrCopy(url, title)) showToast({ text: i18n.t('common.linkCopied'), tone: 'success' });
  } catch {
    showToast({ text: url });
  }
}
