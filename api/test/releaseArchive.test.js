// Each release leaves an archive in fixtures/, made by scripts/makeReleaseArchive.js. They stay, and every later release must read them.
import fs from 'node:fs';
import path from 'node:path';
import { useInstallations } from './support/installation.js';
import { countRows, readAnswer, signInTo } from './support/releaseArchive.js';

const { newSettings, start, run } = useInstallations();

const folder = path.resolve('api/test/fixtures/archives');

test.each(fs.readdirSync(folder).filter((name) => name.endsWith('.tar')))('%s is restored, and reads as it did then', async (name) => {
  const { madeAt, password, rows, answers } = JSON.parse(fs.readFileSync(path.join(folder, name.replace(/tar$/, 'json'))));
  const settings = await newSettings();
  expect(await run(['restore', path.join(folder, name)], settings)).toMatchObject({ code: 0, stderr: '' });

  const server = await start({ ...settings, START_CLOCK_AT: madeAt });
  expect(await countRows(server.sql, Object.keys(rows))).toEqual(rows);
  for (const [email, expected] of Object.entries(answers)) {
    const client = await signInTo(server.url, email, password);
    for (const [address, answer] of Object.entries(expected)) {
      expect({ [address]: await readAnswer(client, address) }).toMatchObject({ [address]: answer });
    }
  }
});
