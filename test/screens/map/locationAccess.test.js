import { act } from '@testing-library/react-native';

import { LISBON } from '../../support/mapData';
import { expectMapCenteredOn, openMapTab, PORTO_TOWER } from '../../support/mapScreen';

test('centres on the device once the user allows location from the banner', async () => {
  const { app } = await openMapTab({ places: [PORTO_TOWER], permission: 'askable' });

  await app.pressButton('Allow location');

  await expectMapCenteredOn(app, LISBON);
});

test('recovers when the user returns from Settings with permission', async () => {
  const { app, phone } = await openMapTab({ places: [PORTO_TOWER], permission: 'blocked' });
  act(() => phone.device.appState.setActive(false));

  phone.device.location.permissionState.status = 'granted';
  act(() => phone.device.appState.setActive(true));

  await expectMapCenteredOn(app, LISBON);
  expect(app.queryByRole('button', { name: 'Open Settings' })).toBeNull();
});

test('says that location services are off', async () => {
  const { app } = await openMapTab({
    preparePhone({ device }) {
      device.location.hasServicesEnabled = async () => false;
    },
  });

  expect(await app.findByText(/Location services are off/)).toBeOnTheScreen();
});

test('offers Settings from "Centre on me" after the banner was dismissed', async () => {
  const { app, phone } = await openMapTab({ permission: 'blocked' });
  await app.pressButton('Dismiss');

  await app.pressButton('Centre on me');
  await app.pressButton('Settings');

  expect(phone.device.system.settingsOpenCount).toBe(1);
});
