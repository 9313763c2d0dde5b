import { fireEvent } from '@testing-library/react-native';

import { saveCollection } from '../../../src/store/collections';
import { saveItems } from '../../../src/store/items';
import { DEFAULT_POSITION } from '../../fakes/fakeLocation';
import { openQuickSave, submitQuickSave } from '../../support/quickSave';

const FILM_URL = 'https://letterboxd.com/film/heat';

describe('text and links', () => {
  test('saves the kind that the user chose over the detected one', async () => {
    const { phone, app } = await openQuickSave();
    await app.enterText('Link or text', FILM_URL);

    await app.pressControl('radio', 'Book');

    expect(await submitQuickSave({ phone, app })).toMatchObject([
      { kind: 'book', isKindCustom: true },
    ]);
  });

  test('shows the link of a pasted message without its scheme', async () => {
    const { app } = await openQuickSave();

    await app.enterText('Link or text', `Watch this ${FILM_URL}`);

    const link = await app.findByText('letterboxd.com/film/heat', { includeHiddenElements: true });
    expect(link).toBeOnTheScreen();
  });

  test('hides the toast of the previous save when it opens again', async () => {
    const { app } = await openQuickSave();
    await app.enterText('Link or text', FILM_URL);
    await app.pressButton('Save');
    await app.findByText('Saved to your library');

    await app.pressButton('Quick save');

    await app.findByLabelText('Link or text');
    expect(app.queryByText('Saved to your library')).toBeNull();
  });

  test('asks for a title when the form is empty', async () => {
    const { app } = await openQuickSave();

    await app.pressButton('Save');

    expect(await app.findByText('Give it a title.')).toBeOnTheScreen();
  });

  test.each([
    ['Title', 200],
    ['Comment', 500],
  ])('keeps a %s past its limit of %i and says so', async (label, maxLength) => {
    const { app } = await openQuickSave();
    const text = 'a'.repeat(maxLength + 1);

    await app.enterText(label, text);
    await app.pressButton('Save');

    expect(
      await app.findByText(`Keep it to ${maxLength} characters. That’s 1 over.`),
    ).toBeOnTheScreen();
    expect(app.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('saves once on a double tap', async () => {
    const { phone, app } = await openQuickSave();
    await app.enterText('Link or text', FILM_URL);
    const saveButton = app.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await app.findByText('Saved to your library');

    expect(phone.getTables().items.size).toBe(1);
  });

  test('keeps the form and reports a full disk', async () => {
    const { phone, app } = await openQuickSave();
    await app.enterText('Link or text', FILM_URL);
    phone.device.storage.setDiskFull(true);

    await app.pressButton('Save');

    expect(await app.findByText(/Free some space/)).toBeOnTheScreen();
    expect(app.getByLabelText('Link or text')).toHaveDisplayValue(FILM_URL);
  });

  test('asks before it drops a typed comment to open an earlier save', async () => {
    const { phone, app } = await openQuickSave();
    await saveItems(phone.account, [{ kind: 'film', title: 'Heat', url: FILM_URL }]);
    await app.enterText('Link or text', FILM_URL);
    await app.enterText('Comment', 'For Friday');

    await app.pressButton('Open it');

    expect(await app.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('offers to open a link that is already saved', async () => {
    const { phone, app } = await openQuickSave();
    await saveItems(phone.account, [{ kind: 'film', title: 'Heat', url: FILM_URL }]);

    await app.enterText('Link or text', `${FILM_URL}/?utm_source=x`);
    await app.findByText('Already saved');
    await app.pressButton('Open it');

    expect(await app.findByRole('heading', { name: 'Heat' })).toBeOnTheScreen();
  });
});

describe('collections', () => {
  async function fileInCollection(visibility) {
    const { phone, app } = await openQuickSave();
    const collection = await saveCollection(phone.account, { title: 'Sundays', visibility });
    await app.enterText('Link or text', FILM_URL);
    await app.pressButton('Add to collection');
    await app.pressControl('checkbox', 'Sundays');
    await app.pressButton('Done');
    return { phone, app, collection };
  }

  test('adds the save to the chosen collection', async () => {
    const { phone, app, collection } = await fileInCollection('followers');

    const [item] = await submitQuickSave({ phone, app });

    expect(phone.getTables().collections.get(collection.id).itemIds).toEqual([item.id]);
  });

  test('asks before a private save enters a collection that followers see', async () => {
    const { phone, app } = await fileInCollection('followers');
    await app.pressControl('switch', 'Keep private');

    await app.pressButton('Save');

    expect(await submitQuickSave({ phone, app }, 'Keep private')).toMatchObject([
      { isPrivate: true },
    ]);
  });
});

describe('photos', () => {
  test.each(['Choose photos', 'Take a photo'])('saves a photo from "%s"', async (actionName) => {
    const { phone, app } = await openQuickSave();

    await app.pressButton('Add photos');
    await app.pressButton(actionName);
    await app.findByText('Looks like a photo');

    const [item] = await submitQuickSave({ phone, app });
    expect([...phone.device.photos.bytesByPath.keys()]).toEqual([item.localImagePath]);
  });
});

describe('current location', () => {
  test('saves a private place at the phone’s position', async () => {
    const { phone, app } = await openQuickSave();

    await app.pressButton('Use current location');
    await app.findByText('Pinned where you are');

    const { lat, lng } = DEFAULT_POSITION;
    expect(await submitQuickSave({ phone, app })).toMatchObject([
      { kind: 'place', lat, lng, isPrivate: true },
    ]);
  });

  test('leads to Settings when permission is refused for good', async () => {
    const { phone, app } = await openQuickSave();
    phone.device.location.permissionState.promptResult = 'blocked';

    await app.pressButton('Use current location');
    await app.pressButton('Open Settings');

    expect(phone.device.system.settingsOpenCount).toBe(1);
  });

  test('says when location services are off', async () => {
    const { phone, app } = await openQuickSave();
    phone.device.location.hasServicesEnabled = async () => false;

    await app.pressButton('Use current location');

    expect(await app.findByText(/Location services are off/)).toBeOnTheScreen();
  });

  test('saves without a position once a slow fix is dismissed', async () => {
    const { phone, app } = await openQuickSave();
    let deliverPosition;
    phone.device.location.getCurrentPosition = () =>
      new Promise((resolve) => {
        deliverPosition = resolve;
      });
    await app.enterText('Title', 'The bookshop');
    await app.pressButton('Use current location');

    await app.pressButton('Dismiss');
    deliverPosition(DEFAULT_POSITION);

    expect(await submitQuickSave({ phone, app })).toMatchObject([{ lat: null }]);
  });
});
