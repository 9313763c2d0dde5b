import {
  expectMapCenteredOn,
  expectNearbyList,
  openMapTab,
  PORTO_TOWER,
  TASCA,
} from '../support/mapScreen';
import { submitQuickSave } from '../support/quickSave';

describe('check 3: the current location is saved at a café', () => {
  async function saveCurrentLocation() {
    const { app, phone } = await openMapTab({ places: [TASCA] });
    await app.pressButton('Quick save');
    await app.pressButton('Use current location');
    await app.findByText('Looks like a place');
    await app.enterText('Title', 'Café da Esquina');
    const [item] = await submitQuickSave({ app, phone });
    return { app, item };
  }

  test('its kind is restaurant', async () => {
    const { item } = await saveCurrentLocation();

    expect(item).toMatchObject({ title: 'Café da Esquina', kind: 'restaurant' });
  });

  test('a pin shows on Map', async () => {
    const { app } = await saveCurrentLocation();

    expect(await app.findByRole('button', { name: 'Pin: Café da Esquina' })).toBeOnTheScreen();
  });

  test('it is listed first in Near me', async () => {
    const { app } = await saveCurrentLocation();

    await expectNearbyList(app, ['Café da Esquina', 'Tasca']);
  });
});

describe('check 4: Map opens with location permission denied', () => {
  test('the permission banner shows and opens Settings', async () => {
    const { app, phone } = await openMapTab({ places: [TASCA], permission: 'blocked' });

    await app.pressButton('Open Settings');

    expect(phone.device.system.settingsOpenCount).toBe(1);
  });

  test('the map centres on the last saved place', async () => {
    const { app } = await openMapTab({ places: [TASCA, PORTO_TOWER], permission: 'blocked' });

    await expectMapCenteredOn(app, PORTO_TOWER);
  });
});
