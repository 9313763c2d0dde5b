import {
  removeLocalItems,
  setItemSyncState,
  showCorruptionNotice,
  suspendRestore,
} from '../databaseStates.mjs';

const LONG_PRESS_MS = 900;

async function selectTwoItems({ page, tapControl }) {
  await page.getByRole('button', { name: 'Perfect Days' }).click({ delay: LONG_PRESS_MS });
  await tapControl('Águas de Março');
}

export const scenes = [
  { name: 'library-list', login: 'ana', hasNarrowVariant: true },
  {
    name: 'library-grid',
    login: 'ana',
    hasNarrowVariant: true,
    prepare: ({ tapControl }) => tapControl('Show as grid'),
  },
  { name: 'library-long', login: 'long', hasNarrowVariant: true },
  {
    name: 'library-long-grid',
    login: 'long',
    hasNarrowVariant: true,
    prepare: ({ tapControl }) => tapControl('Show as grid'),
  },
  { name: 'library-empty', login: 'empty', hasNarrowVariant: true },
  {
    name: 'library-only-places',
    login: 'ana',
    prepare: ({ page }) => removeLocalItems(page, ['place', 'restaurant']),
  },
  {
    name: 'library-search',
    login: 'ana',
    prepare: ({ fillField }) => fillField('Search your saves', 'lisbon'),
  },
  {
    name: 'library-search-collection',
    login: 'ana',
    prepare: ({ fillField }) => fillField('Search your saves', 'sunday'),
  },
  {
    name: 'library-no-results',
    login: 'ana',
    prepare: ({ fillField }) => fillField('Search your saves', 'zeppelin'),
  },
  {
    name: 'library-empty-kind',
    login: 'ana',
    async prepare({ page, tapControl }) {
      await removeLocalItems(page, ['film']);
      await tapControl('Song');
    },
  },
  {
    name: 'library-not-yet',
    login: 'ana',
    async prepare({ tapControl }) {
      await tapControl('Show as grid');
      await tapControl('Film');
      await tapControl('Not watched');
    },
  },
  { name: 'library-selection', login: 'ana', hasNarrowVariant: true, prepare: selectTwoItems },
  {
    name: 'library-selection-grid',
    login: 'ana',
    async prepare(helpers) {
      await helpers.tapControl('Show as grid');
      await selectTwoItems(helpers);
    },
  },
  {
    name: 'library-saved-while-scrolled',
    login: 'ana',
    async prepare({ receiveShare, scrollDown, setConditions, tapControl }) {
      await setConditions({ isAirplaneMode: true });
      await scrollDown(900);
      await receiveShare({ text: 'https://letterboxd.com/film/fallen-leaves/' });
      await tapControl('Save');
    },
  },
  {
    name: 'library-pending',
    login: 'ana',
    hasNarrowVariant: true,
    async prepare({ page, setConditions }) {
      await setConditions({ isAirplaneMode: true });
      await setItemSyncState(page, 'Perfect Days', 'pending');
    },
  },
  {
    name: 'library-failed',
    login: 'ana',
    hasNarrowVariant: true,
    async prepare({ page, setConditions }) {
      await setConditions({ isAirplaneMode: true });
      await setItemSyncState(page, 'Perfect Days', 'pending');
      await setItemSyncState(page, 'The Summer Book', 'failed');
    },
  },
  {
    name: 'library-session-expired',
    login: 'ana',
    async prepare({ page, waitForText }) {
      await page.evaluate(() => window.runtime.backend.signOut());
      await waitForText('Your session has ended');
    },
  },
  { name: 'library-corruption', login: 'ana', prepare: ({ page }) => showCorruptionNotice(page) },
  {
    name: 'library-restoring',
    login: 'empty',
    prepare: ({ page }) => suspendRestore(page),
  },
  {
    name: 'library-restoring-offline',
    login: 'empty',
    async prepare({ page, setConditions }) {
      await setConditions({ isAirplaneMode: true });
      await suspendRestore(page);
    },
  },
];
