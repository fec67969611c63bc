import sharp from 'sharp';
import { readPdf } from '../api/test/support/pdf.js';
import { uploadForm } from '../api/test/support/upload.js';
import { chooseFiles, downloadWith } from './support/files.js';
import { accessibilityProblems, button, expect, heading, input, openTab, screenOf, test } from './support/fixtures.js';

const letter = { name: 'letter.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4 a letter') };

test('an upload shows its progress, can be tried again, and reaches a colleague, who cannot delete it', async ({ org, device }) => {
  const [anna, ben] = [await org.addWorker(), await org.addWorker()];
  const { id: caseId } = await org.addCase([anna, ben]);
  const [page, bensPage] = await Promise.all([anna, ben].map((person) => device(person, `/cases/${caseId}/files`)));

  const held = new Promise((resolve) => page.route('**/api/files', resolve, { times: 1 }));
  await chooseFiles(page, button(page, 'Add file'), letter);
  await expect(page.getByRole('progressbar', { name: 'Uploading letter.pdf' })).toBeVisible();
  await (await held).abort();
  await button(page, 'Try again').click();

  await screenOf(bensPage).getByText('letter.pdf').click();
  await expect(button(bensPage, 'Download')).toBeVisible();
  await expect(button(bensPage, 'Delete file')).toHaveCount(0);

  await button(page, 'Download letter.pdf').waitFor();
  await screenOf(page).getByText('letter.pdf', { exact: true }).click();
  await button(page, 'Delete file').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(screenOf(page).getByText('No files yet.')).toBeVisible();
  await expect(screenOf(bensPage).getByText('This file does not exist, or is not yours to see.')).toBeVisible();
});

test('an uploaded page is only ever downloaded', async ({ org, device }) => {
  const anna = await org.addWorker();
  const { id: caseId } = await org.addCase([anna]);
  const content = '<svg xmlns="http://www.w3.org/2000/svg"><script>document.title = "ran"</script></svg>';
  const { id } = await anna.post('/files', uploadForm({ caseId }, { name: 'plan.svg', type: 'image/svg+xml', content }));
  const page = await device(anna, `/files/${id}`);
  expect(String((await downloadWith(page, button(page, 'Download'))).bytes)).toBe(content);
  await expect(button(page, 'Open')).toHaveCount(0);
  expect(page.context().pages()).toHaveLength(1);
  expect(await accessibilityProblems(page)).toEqual([]);
});

test('a picture opens in a tab, which closes at sign-out', async ({ org, device }) => {
  const anna = await org.addWorker();
  const { id: caseId } = await org.addCase([anna]);
  const content = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const { id } = await anna.post('/files', uploadForm({ caseId }, { name: 'drawing.png', type: 'image/png', content }));
  const page = await device(anna, `/files/${id}`);
  await expect(page.getByRole('img', { name: 'drawing.png' })).toHaveJSProperty('naturalWidth', 40);
  const [tab] = await Promise.all([page.waitForEvent('popup'), button(page, 'Open').click()]);
  await expect(tab.locator('img')).toHaveJSProperty('naturalWidth', 40);
  await openTab(page, 'More');
  await Promise.all([tab.waitForEvent('close'), page.getByText('Sign out').click()]);
});

test('an attachment stays with its entry, and leaves a marker when it is deleted', async ({ org, device }) => {
  const anna = await org.addWorker({ name: 'Anna Keller' });
  const { id: caseId } = await org.addCase([anna]);
  const page = await device(anna, `/cases/${caseId}`);
  await button(page, 'New entry').click();
  await screenOf(page).getByRole('textbox').first().fill('A letter came.');
  await screenOf(page)
    .getByRole('button', { name: /^Attachments/ })
    .click();
  await chooseFiles(page, button(page, 'Add file'), [letter, { ...letter, name: 'wrong.pdf' }]);
  await button(page, 'Remove wrong.pdf').click();
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Done').click();
  await button(page, 'Save as final').click();
  await button(page.getByRole('dialog'), 'Save as final').click();

  await button(screenOf(page), 'Attachment letter.pdf').click();
  expect((await anna.get(`/files?caseId=${caseId}`)).map(({ name }) => name)).toEqual(['letter.pdf']);
  await button(page, 'Delete file').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(screenOf(page).getByText('letter.pdf · Removed by Anna Keller')).toBeVisible();
});

test("the worker sees what the client's copy leaves out, and leaves out more @wide", async ({ org, device }) => {
  const anna = await org.addWorker();
  const { id: caseId } = await org.addCase([anna], { address: 'Lindenweg 4' });
  await anna.patch(`/cases/${caseId}`, { version: 1, warnings: ['Dog bites'] });
  const write = (text, type, values) => anna.post('/entries', { caseId, text, type, state: 'final', ...values });
  await write('We baked bread.', 'daily');
  await write('The neighbour rang.', 'handover');
  await write('The father was seen.', 'technical', { notForClient: true });
  const facts = ['Dog bites', 'Lindenweg 4', 'We baked bread.', 'The neighbour rang.', 'The father was seen.'];

  const page = await device(anna, `/cases/${caseId}`);
  const exportedFacts = async () => {
    const { text } = readPdf((await downloadWith(page, button(page, 'Export PDF'))).bytes);
    return facts.filter((fact) => text.includes(fact));
  };
  await button(page, 'Export').click();
  await expect(heading(page, 'Export')).toBeVisible();
  expect(await exportedFacts()).toEqual(facts);

  await page.getByRole('tab', { name: "Client's copy" }).click();
  await expect(page.getByRole('group', { name: 'Left out of this copy' })).toContainText(/Dog bites.*The father was seen\./);
  await page.getByRole('checkbox', { name: 'Address and phone' }).click();
  await page.getByRole('checkbox', { name: /Handover$/ }).click();
  expect(await accessibilityProblems(page)).toEqual([]);
  expect(await exportedFacts()).toEqual(['We baked bread.']);

  await input(page, 'First day').fill('2026-04-02');
  await input(page, 'Last day').fill('2026-04-01');
  await expect(page.getByRole('alert')).toHaveText('The last day must not be before the first.');
  await expect(button(page, 'Export PDF')).toBeDisabled();
});
