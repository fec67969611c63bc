// Set when the app is built; see docs/phone-app.md.
export const serverUrl = () => (process.env.SERVER_URL ?? 'http://localhost:3000').replace(/\/$/, '');
