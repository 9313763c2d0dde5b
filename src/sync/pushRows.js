// How the rows of each table are sent, and how the phone records that they arrived.
import { BackendError } from '../domain/errors';
import { mergeRows } from '../domain/mergeRows';
import { omitLocalFields } from '../domain/rows';
import { putPushedRows } from '../store/remoteRows';

async function pushEditableRows({ backend, connection, database }, tableName, rows) {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const collectionPath = tableName === 'profile' ? 'users' : tableName;

  const pushedRows = await connection.trackRequest(
    backend.updateRows(collectionPath, [...rowsById.keys()], (id, remoteRow) =>
      mergeRows({ tableName, localRow: rowsById.get(id), remoteRow }),
    ),
  );
  await database.write((batch) => putPushedRows(batch, tableName, pushedRows));
}

/** Marks a pushed row as synced, unless it changed while it was in flight. */
function acknowledgeRow(database, tableName, row) {
  return database.write((batch) => {
    if (batch.getRow(tableName, row.id) !== row) return;
    if (row.deletedAt) batch.deleteRow(tableName, row.id);
    else batch.putRow(tableName, { ...omitLocalFields(row), syncState: 'synced' });
  });
}

async function pushRelation({ backend, connection, database }, tableName, [row]) {
  const { followerId, followeeId, blockerId, blockedId, createdAt } = row;
  const userIds = tableName === 'follows' ? { followerId, followeeId } : { blockerId, blockedId };
  const fields = row.deletedAt ? null : { ...userIds, createdAt };

  await connection.trackRequest(backend.writeRelation(tableName, row.id, fields));
  await acknowledgeRow(database, tableName, row);
}

async function pushMessage({ backend, connection, database }, tableName, [message]) {
  const conversation = database.getTables().conversations.get(message.conversationId);
  // After a corrupt shard the row may be missing. A refusal holds back this message alone.
  if (!conversation) throw new BackendError('refused');

  await connection.trackRequest(backend.createMessage({ conversation, message }));
  await acknowledgeRow(database, tableName, message);
}

const PUSH_FUNCTIONS = {
  profile: pushEditableRows,
  items: pushEditableRows,
  collections: pushEditableRows,
  notes: pushEditableRows,
  follows: pushRelation,
  blocks: pushRelation,
  messages: pushMessage,
};

export function pushRows(context, tableName, rows) {
  return PUSH_FUNCTIONS[tableName](context, tableName, rows);
}
