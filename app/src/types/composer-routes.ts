import type { Recipient, StaffMessage } from '@care/contract';

export type ComposerRoutes = {
  /** Without parameters, it begins a personal message. */
  RecipientPicker:
    | undefined
    /** Changes this draft's recipient. */
    | { draftId: string }
    /** Begins copies of this message, one family after another. */
    | { copyOf: StaffMessage; sentTo?: Recipient[] };
  Composer: {
    draftId: string;
    /** The picker below waits for the next family. */
    copying?: { copyOf: StaffMessage; sentTo?: Recipient[] };
    /** When the camera or gallery was opened, if the system ended the app meanwhile. */
    pickStartedAt?: number;
  };
};
