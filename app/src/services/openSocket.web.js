// A browser cannot set headers on a socket, and a token must never be in an address.
export const openSocket = (url, token) => new WebSocket(url, ['bearer', token]);
