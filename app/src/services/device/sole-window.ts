/** A phone runs one copy of the app. */
export function claimSoleWindow(_onDisplaced: () => void): void {}
