import { can } from '@care/contract';
import type { SessionState, SharedPhone } from './shared-phone';

export interface ReviewNotice {
  settingId: string;
  /** How many messages await review there. */
  reviewCount: number;
}

export interface PushGateway {
  register(token: string, platform: 'ios' | 'android'): Promise<void>;
  /** Returns the function that stops listening. */
  onNotification(handler: (notice: ReviewNotice) => void): () => void;
}

/** There is no push vendor: this gateway passes on the counts that the app reads from our server. */
export function localPushGateway(thisPhone: SharedPhone): PushGateway {
  return {
    async register(token, platform) {
      await thisPhone.session?.preferences.set({
        deviceToken: { token, platform },
      });
    },
    onNotification(handler) {
      const announce = (sessionState: SessionState) => {
        if (sessionState.phase !== 'signed_in') return;
        for (const { role, settingId, pendingCount } of sessionState.user
          .memberships)
          handler({
            settingId,
            reviewCount: can(role, 'moderate') ? pendingCount : 0,
          });
      };
      announce(thisPhone.sessionState);
      return thisPhone.changed.listen(announce);
    },
  };
}
