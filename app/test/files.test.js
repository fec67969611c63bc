import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pick, releaseSecureAccess, saveDocuments } from '@react-native-documents/picker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { uploadForm } from '../../api/test/support/upload.js';
import { navigationRef } from '../src/navigation/navigationRef';
import { openDocument } from '../src/services/files';
import { signOut } from '../src/services/session';
import { openApp, press, useOrganisation } from './support/app';

const org = useOrganisation();
const { android, container, ios } = ReactNativeBlobUtil;
let anna;
let caseId;

const put = (place, content = 'personal') => {
  const file = path.join(container, place);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, content);
  return file;
};

const copies = () =>
  ['Library/Caches', 'tmp']
    .flatMap((folder) => fs.readdirSync(path.join(container, folder), { recursive: true, withFileTypes: true }))
    .filter((item) => item.isFile())
    .map(({ name }) => name);

const expectNoCopies = () => waitFor(() => expect(copies()).toEqual([]));

const open = async (name, params) => {
  await openApp(org, anna);
  act(() => navigationRef.navigate(name, params));
};

const openFiles = () => open('Case', { caseId, section: 'files' });

const openStored = async (file) => open('File', { fileId: (await anna.post('/files', uploadForm({ caseId }, file))).id });

const storedContents = async () =>
  Promise.all((await anna.get(`/files?caseId=${caseId}`)).map(async ({ id }) => (await anna.send('GET', `/files/${id}/content`)).bytes));

const comeBackToApp = () => act(() => AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')));

beforeAll(async () => {
  anna = await org.addWorker({ name: 'Anna Keller' });
});

beforeEach(async () => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  caseId = (await org.addCase([anna])).id;
});

test('a photo is shrunk by the picker, uploaded intact, and its copies are deleted', async () => {
  const content = randomBytes(2 * 1024 * 1024);
  launchImageLibrary.mockImplementation(async () => {
    put('Library/Caches/rn_image_picker_lib_temp_before-resizing.jpg');
    const uri = `file://${put('tmp/0A1B-2C3D.jpg', content)}`;
    return { assets: [{ uri, fileName: '0A1B-2C3D.jpg', fileSize: content.length, type: 'image/jpg' }] };
  });
  await openFiles();
  await press('Add photo');
  await screen.findByRole('button', { name: /^Download Photo \d+ \w+ \d{4} \d\d\.\d\d\.jpg$/ });

  expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ maxWidth: 2000, maxHeight: 2000 }));
  expect((await storedContents())[0].equals(content)).toBe(true);
  await expectNoCopies();
});

test('denied access to photos gives a message that leads to the settings', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  await openFiles();
  await press('Add photo');
  await screen.findByText('This app is not allowed to open your photos. You can allow it in the settings.');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('documents are read where they are; one that is too large or unreadable is refused', async () => {
  const original = put('Elsewhere/Zeugnis Müller.pdf', 'marks');
  const documents = [
    { uri: encodeURI(`file://${original}`), name: 'Zeugnis Müller.pdf', type: 'application/pdf', size: 5 },
    { uri: `file://${put('Elsewhere/film.mov', 'says it has 30 MB')}`, name: 'film.mov', type: 'video/quicktime', size: 30 * 1024 * 1024 },
    { uri: `file://${container}/gone.pdf`, name: 'gone.pdf', type: 'application/pdf', size: 900 },
  ];
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' }).mockResolvedValueOnce(documents);
  await openFiles();
  await press('Add file');
  await act(async () => {});
  expect(screen.queryByText(/could not be opened/)).toBeNull();

  await press('Add file');
  await screen.findByText('This file is over the limit of 25 MB.');
  await screen.findByText('The file did not arrive whole. Please choose it again.');
  await screen.findByRole('button', { name: 'Download Zeugnis Müller.pdf' });
  expect(pick).toHaveBeenLastCalledWith(expect.objectContaining({ mode: 'open' }));
  expect((await storedContents()).map(String)).toEqual(['marks']);
  expect(releaseSecureAccess).toHaveBeenCalledWith([documents[0].uri]);
  expect(fs.existsSync(original)).toBe(true);
});

test('sharing and saving hand over the file under its name, and delete the copy', async () => {
  const handedOver = [];
  const note = (uri) => handedOver.push([path.basename(decodeURI(uri)), String(fs.readFileSync(new URL(uri)))]);
  Share.open.mockImplementationOnce(async ({ url }) => note(url));
  saveDocuments.mockImplementationOnce(async ({ sourceUris }) => note(sourceUris[0]) && [{ error: null }]);
  await openStored({ name: 'Zeugnis Müller #2.pdf', content: 'marks' });
  await press('Share');
  await press('Download');
  await waitFor(() => expect(handedOver).toEqual(Array(2).fill(['Zeugnis Müller _2.pdf', 'marks'])));
  await expectNoCopies();
});

test('on Android an opened file stays until the user comes back, and one that no app opens is shared', async () => {
  await openStored();
  await screen.findByText('Open');
  Platform.OS = 'android';
  await press('Open');
  await waitFor(() => expect(android.actionViewIntent).toHaveBeenCalledWith(expect.stringMatching(/scan\.pdf$/), 'application/pdf'));
  await act(async () => {});
  expect(copies()).toEqual(['scan.pdf']);
  comeBackToApp();
  await expectNoCopies();

  android.actionViewIntent.mockRejectedValueOnce({ code: 'ENOAPP' });
  await press('Open');
  await waitFor(() => expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ useInternalStorage: true })));
});

test('a picture is shown from memory', async () => {
  await openStored({ name: 'drawing.png', type: 'image/png', content: 'pixels' });
  expect((await screen.findByLabelText('drawing.png')).props.source).toEqual({ uri: `data:image/png;base64,${btoa('pixels')}` });
  await expectNoCopies();
});

test('copies are swept at the start and at sign-out, and a download that outlasts the sign-in is not opened', async () => {
  for (const place of ['copy-1/letter.pdf', 'rn_image_picker_lib_temp_1.jpg', 'rnfb-form-tmp1']) put(`Library/Caches/${place}`);
  put('tmp/photo.jpg');
  const notOurs = put('Library/Caches/code-cache');
  await openStored();
  await waitFor(() => expect(copies()).toEqual(['code-cache']));
  fs.rmSync(notOurs);

  await press('Open');
  await waitFor(() => expect(ios.presentPreview).toHaveBeenCalledTimes(1));
  expect(copies()).toEqual(['scan.pdf']);
  const exporting = openDocument(`/cases/${caseId}/export`);
  act(() => signOut());
  await exporting;
  await expectNoCopies();
  expect(ios.presentPreview).toHaveBeenCalledTimes(1);
});

test("a refused download gives the server's sentence and leaves nothing", async () => {
  await openApp(org, anna);
  await expect(openDocument(`/cases/${caseId}/export`, { from: '2026-04-02', to: '2026-04-01' })).rejects.toThrow('The last day must not be before');
  await expectNoCopies();
});
