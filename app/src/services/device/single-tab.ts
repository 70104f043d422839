/** A phone runs one copy of the app. */
export function claimActiveTab(_onDisplaced: () => void): void {}
