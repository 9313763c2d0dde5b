import { getOutcome, listOutcomes, ROLES, setUpRulesProject } from '../support/rulesProject';

const FEED_ROW = { actorId: 'follower', type: 'save', refId: 'heat' };

const { getClient } = setUpRulesProject({ 'feed/owner/rows/save_heat': FEED_ROW });

describe('feed rows', () => {
  test.each(listOutcomes(['owner']))('the feedRows query by %s is %s', async (role, expected) => {
    const request = getClient(role).fetchRows('feedRows', { userId: 'owner', maxCount: 10 });

    expect(await getOutcome(request)).toBe(expected);
  });

  test.each(ROLES)('denies create by %s', async (role) => {
    const request = getClient(role).setDocument('feed/owner/rows/save_ronin', FEED_ROW);

    expect(await getOutcome(request)).toBe('denied');
  });

  test.each(ROLES)('denies delete by %s', async (role) => {
    const request = getClient(role).deleteDocument('feed/owner/rows/save_heat');

    expect(await getOutcome(request)).toBe('denied');
  });
});

describe.each(['loginCodes', 'media', 'media/photo/chunks', 'rateLimits', 'reports'])(
  '%s',
  (collectionPath) => {
    test.each(ROLES)('denies get by %s', async (role) => {
      expect(await getOutcome(getClient(role).fetchRow(collectionPath, role))).toBe('denied');
    });

    test.each(ROLES)('denies write by %s', async (role) => {
      const request = getClient(role).setDocument(`${collectionPath}/${role}`, { ownerId: role });

      expect(await getOutcome(request)).toBe('denied');
    });
  },
);

describe('a deletion marker', () => {
  test.each(listOutcomes(['deleted']))('get by %s is %s', async (role, expected) => {
    expect(await getOutcome(getClient(role).fetchRow('deletionMarkers', 'deleted'))).toBe(expected);
  });

  test.each(ROLES)('denies write by %s', async (role) => {
    const request = getClient(role).setDocument(`deletionMarkers/${role}`, { expiresAt: null });

    expect(await getOutcome(request)).toBe('denied');
  });

  test('denies delete by its account', async () => {
    const request = getClient('deleted').deleteDocument('deletionMarkers/deleted');

    expect(await getOutcome(request)).toBe('denied');
  });
});
