import { NOTE_MAX_LENGTH } from '../../../functions/shared/limits';
import { deleteItems, saveItems } from '../../../src/store/items';
import { publishNote } from '../../../src/store/notes';
import { openOfflineAccount } from '../../support/offlineAccount';

const FILM_FIELDS = { kind: 'film', title: 'La Chimera' };

describe('publishNote', () => {
  test.each([
    ['a blank note', ' \n', 'Write something first.'],
    ['a note over the limit', 'a'.repeat(NOTE_MAX_LENGTH + 1), 'That’s 1 over.'],
  ])('refuses %s', async (description, body, expectedMessage) => {
    const account = await openOfflineAccount();

    await expect(publishNote(account, { body })).rejects.toThrow(expectedMessage);
  });

  test('does not link a private item without shouldShareItem', async () => {
    const account = await openOfflineAccount();
    const [item] = await saveItems(account, [{ ...FILM_FIELDS, isPrivate: true }]);

    const note = await publishNote(account, { body: 'Go early.', itemId: item.id });

    expect(note.itemId).toBeNull();
  });

  test('does not link an item that was deleted after the draft was written', async () => {
    const account = await openOfflineAccount();
    const [item] = await saveItems(account, [FILM_FIELDS]);
    await deleteItems(account, [item.id]);

    const note = await publishNote(account, { body: 'Go early.', itemId: item.id });

    expect(note.itemId).toBeNull();
  });
});
