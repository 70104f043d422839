import type { StaffMessage } from '@care/contract';

export type ComposerRoutes = {
  /** With a message, it chooses the families that get a copy of it. */
  RecipientPicker: { message: StaffMessage } | undefined;
  Composer: {
    draftId: string;
    /** The system ended the app while photos were being picked or prepared. */
    recovering?: boolean;
  };
};
