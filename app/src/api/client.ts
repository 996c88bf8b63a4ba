import type { ErrorDetail } from '@jiu-jitsu/domain/schemas/common';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';

import { currentLanguage } from '@/i18n';
import { logError } from '@/utils/logError';

import { reachabilityChanged } from './connection';
import { APP_ERROR, type Answer, type Failure } from './failure';
import type { PlainRequest, RouteRequest } from './route';

export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  (Platform.OS === 'web' ? window.location.origin : 'http://localhost:8000');

export const tokenRejected = createAction<Failure>('session/tokenRejected');

export const client = create({ baseURL: `${SERVER_URL}/api/v1`, timeout: 12_000, paramsSerializer: { indexes: null } });

let token: string | null = null;
export const currentToken = () => token;
export function setToken(next: string | null): void {
  token = next;
}

const PROBE_TIMEOUT_MS = 5000;
const UNREACHABLE: Answer<never> = { error: { status: 0, code: 'unreachable' } };

export type Dispatch = (action: UnknownAction) => unknown;
type SendOptions = Omit<AxiosRequestConfig, keyof PlainRequest>;

/** Reads a reply, of either transport. One that is not in our format comes from a proxy or a Wi-Fi portal. */
export function answerOf<Reply>(status: number, body: unknown, retryAfterSeconds?: number): Answer<Reply> {
  if (status === 204) return { data: body as Reply };
  if (typeof body !== 'object') return UNREACHABLE;
  if (status < 300) return { data: body as Reply };
  const detail = (body as { error?: ErrorDetail } | null)?.error;
  return detail?.code ? { error: { ...detail, status, retryAfterSeconds } } : UNREACHABLE;
}

/** Makes a request and never throws. Its fate tells the store whether the server is reachable. */
export async function send<Reply>(
  dispatch: Dispatch,
  request: RouteRequest<Reply> | PlainRequest,
  options: SendOptions = {},
): Promise<Answer<Reply>> {
  const sentToken = token;
  const { method, url, params, data = method === 'GET' ? undefined : {} } = request;
  const headers = {
    'Accept-Language': currentLanguage(),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...options.headers,
  };
  let answer: Answer<Reply> = UNREACHABLE;
  try {
    const reply = await client.request({ ...options, method, url, params, data, headers, validateStatus: null });
    answer = answerOf(reply.status, reply.data, Number(reply.headers['retry-after']) || undefined);
  } catch (error) {
    if (isCancel(error)) return UNREACHABLE;
    // Only a request that left the device and got no reply says anything about the connection.
    if (!isAxiosError(error) || !error.request) {
      logError(`${method} could not be sent`, error);
      return { error: APP_ERROR };
    }
  }
  dispatch(reachabilityChanged(answer !== UNREACHABLE));
  const usedSessionToken = sentToken !== null && sentToken === token && !options.headers?.Authorization;
  if (answer.error?.status === 401 && usedSessionToken) dispatch(tokenRejected(answer.error));
  return answer;
}

/** Finds out quickly whether the server answers. */
export async function probe(dispatch: Dispatch): Promise<void> {
  await send(dispatch, { method: 'GET', url: '/health' }, { timeout: PROBE_TIMEOUT_MS });
}
