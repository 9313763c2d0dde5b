/** A scene that opens the profile of `handle`, if given, and then taps `controlNames` in turn. */
function createPeopleScene({
  handle,
  controlNames = [],
  isOffline = false,
  login = 'ana',
  ...scene
}) {
  return {
    ...scene,
    login,
    async prepare({ openDeepLink, setConditions, tapControl }) {
      if (isOffline) await setConditions({ isAirplaneMode: true });
      if (handle) await openDeepLink(`findling://u/${handle}`);
      for (const controlName of controlNames) await tapControl(controlName);
    },
  };
}

function createSearchScene({ query, expectedText, isOffline = false, ...scene }) {
  return {
    ...scene,
    login: 'ana',
    async prepare({ fillField, setConditions, tapControl, waitForText }) {
      if (isOffline) await setConditions({ isAirplaneMode: true });
      await tapControl('Circle');
      await tapControl('Find people');
      await fillField('Search by handle', query);
      await waitForText(expectedText);
    },
  };
}

const BLOCK_CONTROL_NAMES = ['More', 'Block @teo', 'Block'];
const CONNECTIONS_CONTROL_NAMES = ['Profile', 'Following and followers'];

const searchScenes = [
  { name: 'people-search-start', query: '', expectedText: 'Who do you trade tips with?' },
  {
    name: 'people-search-results',
    query: '@No',
    expectedText: 'Noor Haddad',
    hasNarrowVariant: true,
  },
  { name: 'people-search-no-results', query: 'zzz', expectedText: 'No handle starts like that.' },
  {
    name: 'people-search-offline',
    query: 'no',
    expectedText: 'That didn’t load.',
    isOffline: true,
  },
].map(createSearchScene);

const navigationScenes = [
  { name: 'people-profile', handle: 'noor', hasNarrowVariant: true },
  { name: 'people-profile-not-followed', handle: 'nora_l' },
  { name: 'people-profile-own', handle: 'ana_r' },
  { name: 'people-profile-unknown', handle: 'nobody_at_all' },
  { name: 'people-profile-offline', handle: 'nobody_at_all', isOffline: true },
  {
    name: 'people-profile-long-text',
    login: 'longFriend',
    handle: 'maximiliana_wilhelmi',
    hasNarrowVariant: true,
  },
  { name: 'people-profile-menu', handle: 'teo', controlNames: ['More'] },
  {
    name: 'people-profile-blocked',
    handle: 'teo',
    controlNames: BLOCK_CONTROL_NAMES,
    isOffline: true,
  },
  {
    name: 'people-report',
    handle: 'teo',
    controlNames: ['More', 'Report this person', 'Spam or a scam'],
    hasNarrowVariant: true,
  },
  {
    name: 'people-collection',
    handle: 'noor',
    controlNames: ['Lisbon lunches'],
    hasNarrowVariant: true,
  },
  {
    name: 'people-collection-offline',
    handle: 'noor',
    controlNames: ['Short novels'],
    isOffline: true,
  },
  {
    name: 'people-collection-long-text',
    login: 'longFriend',
    handle: 'maximiliana_wilhelmi',
    controlNames: ['Everything worth crossing'],
  },
  { name: 'people-followers', controlNames: [...CONNECTIONS_CONTROL_NAMES, 'Followers'] },
  { name: 'people-following-empty', login: 'empty', controlNames: CONNECTIONS_CONTROL_NAMES },
  {
    name: 'people-following-long-text',
    login: 'long',
    controlNames: CONNECTIONS_CONTROL_NAMES,
    hasNarrowVariant: true,
  },
  {
    name: 'people-blocked',
    handle: 'teo',
    controlNames: [...BLOCK_CONTROL_NAMES, 'Back', 'Profile', 'Blocked people'],
    isOffline: true,
  },
  { name: 'people-blocked-empty', controlNames: ['Profile', 'Blocked people'] },
  { name: 'people-share', controlNames: ['Profile', 'Share my profile'], hasNarrowVariant: true },
].map(createPeopleScene);

function markFollowsFailed(page) {
  return page.evaluate(() =>
    window.runtime.session.store.getState().account.database.write((batch) => {
      for (const follow of batch.tables.follows.values()) {
        batch.putRow('follows', { ...follow, syncState: 'failed' });
      }
    }),
  );
}

function createRefusedFollowScene(options) {
  const scene = createPeopleScene(options);
  return {
    ...scene,
    async prepare(helpers) {
      await scene.prepare(helpers);
      await markFollowsFailed(helpers.page);
      await helpers.waitForSync();
    },
  };
}

const refusedFollowScenes = [
  { name: 'people-follow-refused', handle: 'noor' },
  { name: 'people-collection-withdrawn', handle: 'noor', controlNames: ['Short novels'] },
].map(createRefusedFollowScene);

export const scenes = [...searchScenes, ...navigationScenes, ...refusedFollowScenes];
