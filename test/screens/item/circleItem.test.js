import { waitFor } from '@testing-library/react-native';

import { saveItems, updateItems } from '../../../src/store/items';
import { listLiveRows } from '../../../src/store/selectors';
import { createFollowingPhones } from '../../support/circle';
import { BOOK } from '../../support/library';
import { renderTab } from '../../support/renderApp';

/** Opens, from Ana's Circle, a book that Noor saved. */
async function openCircleItem() {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const [item] = await saveItems(noor.account, [BOOK]);
  const app = await renderTab(ana, 'Circle');
  await app.pressButton(BOOK.title);
  await app.findByRole('heading', { name: BOOK.title });
  return { app, ana, noor, item };
}

describe('Item detail of a followed person', () => {
  test('says who saved the item', async () => {
    const { app, noor } = await openCircleItem();

    expect(app.getByText(`Saved by @${noor.user.handle}`)).toBeOnTheScreen();
  });

  test('says who found the item first', async () => {
    const { app, noor } = await openCircleItem();

    expect(app.getByText(`First found by @${noor.user.handle}`)).toBeOnTheScreen();
  });

  test('offers Report in place of Edit and Delete', async () => {
    const { app } = await openCircleItem();

    await app.pressButton('More');

    expect(await app.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
  });

  test('saves the item to the library', async () => {
    const { app, ana, item } = await openCircleItem();

    await app.pressButton('Save to my library');

    await waitFor(() =>
      expect(listLiveRows(ana.getTables().items)).toMatchObject([{ originItemId: item.id }]),
    );
  });

  test('says that the item is gone once it is made private', async () => {
    const { app, noor, item } = await openCircleItem();

    await updateItems(noor.account, [item.id], { isPrivate: true });

    expect(await app.findByText('This save is gone.')).toBeOnTheScreen();
  });
});
