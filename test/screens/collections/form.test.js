import { fireEvent } from '@testing-library/react-native';

import { updateCollection } from '../../../src/store/collections';
import { getCollection } from '../../support/collectionData';
import { openCollectionDetail } from '../../support/collectionScreens';
import { openLibrary } from '../../support/library';

async function openNewCollectionForm() {
  const context = await openLibrary([]);
  await context.app.pressTab('Collections');
  await context.app.pressButton('Create a collection');
  return context;
}

async function openEditForm() {
  const context = await openCollectionDetail();
  await context.app.pressButton('More');
  await context.app.pressButton('Edit collection');
  return context;
}

describe('a new collection', () => {
  test('opens as a private collection', async () => {
    const { app } = await openNewCollectionForm();

    await app.enterText('Collection title', 'Heists');
    await app.pressButton('Create collection');

    expect(await app.findByRole('heading', { name: 'Heists' })).toBeOnTheScreen();
    expect(app.getByText(/^Private collection/)).toBeOnTheScreen();
  });

  test('needs a title', async () => {
    const { app } = await openNewCollectionForm();

    await app.pressButton('Create collection');

    expect(await app.findByText('Give it a title.')).toBeOnTheScreen();
  });

  test('is created once on a double tap', async () => {
    const { app, phone } = await openNewCollectionForm();
    await app.enterText('Collection title', 'Heists');
    const button = app.getByRole('button', { name: 'Create collection' });

    fireEvent.press(button);
    fireEvent.press(button);

    await app.findByText('Nothing in here yet.');
    expect(phone.getTables().collections.size).toBe(1);
  });

  test('keeps the typed title when the write fails', async () => {
    const { app, phone } = await openNewCollectionForm();
    await app.enterText('Collection title', 'Heists');
    phone.device.storage.setDiskFull(true);

    await app.pressButton('Create collection');

    await app.findByText(/Free some space/);
    expect(app.getByLabelText('Collection title')).toHaveDisplayValue('Heists');
  });

  test('asks before the typed title is discarded', async () => {
    const { app } = await openNewCollectionForm();
    await app.enterText('Collection title', 'Heists');

    await app.pressButton('Close');

    expect(await app.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('editing a collection', () => {
  test('updates its card in the list', async () => {
    const { app } = await openEditForm();

    await app.enterText('Collection title', 'Capers');
    await app.pressControl('radio', 'Followers');
    await app.pressButton('Save changes');
    await app.pressButton('Back');

    expect(await app.findByRole('button', { name: 'Capers' })).toHaveTextContent(
      /0 saves · Followers/,
    );
  });

  test('keeps a change to another field that arrived meanwhile', async () => {
    const { app, account, collection } = await openEditForm();
    await app.enterText('Description', 'One last job');
    await updateCollection(account, collection.id, { title: 'Capers' });

    await app.pressButton('Save changes');

    await app.findByText('One last job');
    expect(getCollection(account, collection.id).title).toBe('Capers');
  });
});
