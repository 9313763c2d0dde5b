import { PORTO } from '../../support/mapData';
import {
  expectNearbyList,
  GARDEN,
  openMapTab,
  panMapTo,
  PORTO_TOWER,
  TASCA,
  UNPINNED_SHOP,
} from '../../support/mapScreen';

test('lists places by distance, and nothing else from the library', async () => {
  const { app } = await openMapTab({
    places: [GARDEN, TASCA, PORTO_TOWER, { kind: 'film', title: 'Heat' }],
  });

  await expectNearbyList(app, ['Tasca', 'Garden', 'Porto tower']);
});

test('gives the distance and bearing of a place', async () => {
  const { app } = await openMapTab({ places: [TASCA] });

  expect(await app.findByLabelText('170 m north-east')).toBeOnTheScreen();
});

test('uses feet on a phone that is not metric', async () => {
  const { app } = await openMapTab({
    places: [TASCA],
    preparePhone({ device }) {
      device.system.usesMetricUnits = () => false;
    },
  });

  expect(await app.findByText('570 ft')).toBeOnTheScreen();
});

test('follows the map to another city', async () => {
  const { app } = await openMapTab({ places: [TASCA, PORTO_TOWER] });

  await panMapTo(app, PORTO);

  await expectNearbyList(app, ['Porto tower', 'Tasca']);
});

test('filters by kind', async () => {
  const { app } = await openMapTab({ places: [TASCA, GARDEN] });

  await app.pressControl('radio', 'Restaurants');

  await expectNearbyList(app, ['Tasca']);
});

test('offers to clear a filter that matches nothing', async () => {
  const { app } = await openMapTab({ places: [GARDEN] });
  await app.pressControl('radio', 'Restaurants');

  await app.pressButton('Clear filter');

  await expectNearbyList(app, ['Garden']);
});

test('lists a place without a pin last, with a way to add one', async () => {
  const { app } = await openMapTab({ places: [PORTO_TOWER, UNPINNED_SHOP] });

  await expectNearbyList(app, ['Porto tower', 'Bookshop', 'Add pin for Bookshop']);
});

test('invites a user without places to save one', async () => {
  const { app } = await openMapTab();

  expect(await app.findByText('Your map starts here.')).toBeOnTheScreen();
});
