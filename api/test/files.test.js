import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { DAY } from '../../common/dates.js';
import { limits } from '../../common/limits.js';
import { eventually, flushEvents, listenAs } from './support/live.js';
import { useOrganisation } from './support/organisation.js';
import { uploadForm } from './support/upload.js';

const org = useOrganisation();
let anna;
let ben;
let caseId;

beforeAll(async () => {
  anna = await org.addWorker({ name: 'Anna Keller' });
  ben = await org.addWorker({ name: 'Ben Okafor' });
});

beforeEach(async () => {
  caseId = (await org.addCase([anna, ben])).id;
});

const upload = (file, fields) => anna.post('/files', uploadForm({ caseId, ...fields }, file));
const download = (file, person = anna) => person.send('GET', `/files/${file.id}/content`);
const listedNames = async (person = ben) => (await person.get(`/files?caseId=${caseId}`)).map(({ name }) => name);
const filesIn = (folder) => {
  const root = path.join(org.server.dataDir, folder);
  return fs.existsSync(root) ? fs.readdirSync(root, { recursive: true, withFileTypes: true }).filter((item) => item.isFile()) : [];
};
const isOnDisk = ({ storagePath }) => fs.existsSync(path.join(org.server.dataDir, 'files', storagePath));
const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });

describe('uploading', () => {
  test('a 2 MB image comes back byte for byte', async () => {
    const content = await sharp(randomBytes(840 * 840 * 3), { raw: { width: 840, height: 840, channels: 3 } })
      .png()
      .toBuffer();
    expect(content.length).toBeGreaterThan(2 * 1024 * 1024);
    const file = await upload({ name: 'drawing.png', content, type: 'image/png' });
    expect(file).toMatchObject({ caseId, name: 'drawing.png', mime: 'image/png', size: content.length, uploadedByName: 'Anna Keller' });
    const { bytes, headers } = await download(file, ben);
    expect(bytes.equals(content)).toBe(true);
    expect(headers.get('content-type')).toBe('image/png');
  });

  test('25 MB is taken; more is refused and leaves nothing behind', async () => {
    expect((await upload({ content: Buffer.alloc(limits.fileBytes) })).size).toBe(limits.fileBytes);
    const stored = filesIn('files').length;
    for (const size of [limits.fileBytes + 1, 30 * 1024 * 1024]) {
      const { status, error } = await anna.send('POST', '/files', uploadForm({ caseId }, { content: Buffer.alloc(size) }));
      expect([status, error.message]).toEqual([413, 'This file is over the limit of 25 MB.']);
    }
    expect(await listedNames()).toHaveLength(1);
    expect(filesIn('files')).toHaveLength(stored);
    await eventually(() => filesIn('incoming').length === 0, 'an empty incoming folder');
  });

  test('an upload that breaks off leaves nothing behind', async () => {
    const headers = { authorization: `Bearer ${anna.token}`, 'content-type': 'multipart/form-data; boundary=cut' };
    const request = http.request(`${org.server.url}/api/files`, { method: 'POST', headers }).on('error', () => {});
    request.write(`--cut\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\n${'a'.repeat(100_000)}`);
    await eventually(() => filesIn('incoming').length === 1, 'the upload to begin');
    request.destroy();
    await eventually(() => filesIn('incoming').length === 0, 'the part to be deleted');
    expect(await listedNames()).toEqual([]);
  });

  test('two files of one name are both kept', async () => {
    const both = [await upload({ content: 'first' }), await upload({ content: 'second' })];
    expect(await listedNames()).toEqual(['scan.pdf', 'scan.pdf']);
    expect((await Promise.all(both.map((file) => download(file)))).map(({ bytes }) => String(bytes))).toEqual(['first', 'second']);
  });

  test('a repeated upload stores one file, also when both arrive at once', async () => {
    const id = randomUUID();
    const stored = filesIn('files').length;
    const answers = [...(await Promise.all([upload({}, { id }), upload({}, { id })])), await upload({}, { id })];
    expect(answers.map((file) => file.id)).toEqual([id, id, id]);
    expect(filesIn('files')).toHaveLength(stored + 1);
    expect((await ben.send('POST', '/files', uploadForm({ caseId, id }))).status).toBe(409);
  });

  test.each(['Zeugnis Müller – 2. Halbjahr.pdf', 'تقرير.pdf', 'a "b"; 100%.pdf'])('keeps the name %s', async (name) => {
    const file = await (name.includes('"') ? upload({}, { name }) : upload({ name }));
    expect(file.name).toBe(name);
    const disposition = (await download(file)).headers.get('content-disposition');
    const encoded = /filename\*=UTF-8''(.*)/.exec(disposition);
    expect(encoded ? decodeURIComponent(encoded[1]) : JSON.parse(disposition.slice(disposition.indexOf('"')))).toBe(name);
  });

  test('a name is only a name', async () => {
    const file = await upload({ content: '' }, { name: '../../notes\r\n.txt' });
    expect(isOnDisk(file)).toBe(true);
    expect(await download(file)).toMatchObject({ status: 200, bytes: Buffer.alloc(0) });
  });

  test.each([
    ['page.html', 'text/html', '<script>document.title = 1</script>'],
    ['plan.svg', 'image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg" width="9000" height="9000"><script>1</script></svg>'],
  ])('%s is kept as it is, and is never served as a page', async (name, type, content) => {
    const { bytes, headers } = await download(await upload({ name, type, content }));
    expect(String(bytes)).toBe(content);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringMatching(/^sandbox/),
      'x-content-type-options': 'nosniff',
    });
  });

  test('bad forms are refused', async () => {
    const { id: groupId } = await org.addGroup([anna]);
    const withoutFile = uploadForm({ caseId });
    withoutFile.delete('file');
    const forms = [{ caseId }, withoutFile, uploadForm({}), uploadForm({ caseId, groupId }), uploadForm({ caseId, name: 'x'.repeat(201) })];
    forms.push(uploadForm({ caseId, size: 900 }, { content: '' }));
    for (const form of forms) expect((await anna.send('POST', '/files', form)).status).toBe(400);
  });

  test("a group's files are its staff's", async () => {
    const { id: groupId } = await org.addGroup([anna], [{ id: caseId }]);
    const file = await anna.post('/files', uploadForm({ groupId }));
    expect(await anna.get(`/files?groupId=${groupId}`)).toEqual([file]);
    expect([(await ben.send('GET', `/files?groupId=${groupId}`)).status, (await download(file, ben)).status]).toEqual([404, 404]);
  });

  test('a hidden name is not in the download either', async () => {
    const reader = await org.addWorker({ rights: { 'file.name': 'none' } });
    await org.admin.put(`/cases/${caseId}/members/${reader.id}`);
    const { headers } = await download(await upload({ name: 'diagnosis.pdf' }), reader);
    expect(headers.get('content-disposition')).toMatch(/^attachment; filename="?file"?$/);
  });
});

