/** A page has no say in the picture that a browser keeps of its tab. */
export async function hideFromAppSwitcher(): Promise<void> {}
