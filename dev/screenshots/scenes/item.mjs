import { removeLocalItems, setItemSyncState } from '../databaseStates.mjs';

const LONG_TITLE = 'The Extraordinarily Slow';

/** Returns a scene that opens the item with `title`, taps `controlNames` and then runs `prepare`. */
function createItemScene({ title, controlNames = [], prepare, ...scene }) {
  return {
    login: 'ana',
    ...scene,
    async prepare(helpers) {
      await helpers.fillField('Search your saves', title);
      for (const controlName of [title, ...controlNames]) await helpers.tapControl(controlName);
      await prepare?.(helpers);
    },
  };
}

const ownItemScenes = [
  { name: 'item-film', title: 'Perfect Days', hasNarrowVariant: true },
  { name: 'item-resave', title: 'Tasca do Largo', hasNarrowVariant: true },
  { name: 'item-scrolled', title: 'Tasca do Largo', prepare: ({ scrollDown }) => scrollDown(600) },
  { name: 'item-done', title: 'La Chimera' },
  { name: 'item-no-image', title: 'Columbus' },
  { name: 'item-former-member', title: 'Tezeta' },
  { name: 'item-no-pin', title: 'The bookshop with the cat' },
  { name: 'item-photo', title: 'View from the new flat' },
  { name: 'item-long', login: 'long', title: LONG_TITLE, hasNarrowVariant: true },
  { name: 'item-menu', title: 'Perfect Days', controlNames: ['More'] },
  { name: 'item-gone', title: 'Perfect Days', prepare: ({ page }) => removeLocalItems(page) },
  {
    name: 'item-pending',
    title: 'Columbus',
    async prepare({ page, setConditions }) {
      await setConditions({ isAirplaneMode: true });
      await setItemSyncState(page, 'Columbus', 'pending');
    },
  },
  {
    name: 'item-failed',
    title: 'Columbus',
    prepare: ({ page }) => setItemSyncState(page, 'Columbus', 'failed'),
  },
  {
    name: 'item-edit',
    title: 'Tasca do Largo',
    controlNames: ['More', 'Edit'],
    hasNarrowVariant: true,
  },
  { name: 'item-edit-kind', title: 'Tasca do Largo', controlNames: ['More', 'Edit', 'Book'] },
  {
    name: 'item-edit-errors',
    title: 'Perfect Days',
    controlNames: ['More', 'Edit'],
    async prepare({ fillField }) {
      await fillField('Title', 'Perfect Days, again. '.repeat(10));
      await fillField('Link address', 'letterboxd dot com');
    },
  },
  { name: 'item-photo-viewer', title: 'Tiles on Rua da Rosa', controlNames: ['View photo'] },
  {
    name: 'item-photo-zoomed',
    title: 'Tiles on Rua da Rosa',
    controlNames: ['View photo'],
    prepare: ({ page }) => page.getByRole('img', { name: /^Photo of/ }).dblclick(),
  },
  { name: 'item-browser', title: 'Perfect Days', controlNames: ['Open link'] },
  {
    name: 'item-browser-offline',
    title: 'Perfect Days',
    hasNarrowVariant: true,
    async prepare({ setConditions, tapControl }) {
      await setConditions({ isAirplaneMode: true });
      await tapControl('Open link');
    },
  },
].map(createItemScene);

export const scenes = [
  ...ownItemScenes,
  {
    name: 'item-followed',
    login: 'ana',
    hasNarrowVariant: true,
    async prepare({ tapControl }) {
      await tapControl('Circle');
      await tapControl('A Month in the Country');
    },
  },
];
