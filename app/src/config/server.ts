/** Set when the app is bundled. */
export const CONFIGURED_SERVER_URL: string | undefined =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || undefined;
