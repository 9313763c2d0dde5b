import { Timestamp } from 'firebase/firestore';

function convertTimestamps(fields) {
  const convertedFields = { ...fields };
  for (const [field, value] of Object.entries(fields)) {
    if (value instanceof Timestamp) convertedFields[field] = value.toMillis();
  }
  return convertedFields;
}

/** Returns a document as a row, with its id and with timestamps in ms, or null if it is missing. */
export function convertToRow(snapshot) {
  if (!snapshot.exists()) return null;
  const row = { id: snapshot.id, ...convertTimestamps(snapshot.data()) };
  if (row.lastMessage) row.lastMessage = convertTimestamps(row.lastMessage);
  return row;
}

/** Inverts `Timestamp.toMillis` exactly. `Timestamp.fromMillis` can be a microsecond early. */
export function convertToTimestamp(timeMs) {
  const microseconds = Math.round(timeMs * 1000);
  return new Timestamp(Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1000);
}
