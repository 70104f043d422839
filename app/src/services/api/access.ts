// The routes that need no sign-in.
import type { SignInReply } from '@care/contract';
import type { Device } from '../device/ports';
import { carries, request, isEmptyReply, type ApiRequest } from './request';

export function accessRoutes(device: Device) {
  const post = <Reply = void>(
    action: string,
    body: object,
    isOurs: ApiRequest['isOurs'],
    signal?: AbortSignal,
  ) =>
    request<Reply>(device, {
      method: 'POST',
      path: `/auth/${action}`,
      body,
      isOurs,
      signal,
    });

  return {
    signIn: (email: string, password: string) =>
      post<SignInReply>(
        'sign-in',
        { email, password },
        carries('refreshToken'),
      ),
    renew: (refreshToken: string, signal: AbortSignal) =>
      post<{ accessToken: string }>(
        'refresh',
        { refreshToken },
        carries('accessToken'),
        signal,
      ),
    switchUser: (sendToken: string, signal: AbortSignal) =>
      post<{ accessToken: string }>(
        'switch-user',
        { sendToken },
        carries('accessToken'),
        signal,
      ),
    endSignIn: (signInId: string, signal: AbortSignal) =>
      post('end-sign-in', { signInId }, isEmptyReply, signal),
    askForResetLink: (email: string) =>
      post('forgot-password', { email }, isEmptyReply),
    checkResetLink: (token: string) =>
      post('check-reset-link', { token }, isEmptyReply),
    choosePassword: (token: string, password: string) =>
      post('reset-password', { token, password }, isEmptyReply),
  };
}
