/** Whether the code that is running answers the browser's Back button. */
export const isBrowserBack = (): boolean => window.event?.type === 'popstate';
