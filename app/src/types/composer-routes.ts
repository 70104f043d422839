import type { Recipient, StaffMessage } from '@care/contract';

/** A message that is being sent to further families, one after another. */
export interface Copying {
  message: StaffMessage;
  sentTo: Recipient[];
}

export type ComposerRoutes = {
  RecipientPicker: Copying | undefined;
  Composer: {
    draftId: string;
    copying?: Copying;
    /** The system ended the app while the camera or gallery was open. */
    recovering?: boolean;
  };
};
