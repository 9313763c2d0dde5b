import { findLiveRow, selectItem } from './selectors';
import { deleteSingleRow } from './undo';
import { putValue } from './values';
import { noteBodySchema } from '../../functions/shared/schemas';
import { editItem } from '../domain/items';
import { createRow, isLiveRow } from '../domain/rows';
import { parseInput } from '../domain/validation';

/** Holds the `{ body, itemId }` of the note that is being written. */
export const NOTE_DRAFT_KEY = 'noteDraft';

/** Returns the user's or another person's note, or undefined once it is deleted or hidden. */
export function selectNote(tables, noteId) {
  return findLiveRow(noteId, tables.notes, tables.circleNotes);
}

export function selectLinkedItem(tables, noteId) {
  return selectItem(tables, selectNote(tables, noteId)?.itemId);
}

/**
 * Queues a note, deletes the draft, and returns the note. A private item is linked only with
 * `shouldShareItem`, which makes it visible to followers.
 */
export function publishNote({ database, device, userId }, { body, itemId, shouldShareItem }) {
  return database.write((batch) => {
    if (shouldShareItem) {
      batch.updateRow('items', itemId, (item) => editItem(item, { isPrivate: false }));
    }
    const linkedItem = batch.getRow('items', itemId);
    const note = createRow({
      id: device.createId(),
      authorId: userId,
      body: parseInput(noteBodySchema, body),
      itemId: isLiveRow(linkedItem) && !linkedItem.isPrivate ? itemId : null,
    });
    batch.putRow('notes', note);
    putValue(batch, NOTE_DRAFT_KEY, null);
    return note;
  });
}

/** Deletes the note and keeps its conversations. Resolves with a function that undoes it. */
export function deleteNote(account, noteId) {
  return deleteSingleRow(account, 'notes', noteId);
}