describe('images', () => {
  test('a large photo is shrunk to 2000 px and turned the right way up', async () => {
    const black = { input: { create: { width: 1500, height: 1500, channels: 3, background: 'black' } }, left: 0, top: 0 };
    const content = await plain(3000, 1500).composite([black]).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const file = await upload({ name: 'photo.jpg', content, type: 'image/jpeg' });
    const { bytes } = await download(file);
    const { width, height, format, orientation } = await sharp(bytes).metadata();
    expect({ width, height, format, orientation, size: file.size }).toEqual({ width: 1000, height: 2000, format: 'jpeg', size: bytes.length });
    const pixels = await sharp(bytes).greyscale().raw().toBuffer();
    expect([pixels[0] < 20, pixels.at(-1) > 235]).toEqual([true, true]);
  });

  test.each(['png', 'webp', 'gif', 'tiff'])('a large %s stays one', async (format) => {
    const content = await plain(100, 4000).toFormat(format).toBuffer();
    const { bytes } = await download(await upload({ name: `tall.${format}`, content, type: 'application/octet-stream' }));
    expect(await sharp(bytes).metadata()).toMatchObject({ format, width: 50, height: 2000 });
  });

  test('one of exactly 2000 px, a damaged one and a raw camera file are left alone', async () => {
    const large = await plain(3000, 100).jpeg().toBuffer();
    const originals = {
      'exact.jpg': await plain(2000, 100).jpeg().toBuffer(),
      'damaged.jpg': large.subarray(0, large.length / 2),
      'raw.dng': await plain(3000, 100).tiff().toBuffer(),
    };
    for (const [name, content] of Object.entries(originals)) {
      expect([name, (await download(await upload({ name, content }))).bytes.equals(content)]).toEqual([name, true]);
    }
  });

  test('one of more than 100 megapixels is refused', async () => {
    const content = await plain(16, 16).jpeg().toBuffer();
    const dimensions = content.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    content.writeUInt16BE(10_001, dimensions);
    content.writeUInt16BE(10_000, dimensions + 2);
    const { status, error } = await anna.send('POST', '/files', uploadForm({ caseId }, { name: 'huge.jpg', content }));
    expect([status, error.message]).toEqual([413, 'This image is over the limit of 100 megapixels.']);
  });
});

