import { collection, doc, getDocs, serverTimestamp, writeBatch } from 'firebase/firestore';

import {
  ACTIVE_ROLES,
  getOutcome,
  listOutcomes,
  ROLES,
  setUpRulesProject,
} from '../support/rulesProject';
import { buildProfile } from '../support/serverDocuments';

const { admin, getClient } = setUpRulesProject();

function claimHandle(userId, handle) {
  return getClient(userId).claimHandle({ userId, handle, displayName: 'Ana' });
}

function createProfile(role, { handle = 'ana_r', ...fields } = {}) {
  return getClient(role).setDocuments({
    'users/newcomer': buildProfile(handle, fields),
    [`handles/${handle}`]: { userId: 'newcomer' },
  });
}

describe('users', () => {
  test.each(listOutcomes(ACTIVE_ROLES))('get by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).fetchRow('users', 'owner'))).toBe(expected);
  });

  test.each(listOutcomes(ACTIVE_ROLES))('handle search by %s is %s', async (role, expected) => {
    const request = getClient(role).fetchRows('usersByHandlePrefix', { prefix: 'ow' });

    expect(await getOutcome(request)).toBe(expected);
  });

  test('denies a list without a limit', async () => {
    const request = getDocs(collection(getClient('stranger').firestore, 'users'));

    expect(await getOutcome(request)).toBe('denied');
  });

  test('allows a newcomer to create a profile with a free handle', async () => {
    expect(await getOutcome(claimHandle('newcomer', 'ana_r'))).toBe('allowed');
  });

  test.each(ROLES)('denies %s the creation of another user’s profile', async (role) => {
    expect(await getOutcome(createProfile(role))).toBe('denied');
  });

  test('denies a deleted account a new profile', async () => {
    await admin.seedDocuments({ 'deletionMarkers/newcomer': { expiresAt: null } });

    expect(await getOutcome(createProfile('newcomer'))).toBe('denied');
  });

  test.each([
    { role: 'admin' },
    { plan: 'pro' },
    { email: 'ana@example.com' },
    { handle: 'Ana_R' },
    { handle: 'ana r' },
    { displayName: '' },
    { avatarUrl: 'javascript:alert(1)' },
    { editedAt: { role: 1 } },
    { serverCreatedAt: new Date(0) },
  ])('denies a new profile with %j', async (fields) => {
    expect(await getOutcome(createProfile('newcomer', fields))).toBe('denied');
  });

  test('denies a profile without its handle document', async () => {
    const request = getClient('newcomer').setDocument('users/newcomer', buildProfile('ana_r'));

    expect(await getOutcome(request)).toBe('denied');
  });

  test.each(listOutcomes(['owner']))('update by %s is %s', async (role, expected) => {
    const request = getClient(role).updateDocument('users/owner', { displayName: 'Ana R.' });

    expect(await getOutcome(request)).toBe(expected);
  });

  test.each([{ role: 'admin' }, { plan: 'pro' }, { handle: 'follower' }])(
    'denies an update with %j',
    async (fields) => {
      const request = getClient('owner').updateDocument('users/owner', fields);

      expect(await getOutcome(request)).toBe('denied');
    },
  );

  test.each(ROLES)('denies delete by %s', async (role) => {
    expect(await getOutcome(getClient(role).deleteDocument('users/owner'))).toBe('denied');
  });
});

describe('handles', () => {
  function startHandleChange(handle) {
    const { firestore } = getClient('owner');
    return writeBatch(firestore)
      .set(doc(firestore, 'handles', handle), { userId: 'owner' })
      .update(doc(firestore, 'users/owner'), { handle, serverUpdatedAt: serverTimestamp() });
  }

  test.each(listOutcomes(ACTIVE_ROLES))('get by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).fetchRow('handles', 'owner'))).toBe(expected);
  });

  test.each(ROLES)('denies list by %s', async (role) => {
    const request = getDocs(collection(getClient(role).firestore, 'handles'));

    expect(await getOutcome(request)).toBe('denied');
  });

  test.each(listOutcomes(ACTIVE_ROLES))('a handle change by %s is %s', async (role, expected) => {
    expect(await getOutcome(claimHandle(role, 'ana_r'))).toBe(expected);
  });

  test('denies a handle change that keeps the previous handle', async () => {
    expect(await getOutcome(startHandleChange('ana_r').commit())).toBe('denied');
  });

  test('denies a change to a handle that another user holds', async () => {
    const previousHandle = doc(getClient('owner').firestore, 'handles/owner');

    const request = startHandleChange('follower').delete(previousHandle).commit();

    expect(await getOutcome(request)).toBe('denied');
  });

  test.each(ROLES)('denies %s a second handle', async (role) => {
    const request = getClient(role).setDocument('handles/ana_r', { userId: role });

    expect(await getOutcome(request)).toBe('denied');
  });

  test.each(ROLES)('denies %s the release of a handle that is in use', async (role) => {
    expect(await getOutcome(getClient(role).deleteDocument('handles/owner'))).toBe('denied');
  });
});
