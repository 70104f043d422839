import { create } from 'zustand';
import { thisPhone } from '../services/account/this-phone';

export const useActiveSettingStore = create<{ settingId?: string }>(() => ({}));

export function activateSetting(settingId: string): void {
  useActiveSettingStore.setState({ settingId });
  void thisPhone.session?.preferences.set({ lastSettingId: settingId });
}
