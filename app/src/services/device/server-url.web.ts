/** The server that sent the page. It allows no other origin. */
export const serverUrl = window.location.origin;
