// Each table's shard capacity in rows. It keeps a shard of the largest possible rows under the 2 MB
// that Android's AsyncStorage can read back.

/** One set per account. */
export const ACCOUNT_TABLES = {
  // Rows that the user writes. `messages` also holds the other member's.
  profile: 1,
  items: 64,
  collections: 8,
  notes: 64,
  follows: 128,
  blocks: 128,
  messages: 64,

  // Copies of documents that other people or the server write.
  people: 128,
  followers: 128,
  feedRows: 128,
  circleItems: 64,
  circleCollections: 8,
  circleNotes: 64,
  conversations: 64,

  // State of this phone alone. Deleting a cursor makes its rows be pulled again.
  cursors: 64,
  imports: 64,
  importChanges: 8,
  values: 1,
};

/** One set per phone, available before sign-in. */
export const DEVICE_TABLES = {
  drafts: 1,
  values: 1,
};
