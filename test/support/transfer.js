import { listRows } from './localRows';
import { exportLibrary } from '../../src/store/exportLibrary';
import { previewImport, runImport } from '../../src/store/importLibrary';
import { listCollectionItems } from '../../src/store/selectors';

export async function previewFile(account, file, options) {
  account.device.files.pickedFile = file;
  return previewImport(account, await account.device.files.pickFile(), options);
}

/** Picks, previews and imports `file`, and returns the import's id. */
export async function importFile(account, file, options) {
  return runImport(account, await previewFile(account, file), options);
}

/** Exports the library, and returns the file that reached the share sheet. */
export async function exportFile(account) {
  const archive = await exportLibrary(account);
  await archive.shareArchive();
  return account.device.files.sharedFiles.at(-1);
}

/** Returns the titles of each collection's items in order, by the collection's title. */
export function getCollectionContents(account) {
  const { items } = account.database.getTables();
  return Object.fromEntries(
    listRows(account, 'collections').map((collection) => [
      collection.title,
      listCollectionItems(collection, items).map((item) => item.title),
    ]),
  );
}
