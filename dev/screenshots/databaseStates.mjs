// States of the local database that no tap can reach.

/** Overwrites `fields` of the row whose title is `title`. */
export function overwriteRow(page, { tableName, title, fields }) {
  return page.evaluate(
    (change) =>
      window.runtime.session.store.getState().account.database.write((batch) => {
        const rows = [...batch.tables[change.tableName].values()];
        const row = rows.find((candidate) => candidate.title === change.title);
        batch.putRow(change.tableName, { ...row, ...change.fields });
      }),
    { tableName, title, fields },
  );
}

export function setItemSyncState(page, title, syncState) {
  return overwriteRow(page, { tableName: 'items', title, fields: { syncState } });
}

/** Removes the items of every kind except `keptKinds` from the phone. */
export function removeLocalItems(page, keptKinds = []) {
  return page.evaluate(
    (kinds) =>
      window.runtime.session.store.getState().account.database.write((batch) => {
        for (const { id, kind } of batch.tables.items.values()) {
          if (!kinds.includes(kind)) batch.deleteRow('items', id);
        }
      }),
    keptKinds,
  );
}

/** Stops sync partway through the first pull. */
export function suspendRestore(page) {
  return page.evaluate(async () => {
    const { database, sync } = window.runtime.session.store.getState().account;
    sync.stop();
    await database.write((batch) => batch.deleteRow('cursors', 'items'));
    sync.store.setState({ restoreProgress: { restoredCount: 500, totalCount: 1200 } });
  });
}

export function showCorruptionNotice(page) {
  return page.evaluate(() =>
    window.runtime.session.store
      .getState()
      .account.database.write((batch) =>
        batch.putRow('values', { id: 'hasCorruptionNotice', value: true }),
      ),
  );
}
