import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import sharp from 'sharp';
import { chooseFiles, downloadWith } from './support/files.js';
import { accessibilityProblems, button, expect, screenOf, test } from './support/fixtures.js';

test('a 30 MB file is refused, and a 2 MB image uploads and downloads intact @wide', async ({ org, device }, testInfo) => {
  const worker = await org.addWorker();
  const { id: caseId } = await org.addCase([worker]);
  const page = await device(worker, `/cases/${caseId}/files`);
  const uploads = [];
  page.on('request', (request) => request.method() === 'POST' && request.url().endsWith('/api/files') && uploads.push(request));
  await expect(screenOf(page).getByText('No files yet.')).toBeVisible();

  const film = testInfo.outputPath('film.mov');
  fs.writeFileSync(film, Buffer.alloc(30 * 1024 * 1024));
  await chooseFiles(page, button(page, 'Add file'), film);
  await expect(page.getByRole('alert')).toHaveText('This file is over the limit of 25 MB.');

  const noise = sharp(randomBytes(840 * 840 * 3), { raw: { width: 840, height: 840, channels: 3 } });
  const image = { name: 'Zeichnung für Mila.png', mimeType: 'image/png', buffer: await noise.png().toBuffer() };
  await chooseFiles(page, button(page, 'Add photo'), image);
  await expect(screenOf(page).getByText(`Today · ${worker.name} · 2.0 MB`)).toBeVisible();
  expect(await accessibilityProblems(page)).toEqual([]);
  expect(uploads).toHaveLength(1);

  const { name, bytes } = await downloadWith(page, button(page, `Download ${image.name}`));
  expect([name, bytes.equals(image.buffer)]).toEqual([image.name, true]);
});
