import { collection, getDocsFromServer } from 'firebase/firestore';

import { getOutcome, listOutcomes, ROLES, setUpRulesProject } from '../support/rulesProject';

const { getClient } = setUpRulesProject({ 'changeMarkers/owner': {} });

test.each(listOutcomes(['follower']))('get by %s is %s', async (role, expected) => {
  expect(await getOutcome(getClient(role).fetchRow('changeMarkers', 'owner'))).toBe(expected);
});

test.each(ROLES)('denies list by %s', async (role) => {
  const request = getDocsFromServer(collection(getClient(role).firestore, 'changeMarkers'));

  expect(await getOutcome(request)).toBe('denied');
});

test.each(listOutcomes(['stranger']))(
  'creating the stranger’s marker by %s is %s',
  async (role, expected) => {
    const request = getClient(role).setDocument('changeMarkers/stranger', {});

    expect(await getOutcome(request)).toBe(expected);
  },
);

test('denies a deleted user their own marker', async () => {
  const request = getClient('deleted').setDocument('changeMarkers/deleted', {});

  expect(await getOutcome(request)).toBe('denied');
});

test.each(listOutcomes(['owner']))('update by %s is %s', async (role, expected) => {
  const request = getClient(role).updateDocument('changeMarkers/owner', {});

  expect(await getOutcome(request)).toBe(expected);
});

test.each([
  ['another field', { plan: 'pro' }],
  ['a time from the phone', { serverUpdatedAt: new Date(0) }],
])('denies an update with %s', async (description, fields) => {
  const request = getClient('owner').updateDocument('changeMarkers/owner', fields);

  expect(await getOutcome(request)).toBe('denied');
});

test.each(ROLES)('denies delete by %s', async (role) => {
  expect(await getOutcome(getClient(role).deleteDocument('changeMarkers/owner'))).toBe('denied');
});
