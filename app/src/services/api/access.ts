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
    signOut: (refreshToken: string) =>
      post('sign-out', { refreshToken }, isEmptyReply),
    askForResetLink: (email: string) =>
      post('forgot-password', { email }, isEmptyReply),
    choosePassword: (token: string, password: string) =>
      post('reset-password', { token, password }, isEmptyReply),
  };
}
