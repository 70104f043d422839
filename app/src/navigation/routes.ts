import type { Recipient, StaffMessage } from '@care/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DraftTarget } from '../services/outbox/item';

export type SignedOutRoutes = {
  SignIn: undefined;
  AskForReset: { email: string };
};

export type PendingRoutes = {
  Outbox: undefined;
  Review: undefined;
  Mine: undefined;
};

export type StaffRoutes = {
  Dashboard: undefined;
  SettingPicker: undefined;
  /** With `resend`, it changes that draft's recipient and goes back. */
  RecipientPicker: { resend: DraftTarget } | undefined;
  Composer: {
    target: DraftTarget;
    /** The system ended the app while the camera or gallery was open. */
    recovering?: boolean;
    /** The draft is a copy made just now, which goes again if it is left unchanged. */
    copied?: boolean;
  };
  EditMessage: { message: StaffMessage };
  Pending: NavigatorScreenParams<PendingRoutes> | undefined;
  /** Without a resident, the community wall. */
  Wall: { familyId: string; recipient: Recipient } | undefined;
  Residents: undefined;
  ResidentProfile: { residentId: string };
  CommunityProfile: undefined;
  Preferences: undefined;
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> =
  NativeStackScreenProps<SignedOutRoutes, Name>;

export type StaffScreenProps<Name extends keyof StaffRoutes> =
  NativeStackScreenProps<StaffRoutes, Name>;

export type StaffNavigation = StaffScreenProps<keyof StaffRoutes>['navigation'];
