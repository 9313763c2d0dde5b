/** Whether `row` is an item or a collection that its owner's followers can read. */
export function isSharedRow(row) {
  return row?.deletedAt === null && (row.isPrivate === false || row.visibility === 'followers');
}
