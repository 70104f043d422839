import { create } from 'zustand';
import { sessions } from '../services/sessions';

export const useActiveSettingStore = create<{ settingId?: string }>(() => ({}));

export function activateSetting(settingId: string): void {
  useActiveSettingStore.setState({ settingId });
  void sessions.session?.preferences.set({ lastSettingId: settingId });
}
