import { create } from 'zustand';
import { desk } from '../services/desk';

export const useActiveSettingStore = create<{ settingId?: string }>(() => ({}));

export function activateSetting(settingId: string): void {
  useActiveSettingStore.setState({ settingId });
  void desk.shift?.preferences.set({ lastSettingId: settingId });
}
