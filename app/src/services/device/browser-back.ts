/** On a phone, an open `Modal` takes the system's Back for itself. */
export const isBrowserBack = (): boolean => false;
