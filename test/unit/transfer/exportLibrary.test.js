import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { StorageError } from '../../../src/domain/errors';
import { parseImportFile } from '../../../src/domain/import/parseImportFile';
import { exportLibrary } from '../../../src/store/exportLibrary';
import { deleteItems, saveItems } from '../../../src/store/items';
import { createTextFile, listTitles } from '../../support/importFiles';
import { openOfflineAccount } from '../../support/offlineAccount';
import { exportFile } from '../../support/transfer';

const CAFE_FIELDS = {
  kind: 'restaurant',
  title: 'Tasca, “do” Largo',
  comment: '-10% on\nMondays',
  lat: 38.712,
  lng: -9.141,
};

let account;

beforeEach(async () => {
  account = await openOfflineAccount();
});

async function exportText(path) {
  return strFromU8(unzipSync((await exportFile(account)).bytes)[path]);
}

async function exportCsvRows() {
  return Papa.parse(await exportText('saves.csv'), { header: true, skipEmptyLines: true }).data;
}

async function parseEditedLibrary(searchValue, replacement) {
  const text = await exportText('findling-library.json');
  return parseImportFile(createTextFile('library.json', text.replace(searchValue, replacement)));
}

test('writes the photos, the library, a CSV and GeoJSON to one ZIP', async () => {
  const localImagePath = await account.device.photos.storePhoto();
  const [item] = await saveItems(account, [{ kind: 'photo', title: 'Tiles', localImagePath }]);

  const { bytes } = await exportFile(account);

  expect(Object.keys(unzipSync(bytes))).toEqual([
    `photos/${item.id}.jpg`,
    'findling-library.json',
    'saves.csv',
    'places.geojson',
  ]);
});

test('leaves out a deleted item', async () => {
  const [item] = await saveItems(account, [CAFE_FIELDS]);
  await deleteItems(account, [item.id]);

  expect(JSON.parse(await exportText('findling-library.json')).items).toEqual([]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\n+A2'])(
  'keeps the title %j as text in the CSV',
  async (title) => {
    await saveItems(account, [{ kind: 'link', title }]);

    expect((await exportCsvRows())[0].Title).toBe(`'${title}`);
  },
);

test('keeps a negative longitude as a number in the CSV', async () => {
  await saveItems(account, [CAFE_FIELDS]);

  expect((await exportCsvRows())[0].Longitude).toBe('-9.141');
});

test('writes only places to the GeoJSON, longitude first', async () => {
  await saveItems(account, [
    { ...CAFE_FIELDS, createdAt: 2 },
    { kind: 'place', title: 'No pin', createdAt: 1 },
    { kind: 'film', title: 'The Long Tide' },
  ]);

  const { features } = JSON.parse(await exportText('places.geojson'));

  expect(features.map((feature) => feature.geometry)).toEqual([
    { type: 'Point', coordinates: [-9.141, 38.712] },
    null,
  ]);
});

test.each(['findling-library.json', 'saves.csv', 'places.geojson'])(
  'writes a %s that imports on its own',
  async (path) => {
    await saveItems(account, [CAFE_FIELDS]);

    const { items } = parseImportFile(createTextFile(path, await exportText(path)));

    expect(items).toMatchObject([CAFE_FIELDS]);
  },
);

test('names a save whose photo file is gone', async () => {
  await saveItems(account, [{ kind: 'photo', title: 'Tiles', localImagePath: 'photos/gone.jpg' }]);

  const { missingPhotos } = await exportLibrary(account);

  expect(listTitles(missingPhotos)).toEqual(['Tiles']);
});

test('fails with a storage error when the disk is full', async () => {
  account.device.files.createExportFile = () => ({
    appendBytes() {
      throw new Error('ENOSPC');
    },
  });

  await expect(exportLibrary(account)).rejects.toThrow(StorageError);
});

test('gives no archive once it is cancelled', async () => {
  expect(await exportLibrary(account, { signal: AbortSignal.abort() })).toBeNull();
});

test('refuses to import a library of a newer version', async () => {
  await expect(parseEditedLibrary('"version":1', '"version":2')).rejects.toThrow('newer version');
});

test('skips an exported item whose link was edited to another scheme', async () => {
  await saveItems(account, [{ kind: 'link', title: 'Tides', url: 'https://example.com/' }]);

  const { skippedRows } = await parseEditedLibrary('https://example.com/', 'javascript:alert(1)');

  expect(skippedRows).toMatchObject([
    { title: 'Tides', reason: 'Its “url” is missing or damaged.' },
  ]);
});
