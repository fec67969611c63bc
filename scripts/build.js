import path from 'node:path';
import { root, whenOutdated } from './outdated.js';

await whenOutdated({ sources: ['app/src', 'app/web', 'app/vite.config.mjs', 'common', 'package-lock.json'], stamp: 'dist/.sources' }, async () => {
  console.error('Building the browser app…');
  process.env.NODE_ENV = 'production';
  const { build } = await import('vite');
  await build({ configFile: path.join(root, 'app/vite.config.mjs'), logLevel: 'warn' });
});
