// The routes that need no sign-in.
import type { LiveSignIn, SignInReply } from '@care/contract';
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
    sendAccess: (sendToken: string, signal: AbortSignal) =>
      post<{ accessToken: string }>(
        'send-access',
        { sendToken },
        carries('accessToken'),
        signal,
      ),
    async checkSignIns(signInIds: string[], signal: AbortSignal) {
      const reply = await post<{ signIns: LiveSignIn[] }>(
        'check-sign-ins',
        { signInIds },
        carries('signIns'),
        signal,
      );
      return reply.signIns;
    },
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
