import { startServer } from '../server.js';
import { needsSetup, setupCode } from '../services/setup.js';

export const run = async () => {
  const { url, stop } = await startServer();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop().then(() => process.exit(0)));

  console.log(`Social Work Documentation is running at ${url}`);
  // After the #, so that the code reaches no proxy's log.
  if (await needsSetup()) console.log(`Set up your organisation here (the link works once): ${url}/setup#${encodeURIComponent(await setupCode())}`);
};
