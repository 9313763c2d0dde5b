import { MediaRow } from '../../../src/components/lists/MediaRow';
import { saveItems } from '../../../src/store/items';
import { BOOK, openLibrary, SONG } from '../../support/library';

// The real component, with its renders recorded.
jest.mock('../../../src/components/lists/MediaRow', () => ({
  MediaRow: jest.fn(jest.requireActual('../../../src/components/lists/MediaRow').MediaRow),
}));

const NEW_ITEM = { kind: 'film', title: 'Heat' };

function listRenderedTitles() {
  return [...new Set(MediaRow.mock.calls.map(([props]) => props.title))];
}

/** Opens a library of two synced items, in airplane mode. */
async function openSyncedLibrary() {
  const { app, phone } = await openLibrary([BOOK, SONG]);
  phone.device.network.setConnected(true);
  await app.findByText('Synced');
  await phone.account.sync.syncNow();
  phone.device.network.setConnected(false);
  await app.findByText('Offline');
  return { app, phone };
}

describe('Library rendering', () => {
  test('one save renders only its own row', async () => {
    const { app, phone } = await openSyncedLibrary();
    MediaRow.mockClear();

    await saveItems(phone.account, [NEW_ITEM]);
    await app.findByText('Heat');

    expect(listRenderedTitles()).toEqual(['Heat']);
  });

  test('one sync acknowledgement re-renders only its own row', async () => {
    const { app, phone } = await openSyncedLibrary();
    await saveItems(phone.account, [NEW_ITEM]);
    await app.findByLabelText('Waiting to sync');
    MediaRow.mockClear();

    phone.device.network.setConnected(true);
    await app.findByText('Synced');

    expect(listRenderedTitles()).toEqual(['Heat']);
  });
});
