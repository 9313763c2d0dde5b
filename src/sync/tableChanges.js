/** Calls `listener` with the changes of each write that touches one of `tableNames`. */
export function subscribeToTables(database, tableNames, listener) {
  database.subscribeToChanges((changes) => {
    const tableChanges = changes.filter(({ tableName }) => tableNames.includes(tableName));
    if (tableChanges.length > 0) listener(tableChanges);
  });
}

/** Calls `listener` with the ids of people whose follow the server has just confirmed. */
export function subscribeToNewFollows(database, listener) {
  subscribeToTables(database, ['follows'], (changes) => {
    const followeeIds = changes
      .filter(({ nextRow }) => nextRow?.syncState === 'synced')
      .map(({ nextRow }) => nextRow.followeeId);
    if (followeeIds.length > 0) listener(followeeIds);
  });
}
