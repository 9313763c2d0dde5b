import { act } from '@testing-library/react-native';

import { saveCollection } from '../../../src/store/collections';
import { saveItems, updateItems } from '../../../src/store/items';
import { unfollowPerson } from '../../../src/store/relations';
import { followAndSync } from '../../support/follows';
import {
  expectMapCenteredOn,
  expectNearbyList,
  GARDEN,
  openMapTab,
  PORTO_TOWER,
  TASCA,
} from '../../support/mapScreen';
import { createSignedInPhone, waitUntilPushed } from '../../support/phones';

describe('My circle', () => {
  /** The user saved GARDEN, and follows a person who saved TASCA. */
  async function openCircleMap({ isOffline = false } = {}) {
    const followee = await createSignedInPhone({ displayName: 'Noor' });
    const [followeeItem] = await saveItems(followee.account, [TASCA]);
    await waitUntilPushed(followee);

    const { app, phone } = await openMapTab({
      places: [GARDEN],
      async preparePhone(follower) {
        await followAndSync(follower, followee);
        follower.device.network.setConnected(!isOffline);
        await follower.killApp();
      },
    });
    await app.pressTab('My circle');
    await expectNearbyList(app, ['Tasca']);
    return { app, phone, followee, followeeItem };
  }

  test('says who found each place', async () => {
    const { app, followee } = await openCircleMap();

    expect(await app.findByText(`Restaurant · @${followee.user.handle}`)).toBeOnTheScreen();
  });

  test('shows its pins after a start in airplane mode', async () => {
    const { app } = await openCircleMap({ isOffline: true });

    expect(await app.findByRole('button', { name: 'Pin: Tasca' })).toBeOnTheScreen();
  });

  test('loses a place that was made private, at the next sync', async () => {
    const { app, phone, followee, followeeItem } = await openCircleMap();
    await updateItems(followee.account, [followeeItem.id], { isPrivate: true });
    await waitUntilPushed(followee);

    await phone.account.sync.syncNow();

    await expectNearbyList(app, ['Find people']);
  });

  test('loses the places of a person who was unfollowed offline', async () => {
    const { app, phone, followee } = await openCircleMap({ isOffline: true });

    await act(() => unfollowPerson(phone.account, followee.user.userId));

    await expectNearbyList(app, ['Find people']);
  });
});

describe('"Show on map" of a collection', () => {
  async function showCollectionOnMap() {
    const { app } = await openMapTab({
      places: [PORTO_TOWER, TASCA],
      preparePhone: (phone, [tower]) =>
        saveCollection(phone.account, { title: 'Up north', itemIds: [tower.id] }),
    });
    await app.pressTab('Library');
    await app.pressTab('Collections');
    await app.pressButton('Up north');
    await app.pressButton('Show on map');
    return app;
  }

  test('lists only its places', async () => {
    await expectNearbyList(await showCollectionOnMap(), ['Porto tower']);
  });

  test('moves the camera to its places', async () => {
    await expectMapCenteredOn(await showCollectionOnMap(), PORTO_TOWER);
  });

  test('can be left for all places', async () => {
    const app = await showCollectionOnMap();

    await app.pressButton('Leave this collection');

    await expectNearbyList(app, ['Tasca', 'Porto tower']);
  });
});
