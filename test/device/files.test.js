import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '../../src/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function exportChunks(chunks) {
  const exportFile = files.createExportFile('findling.zip');
  chunks.forEach((chunk) => exportFile.appendBytes(new Uint8Array(chunk)));
  await exportFile.shareFile({ mimeType: 'application/zip' });
  const [sharedUri] = shareAsync.mock.lastCall;
  return new File(sharedUri);
}

function mockPickedFile() {
  const cachedFile = new File(Paths.cache, 'picked');
  cachedFile.write('Title');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'watchlist.csv', uri: cachedFile.uri }] });
  return cachedFile;
}

test('deletes the picker’s copy once it is read', async () => {
  const cachedFile = mockPickedFile();

  await (await files.pickFile()).readBytes();

  expect(cachedFile.exists).toBe(false);
});

test('reads a picked file a second time', async () => {
  mockPickedFile();
  const { readBytes } = await files.pickFile();
  await readBytes();

  expect(await readBytes()).toHaveLength(5);
});

test('measures a picked file whose provider reports no size', async () => {
  mockPickedFile();

  expect(await files.pickFile()).toMatchObject({ fileName: 'watchlist.csv', sizeBytes: 5 });
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('shares the appended chunks in order', async () => {
  const sharedFile = await exportChunks([[1, 2], [3]]);

  expect(await sharedFile.bytes()).toEqual(new Uint8Array([1, 2, 3]));
});

test('replaces an earlier export of the same name', async () => {
  await exportChunks([[1, 2]]);

  const sharedFile = await exportChunks([[9]]);

  expect(await sharedFile.bytes()).toEqual(new Uint8Array([9]));
});

test('deletes exported files', async () => {
  const sharedFile = await exportChunks([[1]]);

  await files.deleteExportFiles();

  expect(sharedFile.exists).toBe(false);
});
