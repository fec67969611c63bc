export const openSocket = (url, token) => new WebSocket(url, [], { headers: { Authorization: `Bearer ${token}` } });
