// Shows that the phone's own files resolve and compile, which needs no phone SDK.
import fs from 'node:fs';
import path from 'node:path';
import { root } from './outdated.js';
import { run } from './run.js';

const compilers = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const hermesc = path.join(root, 'node_modules/hermes-compiler/hermesc', compilers[process.platform]);
const folder = path.join(root, '.cache/phone');
fs.rmSync(folder, { recursive: true, force: true });
fs.mkdirSync(folder, { recursive: true });

const options = `--config ../scripts/metro.config.cjs --entry-file index.js --dev false --minify false --assets-dest "${folder}"`;

for (const platform of ['android', 'ios']) {
  const bundle = path.join(folder, `${platform}.bundle`);
  run(`npx react-native bundle ${options} --platform ${platform} --bundle-output "${bundle}"`, {
    cwd: path.join(root, 'app'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { SERVER_URL: 'https://cases.example.org', ...process.env, SHARED_TRANSFORMS: path.join(folder, 'transforms') },
  });
  run(`"${hermesc}" -w -O0 -emit-binary -out "${bundle}.hbc" "${bundle}"`);
  console.log(`The ${platform} bundle compiles: ${Math.round(fs.statSync(`${bundle}.hbc`).size / 1024)} kB of bytecode.`);
}
