import { getOutcome, listOutcomes, ROLES, setUpRulesProject } from '../support/rulesProject';
import { buildBlock, buildFollow, buildUserDocuments } from '../support/serverDocuments';

const { admin, getClient } = setUpRulesProject(buildUserDocuments(['other']));

describe('follows', () => {
  function createFollow(followerId, followeeId, fields) {
    const follow = buildFollow(followerId, followeeId, fields);
    return getOutcome(
      getClient(followerId).writeRelation('follows', `${followerId}_${followeeId}`, follow),
    );
  }

  describe.each([
    ['an existing', 'follower_owner', ['owner', 'follower']],
    ['a missing', 'stranger_owner', ['owner', 'stranger']],
  ])('get of %s follow', (description, followId, allowedRoles) => {
    test.each(listOutcomes(allowedRoles))('by %s is %s', async (role, expected) => {
      expect(await getOutcome(getClient(role).fetchRow('follows', followId))).toBe(expected);
    });
  });

  describe.each(['follows', 'followers', 'latestFollower'])('the %s query', (queryName) => {
    test.each(listOutcomes(['owner']))('by %s is %s', async (role, expected) => {
      const request = getClient(role).fetchRows(queryName, { userId: 'owner' });

      expect(await getOutcome(request)).toBe(expected);
    });
  });

  test.each(listOutcomes(['follower', 'stranger']))(
    'following the owner by %s is %s',
    async (role, expected) => {
      await admin.deleteDocument(`follows/${role}_owner`);

      const request = getClient(role).setDocument(
        `follows/${role}_owner`,
        buildFollow(role, 'owner'),
      );

      expect(await getOutcome(request)).toBe(expected);
    },
  );

  test('allows the app’s transaction', async () => {
    expect(await createFollow('stranger', 'owner')).toBe('allowed');
  });

  test.each([
    ['someone the follower has blocked', 'owner', 'blocked'],
    ['a deleted account', 'owner', 'deleted'],
    ['a uid without a profile', 'owner', 'newcomer'],
    ['without a profile of one’s own', 'newcomer', 'owner'],
  ])('denies following %s', async (description, followerId, followeeId) => {
    expect(await createFollow(followerId, followeeId)).toBe('denied');
  });

  test.each([{ role: 'admin' }, { followeeId: 'other' }, { serverCreatedAt: new Date(0) }])(
    'denies a follow with %j',
    async (fields) => {
      const follow = buildFollow('stranger', 'owner', fields);

      const request = getClient('stranger').setDocument('follows/stranger_owner', follow);

      expect(await getOutcome(request)).toBe('denied');
    },
  );

  test.each(ROLES)('denies %s a follow in another user’s name', async (role) => {
    const request = getClient(role).setDocument(
      'follows/other_stranger',
      buildFollow('other', 'stranger'),
    );

    expect(await getOutcome(request)).toBe('denied');
  });

  test.each(ROLES)('denies update by %s', async (role) => {
    const request = getClient(role).setDocument(
      'follows/follower_owner',
      buildFollow('follower', 'owner'),
    );

    expect(await getOutcome(request)).toBe('denied');
  });

  test.each(listOutcomes(['follower']))('delete by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).deleteDocument('follows/follower_owner'))).toBe(
      expected,
    );
  });
});

describe('blocks', () => {
  function createBlock(role, blockedId, fields) {
    const block = buildBlock('owner', blockedId, fields);
    return getOutcome(getClient(role).setDocument(`blocks/owner_${blockedId}`, block));
  }

  describe.each([
    ['an existing', 'owner_blocked'],
    ['a missing', 'owner_stranger'],
  ])('get of %s block', (description, blockId) => {
    test.each(listOutcomes(['owner']))('by %s is %s', async (role, expected) => {
      expect(await getOutcome(getClient(role).fetchRow('blocks', blockId))).toBe(expected);
    });
  });

  test.each(listOutcomes(['owner']))('the blocks query by %s is %s', async (role, expected) => {
    const request = getClient(role).fetchRows('blocks', { userId: 'owner' });

    expect(await getOutcome(request)).toBe(expected);
  });

  test.each(listOutcomes(['owner']))('create by %s is %s', async (role, expected) => {
    expect(await createBlock(role, 'other')).toBe(expected);
  });

  test('allows a blocked user to block in return', async () => {
    const request = getClient('blocked').writeRelation(
      'blocks',
      'blocked_owner',
      buildBlock('blocked', 'owner'),
    );

    expect(await getOutcome(request)).toBe('allowed');
  });

  test.each([
    ['oneself', 'owner'],
    ['a deleted account', 'deleted'],
  ])('denies blocking %s', async (description, blockedId) => {
    expect(await createBlock('owner', blockedId)).toBe('denied');
  });

  test.each([{ role: 'admin' }, { blockedId: 'stranger' }])(
    'denies a block with %j',
    async (fields) => {
      expect(await createBlock('owner', 'other', fields)).toBe('denied');
    },
  );

  test.each(ROLES)('denies update by %s', async (role) => {
    expect(await createBlock(role, 'blocked')).toBe('denied');
  });

  test.each(listOutcomes(['owner']))('delete by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).deleteDocument('blocks/owner_blocked'))).toBe(expected);
  });
});
