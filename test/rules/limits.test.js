// firestore.rules cannot import limits.js, so each of its numbers is checked at the boundary.
import { randomUUID } from 'node:crypto';

import { collection, getDocsFromServer, limit, query } from 'firebase/firestore';

import * as limits from '../../functions/shared/limits';
import { getOutcome, setUpRulesProject } from '../support/rulesProject';
import {
  buildCollection,
  buildConversation,
  buildItem,
  buildMessage,
  buildNote,
  buildProfile,
} from '../support/serverDocuments';

const { getClient } = setUpRulesProject({
  'conversations/note_follower': buildConversation({
    noteId: 'note',
    noteAuthorId: 'owner',
    replierId: 'follower',
  }),
});

const DOCUMENT_BUILDERS = {
  items: buildItem,
  collections: buildCollection,
  notes: buildNote,
  'conversations/note_follower/messages': buildMessage,
};

function createDocument(collectionPath, fields) {
  if (collectionPath === 'users') return createProfile(fields);
  const document = DOCUMENT_BUILDERS[collectionPath]('owner', fields);
  return getOutcome(getClient('owner').setDocument(`${collectionPath}/new`, document));
}

function createProfile({ handle = 'ana_r', ...fields }) {
  const request = getClient('newcomer').setDocuments({
    'users/newcomer': buildProfile(handle, fields),
    [`handles/${handle}`]: { userId: 'newcomer' },
  });
  return getOutcome(request);
}

function buildText(length) {
  return 'a'.repeat(length);
}

function buildUrl(length) {
  return 'https://example.org/'.padEnd(length, 'a');
}

function buildIds(length) {
  return Array.from({ length }, () => randomUUID());
}

describe.each([
  ['HANDLE_MAX_LENGTH', 'users', 'handle', buildText],
  ['DISPLAY_NAME_MAX_LENGTH', 'users', 'displayName', buildText],
  ['URL_MAX_LENGTH', 'users', 'avatarUrl', buildUrl],
  ['TITLE_MAX_LENGTH', 'items', 'title', buildText],
  ['COMMENT_MAX_LENGTH', 'items', 'comment', buildText],
  ['ADDRESS_MAX_LENGTH', 'items', 'address', buildText],
  ['PLACE_PROVIDER_ID_MAX_LENGTH', 'items', 'placeProviderId', buildText],
  ['URL_MAX_LENGTH', 'items', 'url', buildUrl],
  ['URL_MAX_LENGTH', 'items', 'imageUrl', buildUrl],
  ['TITLE_MAX_LENGTH', 'collections', 'title', buildText],
  ['DESCRIPTION_MAX_LENGTH', 'collections', 'description', buildText],
  ['COLLECTION_MAX_ENTRIES', 'collections', 'itemIds', buildIds],
  ['NOTE_MAX_LENGTH', 'notes', 'body', buildText],
  ['MESSAGE_MAX_LENGTH', 'conversations/note_follower/messages', 'body', buildText],
])('%s on %s.%s', (limitName, collectionPath, field, buildValue) => {
  const maxLength = limits[limitName];

  test('allows the limit', async () => {
    expect(await createDocument(collectionPath, { [field]: buildValue(maxLength) })).toBe(
      'allowed',
    );
  });

  test('denies one more', async () => {
    expect(await createDocument(collectionPath, { [field]: buildValue(maxLength + 1) })).toBe(
      'denied',
    );
  });
});

test.each([
  [limits.HANDLE_MIN_LENGTH, 'allowed'],
  [limits.HANDLE_MIN_LENGTH - 1, 'denied'],
])('a handle of %d characters is %s', async (length, expected) => {
  expect(await createProfile({ handle: buildText(length) })).toBe(expected);
});

test.each([
  [limits.USER_QUERY_MAX_RESULTS, 'allowed'],
  [limits.USER_QUERY_MAX_RESULTS + 1, 'denied'],
])('a list of %d users is %s', async (maxCount, expected) => {
  const usersQuery = query(collection(getClient('owner').firestore, 'users'), limit(maxCount));

  expect(await getOutcome(getDocsFromServer(usersQuery))).toBe(expected);
});

test.each([
  ['two-byte letters', 'é'],
  ['three-byte letters', '寿'],
  ['surrogate pairs', '🍜'],
  ['combining accents', 'e\u0301'],
  ['line breaks', 'a\n'],
])('allows a comment of %s whose JavaScript length is the limit', async (description, text) => {
  const comment = text.repeat(limits.COMMENT_MAX_LENGTH / text.length);

  expect(await createDocument('items', { comment })).toBe('allowed');
});
