import type { ErrorDetail } from '@jiu-jitsu/domain/schemas/common';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';

import { currentLanguage } from '@/i18n';
import { reachabilityChanged } from '@/store/connection';

import type { Answer } from './failure';

export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  (Platform.OS === 'web' ? window.location.origin : 'http://localhost:8000');

export const tokenRejected = createAction('session/tokenRejected');

export const client = create({ baseURL: `${SERVER_URL}/api/v1`, timeout: 12_000, paramsSerializer: { indexes: null } });

let token: string | null = null;
export const currentToken = () => token;
export function setToken(next: string | null): void {
  token = next;
}

/** Makes a request and never throws. Its fate tells the store whether the server is reachable. */
export async function send<Reply>(
  dispatch: (action: UnknownAction) => unknown,
  config: AxiosRequestConfig,
): Promise<Answer<Reply>> {
  const sentToken = token;
  const headers = {
    'Accept-Language': currentLanguage(),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...config.headers,
  };
  try {
    const { data } = await client.request<Reply>({ ...config, headers });
    dispatch(reachabilityChanged(true));
    return { data };
  } catch (error) {
    if (isCancel(error)) return { error: { status: 0, code: 'unreachable' } };
    const response = isAxiosError<{ error?: ErrorDetail } | undefined>(error) ? error.response : undefined;
    const detail = response?.data?.error;
    // A reply that is not in our format comes from a proxy or a Wi-Fi portal, not from the server.
    dispatch(reachabilityChanged(Boolean(detail?.code)));
    if (!response || !detail?.code) return { error: { status: 0, code: 'unreachable' } };
    if (response.status === 401 && sentToken === token && !config.headers?.Authorization) dispatch(tokenRejected());
    return { error: { ...detail, status: response.status } };
  }
}
