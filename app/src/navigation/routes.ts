import type { Recipient, StaffMessage } from '@care/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComposerRoutes } from '../types/composer-routes';

export type SignedOutRoutes = {
  SignIn: undefined;
  AskForReset: { email: string };
};

export type PendingRoutes = {
  Outbox: undefined;
  Review: undefined;
  Mine: undefined;
};

export type StaffRoutes = ComposerRoutes & {
  Dashboard: undefined;
  SettingPicker: undefined;
  EditMessage: { message: StaffMessage };
  Pending: NavigatorScreenParams<PendingRoutes> | undefined;
  /** Without a resident, the community wall. */
  Wall: { familyId: string; recipient: Recipient } | undefined;
  Residents: undefined;
  NoNews: undefined;
  ResidentProfile: { residentId: string };
  CommunityProfile: undefined;
  Preferences: undefined;
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> =
  NativeStackScreenProps<SignedOutRoutes, Name>;

export type StaffScreenProps<Name extends keyof StaffRoutes> =
  NativeStackScreenProps<StaffRoutes, Name>;

export type StaffNavigation = StaffScreenProps<keyof StaffRoutes>['navigation'];
