import { can } from '@care/contract';
import type { FrontDesk, Presence } from './account/front-desk';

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
export function localPushGateway(desk: FrontDesk): PushGateway {
  return {
    async register(token, platform) {
      await desk.shift?.preferences.set({ deviceToken: { token, platform } });
    },
    onNotification(handler) {
      const announce = (presence: Presence) => {
        if (presence.phase !== 'signed_in') return;
        for (const { role, settingId, pendingCount } of presence.user
          .memberships)
          handler({
            settingId,
            reviewCount: can(role, 'moderate') ? pendingCount : 0,
          });
      };
      announce(desk.presence);
      return desk.changed.listen(announce);
    },
  };
}
