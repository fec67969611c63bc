// Shows that the phone's own files resolve and compile, which needs no phone SDK.
import fs from 'node:fs';
import path from 'node:path';
import { root } from './outdated.js';
import { run } from './run.js';

const compilers = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const hermesc = path.join(root, 'node_modules/hermes-compiler/hermesc', compilers[process.platform]);
const folder = path.join(root, '.cache/phone');
fs.mkdirSync(folder, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundle = path.join(folder, `${platform}.bundle`);
  run(`npx react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output "${bundle}"`, {
    cwd: path.join(root, 'app'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, SERVER_URL: process.env.SERVER_URL ?? 'https://cases.example.org' },
  });
  run(`"${hermesc}" -w -O0 -emit-binary -out "${bundle}.hbc" "${bundle}"`);
  console.log(`The ${platform} bundle compiles: ${Math.round(fs.statSync(`${bundle}.hbc`).size / 1024)} kB of bytecode.`);
}
