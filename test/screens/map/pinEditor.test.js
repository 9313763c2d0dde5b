import { fireEvent } from '@testing-library/react-native';

import { LISBON, PORTO } from '../../support/mapData';
import {
  expectMapCenteredOn,
  openMapTab,
  panMapTo,
  TASCA,
  UNPINNED_SHOP,
} from '../../support/mapScreen';
import { waitForRow } from '../../support/phones';

const FIELD_LABEL = 'Coordinates or a map link';

async function openPinEditor(place) {
  const { app, phone, items } = await openMapTab({ places: [place] });
  await app.pressButton(place.title);
  await app.pressButton(/^(Drop a pin|Move the pin)$/);
  await app.findByRole('button', { name: 'Save pin' });
  return { app, phone, itemId: items[0].id };
}

test('opens on the existing pin', async () => {
  const { app } = await openPinEditor(TASCA);

  await expectMapCenteredOn(app, TASCA);
});

test('drops the pin at the centre of the map', async () => {
  const { app } = await openPinEditor(UNPINNED_SHOP);

  await panMapTo(app, PORTO);
  await app.pressButton('Save pin');

  await app.findByText('Pin dropped');
  expect(await app.findByText('41.1456° N · 8.6146° W')).toBeOnTheScreen();
});

test.each(['41.1456, -8.6146', 'geo:41.1456,-8.6146'])(
  'moves the pin to the text "%s"',
  async (text) => {
    const { app } = await openPinEditor(UNPINNED_SHOP);

    await app.enterText(FIELD_LABEL, text);

    await expectMapCenteredOn(app, PORTO);
  },
);

test('explains text that holds no coordinates', async () => {
  const { app } = await openPinEditor(UNPINNED_SHOP);

  await app.enterText(FIELD_LABEL, '99.5000, 200.1000');
  fireEvent(app.getByLabelText(FIELD_LABEL), 'submitEditing');

  expect(await app.findByText(/No coordinates in that/)).toBeOnTheScreen();
});

test('moves the pin to the device', async () => {
  const { app } = await openPinEditor(TASCA);

  await app.pressButton('Move the pin to where I am');

  await expectMapCenteredOn(app, LISBON);
});

test('asks before a moved pin is discarded', async () => {
  const { app } = await openPinEditor(TASCA);
  await panMapTo(app, PORTO);

  await app.pressButton('Close');

  expect(await app.findByText('Discard changes?')).toBeOnTheScreen();
});

test('removes the pin', async () => {
  const { app } = await openPinEditor(TASCA);

  await app.pressButton('Remove pin');

  expect(await app.findByRole('button', { name: 'Drop a pin' })).toBeOnTheScreen();
});

test('restores the earlier pin on Undo', async () => {
  const { app, phone, itemId } = await openPinEditor(TASCA);
  await panMapTo(app, PORTO);
  await app.pressButton('Save pin');

  await app.pressButton('Undo');

  const item = await waitForRow(phone, 'items', itemId, ({ lat }) => lat === TASCA.lat);
  expect(item.lng).toBe(TASCA.lng);
});
