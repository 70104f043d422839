import type { Recipient, StaffMessage } from '@care/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComposerRoutes } from '../types/composer-routes';

export type LockedRoutes = {
  Lock: undefined;
  Unlock: { userId: string };
  SignIn: { email?: string; reason: 'expired' | 'new_password' } | undefined;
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
  SetPin: undefined;
  Colleagues: undefined;
};

export type LockedScreenProps<Name extends keyof LockedRoutes> =
  NativeStackScreenProps<LockedRoutes, Name>;

export type StaffScreenProps<Name extends keyof StaffRoutes> =
  NativeStackScreenProps<StaffRoutes, Name>;

export type StaffNavigation = StaffScreenProps<keyof StaffRoutes>['navigation'];
