import { isInSameCity } from '../../../src/domain/map/geodesy';
import { createPocketFile, readFixture } from '../../support/importFiles';
import { listRows } from '../../support/localRows';
import { findMapView } from '../../support/mapScreen';
import { createSignedInPhone, waitForRow } from '../../support/phones';
import { renderApp } from '../../support/renderApp';
import { importFile } from '../../support/transfer';

test('a file imported from the empty Library fills it', async () => {
  const phone = await createSignedInPhone();
  phone.device.network.setConnected(false);
  phone.device.files.pickedFile = readFixture('goodreads.csv');
  const app = renderApp(phone);

  await app.pressButton('Import from another app');
  await app.pressButton('Choose a file');
  await app.pressButton('Import 2 saves');
  await app.pressButton('Open your library');

  expect(await app.findByText('The Island Year')).toBeOnTheScreen();
});

test('the map opens on the imported places, not on the device', async () => {
  const phone = await createSignedInPhone();
  phone.device.network.setConnected(false);
  phone.device.location.permissionState.status = 'granted';
  phone.device.files.pickedFile = readFixture('mapstr.geojson');
  const app = renderApp(phone);
  await app.pressButton('Import from another app');
  await app.pressButton('Choose a file');
  await app.pressButton('Import 2 saves');

  await app.pressButton('Open your map');

  const { camera } = (await findMapView(app)).props;
  expect(isInSameCity(camera, listRows(phone.account, 'items')[0])).toBe(true);
});

test('an imported link gets its thumbnail only when its row comes into view', async () => {
  const phone = await createSignedInPhone();
  await importFile(phone.account, createPocketFile(80));
  const items = listRows(phone.account, 'items');
  for (const { url } of items) phone.linkMetadataByUrl.set(url, { imageUrl: `${url}.jpg` });

  renderApp(phone);
  await waitForRow(phone, 'items', items[0].id, (item) => item.imageUrl !== null);

  expect(phone.getTables().items.get(items.at(-1).id).imageUrl).toBeNull();
});
