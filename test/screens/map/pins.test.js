import { act, fireEvent, waitFor, within } from '@testing-library/react-native';

import { LISBON, PORTO, TOKYO } from '../../support/mapData';
import {
  expectMapCenteredOn,
  findMapView,
  GARDEN,
  openMapTab,
  panMapTo,
  PORTO_TOWER,
  TASCA,
} from '../../support/mapScreen';

async function findPinCard(app) {
  return within(await app.findByLabelText('Selected pin'));
}

describe('the camera', () => {
  test('opens on the device', async () => {
    const { app } = await openMapTab({ places: [PORTO_TOWER] });

    await expectMapCenteredOn(app, LISBON);
  });

  test('follows the device', async () => {
    const { app, phone } = await openMapTab();

    await act(() => phone.device.location.setPosition(PORTO));

    await expectMapCenteredOn(app, PORTO);
  });

  test('stays where the user panned when the device moves', async () => {
    const { app, phone } = await openMapTab();
    await panMapTo(app, TOKYO);

    await act(() => phone.device.location.setPosition(PORTO));

    await expectMapCenteredOn(app, TOKYO);
  });

  test('returns to the device on "Centre on me"', async () => {
    const { app } = await openMapTab();
    await panMapTo(app, TOKYO);

    await app.pressButton('Centre on me');

    await expectMapCenteredOn(app, LISBON);
  });

  test('brings a distant pin into view on "Show all places"', async () => {
    const { app } = await openMapTab({ places: [TASCA, PORTO_TOWER] });

    await app.pressButton('Show all places');

    expect(await app.findByRole('button', { name: 'Pin: Porto tower' })).toBeOnTheScreen();
  });
});

describe('the card of a pin', () => {
  test('leads to Item detail', async () => {
    const { app } = await openMapTab({ places: [TASCA] });
    await app.pressButton('Pin: Tasca');

    fireEvent.press((await findPinCard(app)).getByRole('button', { name: 'Tasca' }));

    expect(await app.findByText('38.7120° N · 9.1410° W')).toBeOnTheScreen();
  });

  test('closes when the map is pressed', async () => {
    const { app } = await openMapTab({ places: [TASCA] });
    await app.pressButton('Pin: Tasca');
    await findPinCard(app);

    fireEvent.press(await findMapView(app));

    expect(app.queryByLabelText('Selected pin')).toBeNull();
  });
});

describe('a pressed cluster', () => {
  test('separates into its pins', async () => {
    const { app } = await openMapTab({ places: [TASCA, GARDEN, PORTO_TOWER] });
    await app.pressButton('Show all places');

    await app.pressButton('Group of 2 places');

    expect(await app.findByRole('button', { name: 'Pin: Garden' })).toBeOnTheScreen();
  });

  test('lists places that share one spot', async () => {
    const { app } = await openMapTab({ places: [TASCA, { ...TASCA, title: 'Rooftop bar' }] });

    await app.pressButton('Group of 2 places');

    expect(
      (await findPinCard(app)).getAllByRole('button', { name: /Tasca|Rooftop bar/ }),
    ).toHaveLength(2);
  });
});

describe('tiles', () => {
  function expectTileLayers(app, expectedIds) {
    return waitFor(() =>
      expect(app.getByLabelText('Map view').props.tileLayers.map(({ id }) => id)).toEqual(
        expectedIds,
      ),
    );
  }

  test('do not delay the pins while they are unpacked', async () => {
    const { app } = await openMapTab({
      places: [TASCA],
      preparePhone({ device }) {
        device.map.loadWorldTiles = () => new Promise(() => {});
      },
    });

    expect(await app.findByRole('button', { name: 'Pin: Tasca' })).toBeOnTheScreen();
  });

  test('that cannot be unpacked are reported', async () => {
    const { app } = await openMapTab({
      preparePhone({ device }) {
        device.map.loadWorldTiles = () => Promise.reject(new Error('ENOSPC'));
      },
    });

    expect(await app.findByText(/Couldn’t set up the world map/)).toBeOnTheScreen();
  });

  test('have no street layer by default', async () => {
    const { app } = await openMapTab();

    await expectTileLayers(app, ['sea', 'world']);
  });

  test('have a street layer when the operator runs a tile server', async () => {
    const { app } = await openMapTab({
      preparePhone({ runtime }) {
        runtime.config.streetTileUrlTemplate = 'https://tiles.example/{z}/{x}/{y}.png';
      },
    });

    await expectTileLayers(app, ['sea', 'world', 'street']);
  });
});
