import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import memoizeOne from 'memoize-one';

import { deleteIfExists } from './fileSystem';

/** The picker's copy may hold private data that is not imported, so it does not stay in the cache. */
function readAndDeleteFile(file) {
  return file.bytes().finally(() => deleteIfExists(file));
}

async function pickFile() {
  // No type filter: file providers report CSV and JSON under inconsistent MIME types.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  if (result.canceled) return null;
  const [{ name, uri }] = result.assets;
  const file = new File(uri);
  return {
    fileName: name,
    sizeBytes: file.size,
    readBytes: memoizeOne(() => readAndDeleteFile(file)),
  };
}

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

function createExportFile(fileName) {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  return {
    appendBytes: (bytes) => file.write(bytes, { append: true }),
    shareFile: ({ mimeType }) => shareAsync(file.uri, { mimeType }),
  };
}

async function deleteExportFiles() {
  deleteIfExists(getExportDirectory());
}

export const files = { pickFile, createExportFile, deleteExportFiles };
