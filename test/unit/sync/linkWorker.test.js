import { BackendError } from '../../../src/domain/errors';
import { updateItems } from '../../../src/store/items';
import {
  advanceUntilSettled,
  createMemoryPhone,
  interceptMethod,
  saveSyncedItem,
} from '../../support/memoryPhones';

const LINK = { kind: 'link', title: 'example.org', url: 'https://example.org/1' };
const METADATA = { kind: 'film', title: 'Heat', imageUrl: 'https://example.org/poster.jpg' };

jest.useFakeTimers();

async function saveLinkOffline(fields, metadata = METADATA) {
  const phone = await createMemoryPhone();
  phone.linkMetadataByUrl.set(LINK.url, metadata);
  phone.device.network.setConnected(false);
  return { phone, item: await saveSyncedItem(phone, { ...LINK, ...fields }) };
}

async function reconnectAndGetItem(phone) {
  phone.device.network.setConnected(true);
  await advanceUntilSettled();
  return phone.server.listRows('items')[0];
}

describe('link inspection', () => {
  test('completes a link saved offline, also after a restart', async () => {
    const { phone } = await saveLinkOffline();

    await phone.restartApp();

    expect(await reconnectAndGetItem(phone)).toMatchObject(METADATA);
  });

  test.each([{ title: 'My title' }, { kind: 'book' }])(
    'keeps the user’s edit %j',
    async (changes) => {
      const { phone, item } = await saveLinkOffline();

      await updateItems(phone.account, [item.id], changes);

      expect(await reconnectAndGetItem(phone)).toMatchObject({ ...METADATA, ...changes });
    },
  );

  test('keeps a title that the user edited earlier on another phone', async () => {
    const { phone, item } = await saveLinkOffline({ isImported: true });
    await reconnectAndGetItem(phone);
    const otherPhone = await createMemoryPhone(phone.server);
    otherPhone.device.network.setConnected(false);
    await updateItems(otherPhone.account, [item.id], { title: 'My title' });
    await advanceUntilSettled();

    phone.account.sync.workers.links.requestInspection(item);
    await advanceUntilSettled();

    expect(await reconnectAndGetItem(otherPhone)).toMatchObject({ ...METADATA, title: 'My title' });
  });

  test('keeps the shared title and kind when the page gives nothing', async () => {
    const { phone } = await saveLinkOffline({ kind: 'book' }, { kind: null, title: null });

    expect(await reconnectAndGetItem(phone)).toMatchObject({
      kind: 'book',
      title: LINK.title,
      isInspected: true,
    });
  });

  test('reuses the result of the link’s preview', async () => {
    const phone = await createMemoryPhone();
    phone.linkMetadataByUrl.set(LINK.url, METADATA);
    await phone.account.sync.workers.links.previewLink(LINK.url);
    phone.linkMetadataByUrl.clear();

    await saveSyncedItem(phone, LINK);

    expect(phone.server.listRows('items')).toMatchObject([METADATA]);
  });

  test('inspects a link again after its preview failed', async () => {
    const { phone } = await saveLinkOffline();

    await expect(phone.account.sync.workers.links.previewLink(LINK.url)).rejects.toThrow();

    expect(await reconnectAndGetItem(phone)).toMatchObject(METADATA);
  });

  test('does not turn a restaurant into a place', async () => {
    const { phone } = await saveLinkOffline({ kind: 'restaurant' }, { kind: 'place' });

    expect(await reconnectAndGetItem(phone)).toMatchObject({
      kind: 'restaurant',
      isInspected: true,
    });
  });

  test('does not delay the push when it fails', async () => {
    const { phone } = await saveLinkOffline();

    interceptMethod(phone, 'inspectLink', () => Promise.reject(new BackendError('unreachable')));

    expect(await reconnectAndGetItem(phone)).toMatchObject(LINK);
  });
});
