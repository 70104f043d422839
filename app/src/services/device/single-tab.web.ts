let channel: BroadcastChannel | undefined;

/**
 * Tabs share their storage, so two at work could overwrite each other's drafts or act as
 * different users. The tab that claims last goes on; the others are told to stop.
 */
export function claimActiveTab(onDisplaced: () => void): void {
  channel ??= new BroadcastChannel('care-sole-window');
  channel.onmessage = onDisplaced;
  channel.postMessage(null);
}
