// Data that a release stored must open whole in every later one. The fixture is never edited.
import { readFileSync } from 'node:fs';

import { Timestamp } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/backend/settings';
import { buildMediaUrl, parseMediaUrl } from '../../functions/shared/mediaUrls';
import { listLiveRows } from '../../src/store/selectors';
import { SAMPLE_JPEG_BYTES } from '../fakes/fakePhotos';
import { openAdminProject } from '../support/adminProject';
import {
  createPhone,
  createSecondPhone,
  createUniqueName,
  waitUntilPushed,
} from '../support/phones';

const FIXTURE_TEXT = readFileSync('test/fixtures/storedData/v1.json', 'utf8');
const SERVER_TITLES = ['Article 0', 'Tasca do Largo', 'Tiles', '東京物語'];

function reviveFirestoreValue(key, value) {
  if (value?.timestamp) return new Timestamp(...value.timestamp);
  return value?.base64 ? Buffer.from(value.base64, 'base64') : value;
}

/** Every id starts with "fixture", which is replaced so that tests do not share documents. */
function readFixture() {
  return JSON.parse(
    FIXTURE_TEXT.replaceAll('fixture', createUniqueName('f')),
    reviveFirestoreValue,
  );
}

async function seedFirestore({ documents }) {
  const { firestore, close } = openAdminProject(PROJECT_ID);
  const batch = firestore.batch();
  for (const [path, fields] of Object.entries(documents)) batch.set(firestore.doc(path), fields);
  await batch.commit();
  await close();
}

async function startStoredPhoneOffline({ session, shards }) {
  const phone = createPhone();
  phone.device.network.setConnected(false);
  for (const [key, rows] of Object.entries(shards)) {
    await phone.device.storage.setItem(key, JSON.stringify(rows));
  }
  await phone.device.sessionStorage.writeSession(session);
  await phone.runtime.start();
  return phone;
}

async function restoreOnNewPhone({ session }) {
  const phone = await createSecondPhone(session);
  await phone.runtime.syncInBackground();
  return phone;
}

describe('format version 1', () => {
  test('opens every row that the phone stored', async () => {
    const fixture = readFixture();

    const phone = await startStoredPhoneOffline(fixture);

    for (const [key, rows] of Object.entries(fixture.shards)) {
      const [, , scope, tableName] = key.split('/');
      const tables =
        scope === 'device' ? phone.runtime.deviceDatabase.getTables() : phone.getTables();
      expect(rows.map((row) => tables[tableName].get(row.id))).toMatchObject(rows);
    }
  });

  test('pushes the changes that were pending', async () => {
    const fixture = readFixture();
    await seedFirestore(fixture);
    const phone = await startStoredPhoneOffline(fixture);

    await phone.authenticate(fixture.session.userId);
    phone.device.network.setConnected(true);
    await waitUntilPushed(phone);

    const items = listLiveRows((await restoreOnNewPhone(fixture)).getTables().items);
    expect(items).toContainEqual(expect.objectContaining({ title: 'Águas de Março' }));
    expect(items).toContainEqual(expect.objectContaining({ comment: 'Edited offline' }));
  });

  test('restores the library from Firestore on a new phone', async () => {
    const fixture = readFixture();
    await seedFirestore(fixture);

    const phone = await restoreOnNewPhone(fixture);

    expect(
      listLiveRows(phone.getTables().items)
        .map((item) => item.title)
        .sort(),
    ).toEqual(SERVER_TITLES);
  });

  test('serves a stored photo', async () => {
    const fixture = readFixture();
    await seedFirestore(fixture);
    const { backend, config } = createPhone().runtime;
    const { imageUrl } = Object.values(fixture.documents).find(({ title }) => title === 'Tiles');

    const bytes = await backend.mediaStore.get(
      buildMediaUrl(config.functionsUrl, parseMediaUrl(imageUrl).mediaId),
    );

    expect([...bytes]).toEqual([...SAMPLE_JPEG_BYTES]);
  });
});
