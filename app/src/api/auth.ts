import type { CodeAnswer, CodeRequest } from '@jiu-jitsu/domain/schemas/auth';

import { send, type Dispatch } from './client';
import { route } from './route';

export const requestCode = (body: CodeRequest) => (dispatch: Dispatch) =>
  send(dispatch, route('POST /auth/code', { body }), { timeout: 30_000 });

export const verifyCode = (body: CodeAnswer) => (dispatch: Dispatch) =>
  send(dispatch, route('POST /auth/verify', { body }));

export const endToken = (token: string) => (dispatch: Dispatch) =>
  send(dispatch, route('POST /auth/sign-out'), { headers: { Authorization: `Bearer ${token}` } });