describe('deleting', () => {
  test('is for the uploader and an administrator who has joined the case, and takes the bytes too', async () => {
    const [first, second] = [await upload(), await upload()];
    expect((await ben.send('DELETE', `/files/${first.id}`)).status).toBe(403);
    await anna.delete(`/files/${first.id}`);
    expect((await org.admin.send('DELETE', `/files/${second.id}`)).status).toBe(404);
    await org.admin.put(`/cases/${caseId}/members/${org.admin.id}`);
    await org.admin.delete(`/files/${second.id}`);
    expect(await listedNames()).toEqual([]);
    expect([isOnDisk(first), isOnDisk(second), (await download(first)).status]).toEqual([false, false, 404]);
  });

  test('a closed case takes no change but the attachment of an amendment', async () => {
    const file = await upload();
    await org.admin.patch(`/cases/${caseId}`, { version: 1, status: 'closed' });
    expect((await anna.send('POST', '/files', uploadForm({ caseId }))).status).toBe(409);
    expect((await anna.send('DELETE', `/files/${file.id}`)).status).toBe(409);
    expect((await upload({}, { forDraft: true })).forDraft).toBe(true);
  });
});

describe('attachments', () => {
  const write = (attachments, values) =>
    anna.post('/entries', { caseId, type: 'daily', text: 'A letter came.', attachmentIds: attachments.map(({ id }) => id), ...values });
  const finalise = (draft) => anna.patch(`/entries/${draft.id}`, { version: draft.version, state: 'final' });

  test("are their author's alone until the entry is final", async () => {
    const bensEvents = await listenAs(org.server, ben);
    const file = await upload({ name: 'letter.pdf' }, { forDraft: true });
    const draft = await write([file]);
    await flushEvents(org, bensEvents);
    expect([await listedNames(), (await download(file, ben)).status, bensEvents.named('file.changed')]).toEqual([[], 404, []]);

    await finalise(draft);
    await bensEvents.waitFor('file.changed', file.id);
    expect([await listedNames(), (await download(file, ben)).status]).toEqual([['letter.pdf'], 200]);
    bensEvents.close();
  });

  test('leave a marker on a final entry when they are deleted', async () => {
    const file = await upload({ name: 'letter.pdf' }, { forDraft: true });
    const entry = await write([file], { state: 'final' });
    await anna.delete(`/files/${file.id}`);
    const marked = await anna.patch(`/entries/${entry.id}`, { version: entry.version, significant: true });
    expect(marked.attachments).toMatchObject([{ name: 'letter.pdf', removed: true, removedByName: 'Anna Keller' }]);
    expect([await listedNames(), isOnDisk(file), (await download(file)).status]).toEqual([[], false, 404]);
  });

  test("cannot come from another case or from a colleague's draft", async () => {
    const elsewhere = await upload({}, { caseId: (await org.addCase([anna])).id });
    const bens = await ben.post('/files', uploadForm({ caseId, forDraft: true }));
    for (const file of [elsewhere, bens, { id: randomUUID() }]) await expect(write([file])).rejects.toThrow('400: One of the attachments');
  });

  test('that were deleted meanwhile do not stop the entry', async () => {
    const file = await upload();
    const draft = await write([file]);
    await anna.delete(`/files/${file.id}`);
    expect(await finalise(draft)).toMatchObject({ state: 'final', attachmentIds: [] });
  });

  test('leave the list with an entry made in error', async () => {
    const entry = await write([await upload({}, { forDraft: true })], { state: 'final' });
    await anna.post('/entries', { amendsId: entry.id, type: 'daily', text: 'Wrong client.', enteredInError: true, state: 'final' });
    expect(await listedNames()).toEqual([]);
  });

  test('go with their draft, or after a week without one', async () => {
    const [ofDeleted, ofKept, forgotten] = await Promise.all([1, 2, 3].map(() => upload({}, { forDraft: true })));
    const shared = await upload();
    await anna.delete(`/entries/${(await write([ofDeleted, shared])).id}`);
    await write([ofKept]);
    await org.server.runJob('tidyFiles');
    expect([ofDeleted, ofKept, forgotten, shared].map(isOnDisk)).toEqual([false, true, true, true]);

    await org.server.setClock(Date.now() + 8 * DAY);
    await org.server.runJob('tidyFiles');
    await org.server.setClock(null);
    expect([ofKept, forgotten, shared].map(isOnDisk)).toEqual([true, false, true]);
  });
});
