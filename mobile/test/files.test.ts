import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { pickFile } from '@/services/filePicker';
import { Outbox } from '@/services/outbox';
import { PhotoFolder } from '@/services/photoFolder';
import { print } from '@/services/printer';
import { shrinkPicture } from '@/services/shrinkPicture';
import { disk, resetDisk } from './support/fileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = (...values) => Uint8Array.from(values);

beforeEach(() => {
  resetDisk();
  jest.resetAllMocks();
});

test('a PDF is made on the chosen paper and shared under its name, twice running', async () => {
  printToFileAsync.mockImplementation(async () => {
    disk.set('file:///cache/random.pdf', bytes(1));
    return { uri: 'file:///cache/random.pdf' };
  });
  for (let turn = 0; turn < 2; turn += 1)
    await print('<p>', { fileName: 'Hill-register.pdf', paper: 'a4', sheets: [] });
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(shareAsync.mock.calls[1][0]).toBe('file:///cache/outbox/Hill-register.pdf');
  expect(disk.get(shareAsync.mock.calls[1][0])).toEqual(bytes(1));
});

test('an export is written piece by piece and shared', async () => {
  const outbox = new Outbox();
  const file = outbox.create('Hill.zip');
  for (const piece of [bytes(1, 2), bytes(), bytes(3)]) file.write(piece);
  file.close();
  await outbox.deliver();
  expect(disk.get(shareAsync.mock.calls[0][0])).toEqual(bytes(1, 2, 3));
});

test('a picked file is read from the app’s own copy of it', async () => {
  disk.set('file:///cache/copy.csv', bytes(65));
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///cache/copy.csv', name: 'a.csv', size: 1 }],
  });
  expect(await (await pickFile()).read()).toEqual(bytes(65));
  expect(getDocumentAsync.mock.calls[0][0].copyToCacheDirectory).toBe(true);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('photos are kept among the documents, and wiped one cemetery at a time', async () => {
  const [first, second] = [new PhotoFolder(1), new PhotoFolder(11)];
  await first.wipe();
  for (const folder of [first, second]) await folder.write('id', bytes(7));
  expect(await first.formPart('id')).toEqual({
    uri: 'file:///document/photos/1/id.jpg',
    name: 'id.jpg',
    type: 'image/jpeg',
  });
  await first.wipe();
  expect([await first.read('id'), await second.read('id')]).toEqual([null, bytes(7)]);
});

test('a picture is shrunk by its upright size, and leaves no file behind', async () => {
  let size = { width: 3000, height: 4000 };
  const context = {
    release() {},
    resize: (next) => ((size = next), context),
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async () => (
        disk.set('file:///cache/out.jpg', bytes(9)),
        { ...size, uri: 'file:///cache/out.jpg' }
      ),
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  expect(await shrinkPicture('file:///cache/in.jpg')).toEqual({
    width: 1536,
    height: 2048,
    bytes: bytes(9),
  });
  expect(disk.has('file:///cache/out.jpg')).toBe(false);
});
