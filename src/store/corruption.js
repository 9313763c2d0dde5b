import { writeValue } from './values';

/** Set while the user has not yet dismissed the notice that stored data was corrupt. */
export const CORRUPTION_NOTICE_KEY = 'hasCorruptionNotice';

/** Deletes the pull cursors, so that the next sync restores the lost rows from the server. */
export async function recoverCorruptShards(database, corruptShards) {
  if (corruptShards.length === 0) return;

  // The cursors go first: after a crash in between, the next start still finds the corrupt shards.
  await database.write((batch) => {
    for (const cursorId of batch.tables.cursors.keys()) batch.deleteRow('cursors', cursorId);
  });
  for (const shard of corruptShards) await database.quarantineShard(shard);
  await writeValue(database, CORRUPTION_NOTICE_KEY, true);
}
