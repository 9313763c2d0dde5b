import isEqual from 'fast-deep-equal';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { throwBackendError } from './backendErrors';
import { convertToRow } from './documents';
import { isSharedRow } from '../../functions/shared/sharing';

function writeRow(transaction, snapshot, row) {
  const { id, serverCreatedAt, ...fields } = row;
  const timestampedFields = { ...fields, serverUpdatedAt: serverTimestamp() };
  if (snapshot.exists()) transaction.update(snapshot.ref, timestampedFields);
  else transaction.set(snapshot.ref, { ...timestampedFields, serverCreatedAt: serverTimestamp() });
}

function createIfMissing(transaction, snapshot, fields) {
  if (!snapshot.exists()) {
    transaction.set(snapshot.ref, { ...fields, serverCreatedAt: serverTimestamp() });
  }
}

/**
 * Every write is a transaction. Offline, Firestore would queue a plain write and replay it later
 * over newer data; a transaction fails instead.
 */
export function createRowWriter(firestore) {
  /** Reads the documents at `paths` in parallel, then lets `writeChanges` write. */
  function readThenWrite(paths, writeChanges) {
    return runTransaction(firestore, async (transaction) => {
      const snapshots = await Promise.all(
        paths.map((path) => transaction.get(doc(firestore, path))),
      );
      return writeChanges(transaction, snapshots);
    }).catch(throwBackendError);
  }

  return {
    /**
     * Replaces each document by `getNextRow(id, remoteRow)`, and returns the resulting rows.
     * A change that followers can see also advances the owner's change marker.
     */
    updateRows(collectionPath, ids, getNextRow) {
      const paths = ids.map((id) => `${collectionPath}/${id}`);
      return readThenWrite(paths, (transaction, snapshots) => {
        let changedSharedRow;
        const nextRows = snapshots.map((snapshot) => {
          const remoteRow = convertToRow(snapshot);
          const nextRow = getNextRow(snapshot.id, remoteRow);
          if (!isEqual(nextRow, remoteRow)) {
            writeRow(transaction, snapshot, nextRow);
            changedSharedRow ??= [remoteRow, nextRow].find(isSharedRow);
          }
          return nextRow;
        });
        if (changedSharedRow) {
          const markerReference = doc(firestore, 'changeMarkers', changedSharedRow.ownerId);
          transaction.set(markerReference, { serverUpdatedAt: serverTimestamp() });
        }
        return nextRows;
      });
    },

    /** Creates a follow or a block, or deletes it when `fields` is null. */
    writeRelation(collectionPath, id, fields) {
      return readThenWrite([`${collectionPath}/${id}`], (transaction, [snapshot]) => {
        if (fields) createIfMissing(transaction, snapshot, fields);
        else if (snapshot.exists()) transaction.delete(snapshot.ref);
      });
    },

    /** Creates a message, and its conversation if this is the first one. */
    createMessage({ conversation, message }) {
      const { noteId, noteAuthorId, replierId } = conversation;
      const { senderId, body, createdAt } = message;
      const conversationPath = `conversations/${conversation.id}`;
      const paths = [conversationPath, `${conversationPath}/messages/${message.id}`];

      return readThenWrite(paths, (transaction, [conversationSnapshot, messageSnapshot]) => {
        createIfMissing(transaction, conversationSnapshot, {
          noteId,
          noteAuthorId,
          replierId,
          memberIds: [noteAuthorId, replierId],
          lastMessage: null,
          createdAt,
          serverUpdatedAt: serverTimestamp(),
        });
        createIfMissing(transaction, messageSnapshot, { senderId, body, createdAt });
      });
    },

    /**
     * Gives the user `handle`, releasing their previous one or creating their profile.
     * Returns the profile, or null when someone else holds the handle.
     */
    claimHandle({ userId, handle, displayName }) {
      const paths = [`handles/${handle}`, `users/${userId}`];
      return readThenWrite(paths, (transaction, [handleSnapshot, userSnapshot]) => {
        const profile = convertToRow(userSnapshot);
        if (handleSnapshot.exists()) {
          return handleSnapshot.get('userId') === userId ? profile : null;
        }

        const now = Date.now();
        const nextProfile = profile
          ? { ...profile, handle }
          : {
              id: userId,
              handle,
              displayName,
              avatarUrl: null,
              createdAt: now,
              updatedAt: now,
              editedAt: {},
            };
        if (profile) transaction.delete(doc(firestore, 'handles', profile.handle));
        transaction.set(handleSnapshot.ref, { userId });
        writeRow(transaction, userSnapshot, nextProfile);
        return nextProfile;
      });
    },
  };
}
