// Small named values, such as preferences and drafts, in the `values` table of either database.

export function selectValue(tables, key) {
  return tables.values.get(key)?.value ?? null;
}

/** Adds the value to a batch. Null deletes it. */
export function putValue(batch, key, value) {
  if (value === null) batch.deleteRow('values', key);
  else batch.putRow('values', { id: key, value });
}

export function writeValue(database, key, value) {
  return database.write((batch) => putValue(batch, key, value));
}
