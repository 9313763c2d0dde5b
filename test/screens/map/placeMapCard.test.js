import {
  openMapTab,
  GARDEN,
  expectMapCenteredOn,
  PORTO_TOWER,
  TASCA,
  UNPINNED_SHOP,
} from '../../support/mapScreen';

async function openItemDetail(place, options) {
  const { app, phone } = await openMapTab({ places: [place], ...options });
  await app.pressButton(place.title);
  return { app, device: phone.device };
}

test('copies the address', async () => {
  const { app, device } = await openItemDetail(TASCA);

  await app.pressButton('Copy address');

  await app.findByText('Address copied');
  expect(await device.clipboard.readText()).toBe('Largo do Carmo 4');
});

test('copies the coordinates of a place without an address', async () => {
  const { app, device } = await openItemDetail(GARDEN);

  await app.pressButton('Copy coordinates');

  await app.findByText('Coordinates copied');
  expect(await device.clipboard.readText()).toBe('38.715700,-9.142100');
});

test('opens the place in the maps app', async () => {
  const { app, device } = await openItemDetail(TASCA);

  await app.pressButton('Open in maps app');

  expect(device.system.openedUrls).toEqual([expect.stringContaining('38.712000,-9.141000')]);
});

test('says so when the phone has no maps app', async () => {
  const { app, device } = await openItemDetail(TASCA);
  device.system.openUrl = () => Promise.reject(new Error('No Activity found to handle Intent'));

  await app.pressButton('Open in maps app');

  expect(await app.findByText('This phone has no maps app to open it in.')).toBeOnTheScreen();
});

test('pins the place at the device on "I’m here now"', async () => {
  const { app } = await openItemDetail(UNPINNED_SHOP, { permission: 'askable' });

  await app.pressButton('I’m here now');

  expect(await app.findByText('38.7107° N · 9.1421° W')).toBeOnTheScreen();
});

test('shows the place on the Map tab when the small map is pressed', async () => {
  const { app } = await openItemDetail(PORTO_TOWER);

  await app.pressButton('Show on map');

  await app.findByLabelText('Selected pin');
  await expectMapCenteredOn(app, PORTO_TOWER);
});

test('offers the maps app in the footer of a place that also has a link', async () => {
  const { app, device } = await openItemDetail({ ...TASCA, url: 'https://tasca.example/' });

  await app.pressButton('Open in maps');

  expect(device.system.openedUrls).toEqual([expect.stringContaining('38.712000,-9.141000')]);
});
