import type { CodeAnswer, CodeRequest, SignedIn } from '@jiu-jitsu/domain/schemas/auth';

import type { Thunk } from '@/store';

import { send } from './client';
import type { Answer } from './failure';

export const requestCode =
  (data: CodeRequest): Thunk<Promise<Answer<void>>> =>
  (dispatch) =>
    send(dispatch, { method: 'POST', url: '/auth/code', data, timeout: 30_000 });

export const verifyCode =
  (data: CodeAnswer): Thunk<Promise<Answer<SignedIn>>> =>
  (dispatch) =>
    send(dispatch, { method: 'POST', url: '/auth/verify', data });

export const endToken =
  (token: string): Thunk<Promise<Answer<void>>> =>
  (dispatch) =>
    send(dispatch, { method: 'POST', url: '/auth/sign-out', data: {}, headers: { Authorization: `Bearer ${token}` } });
