import fs from 'node:fs';

export const release = JSON.parse(fs.readFileSync(new URL('../../../package.json', import.meta.url))).version;
