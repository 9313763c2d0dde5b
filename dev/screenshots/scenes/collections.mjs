import { overwriteRow } from '../databaseStates.mjs';

const ROW_HEIGHT_POINTS = 81;

/** Runs in the page. Adds `count` copies of existing rows, and returns their ids. */
function copyRows({ tableName, count }) {
  return window.runtime.session.store.getState().account.database.write((batch) => {
    const rows = [...batch.tables[tableName].values()];
    return Array.from({ length: count }, (_, index) => {
      const id = `copy-${index}`;
      batch.putRow(tableName, { ...rows[index % rows.length], id });
      return id;
    });
  });
}

/** Airplane mode keeps each scene's changes off the server. */
async function openList({ setConditions, tapControl }) {
  await setConditions({ isAirplaneMode: true });
  await tapControl('Collections');
}

async function openDetail(helpers, title = 'Lisbon, slowly') {
  await openList(helpers);
  await helpers.tapControl(title);
}

async function openLargeDetail(helpers, entryCount) {
  const { page } = helpers;
  const itemIds = await page.evaluate(copyRows, { tableName: 'items', count: entryCount });
  await overwriteRow(page, {
    tableName: 'collections',
    title: 'Lisbon, slowly',
    fields: { itemIds },
  });
  await openDetail(helpers);
}

async function openDetailWithPrivateEntry(helpers) {
  const fields = { isPrivate: true };
  await overwriteRow(helpers.page, { tableName: 'items', title: 'Verdes Anos', fields });
  await openDetail(helpers);
}

async function openCollectSheet({ setConditions, tapControl }) {
  await setConditions({ isAirplaneMode: true });
  await tapControl('La Chimera');
  await tapControl('Collect');
}

/** Drags the first entry down by `rowCount` rows, and leaves the pointer pressed. */
async function dragFirstEntry({ page }, rowCount) {
  const handle = page.getByRole('button', { name: /^Move or remove/ }).first();
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.locator('[style*="z-index: 999"]').waitFor();
  await page.mouse.move(x + 20, y + 20 + rowCount * ROW_HEIGHT_POINTS, { steps: 30 });
}

/** A scene of ana that calls `openScreen(helpers)` and then taps each of `controlNames`. */
function createCollectionScene(name, openScreen, controlNames = [], options = {}) {
  return {
    name: `collections-${name}`,
    login: 'ana',
    async prepare(helpers) {
      await openScreen(helpers);
      for (const controlName of controlNames) await helpers.tapControl(controlName);
    },
    ...options,
  };
}

const NARROW = { hasNarrowVariant: true };
const LONG_TEXT = { login: 'long', hasNarrowVariant: true };

export const scenes = [
  createCollectionScene('list', openList, [], NARROW),
  createCollectionScene('list-empty', openList, [], { login: 'empty', hasNarrowVariant: true }),
  createCollectionScene('list-long', openList, [], LONG_TEXT),
  createCollectionScene('form-new', openList, ['New collection'], NARROW),
  createCollectionScene('form-error', openList, ['New collection', 'Create collection']),
  createCollectionScene('form-edit', openDetail, ['More', 'Edit collection']),
  createCollectionScene(
    'form-private-question',
    (helpers) => openDetail(helpers, 'Rainy Sundays'),
    ['More', 'Edit collection', 'Followers', 'Save changes'],
  ),
  createCollectionScene('detail', openDetail, [], NARROW),
  createCollectionScene(
    'detail-long',
    (helpers) => openDetail(helpers, 'Everything worth'),
    [],
    LONG_TEXT,
  ),
  createCollectionScene('detail-editing', openDetail, ['Edit list'], NARROW),
  createCollectionScene('detail-removed', openDetail, ['Edit list', 'Remove Jardim do Torel']),
  createCollectionScene('detail-menu', openDetail, ['More']),
  createCollectionScene('detail-add', openDetail, ['Add saves', 'Perfect Days', 'The Summer Book']),
  createCollectionScene('detail-hidden-entry', openDetailWithPrivateEntry, [], NARROW),
  createCollectionScene('detail-entry-menu', openDetailWithPrivateEntry, [
    'Move or remove Verdes Anos',
  ]),
  createCollectionScene('detail-share-question', openDetailWithPrivateEntry, ['Share as text']),
  createCollectionScene('detail-full', (helpers) => openLargeDetail(helpers, 500), ['Add saves']),
  createCollectionScene('detail-over-limit', (helpers) => openLargeDetail(helpers, 502)),
  createCollectionScene('detail-scrolled', async (helpers) => {
    await openLargeDetail(helpers, 500);
    await helpers.scrollDown(2000);
  }),
  createCollectionScene('detail-empty', async (helpers) => {
    await openList(helpers);
    await helpers.tapControl('New collection');
    await helpers.fillField('Collection title', 'Porto in May');
    await helpers.tapControl('Create collection');
  }),
  createCollectionScene('detail-failed', async (helpers) => {
    await openDetail(helpers, 'Rainy Sundays');
    const fields = { syncState: 'failed' };
    await overwriteRow(helpers.page, {
      tableName: 'collections',
      title: 'Rainy Sundays',
      fields,
    });
  }),
  createCollectionScene('detail-deleted', async (helpers) => {
    await openDetail(helpers, 'Rainy Sundays');
    const fields = { deletedAt: Date.now() };
    await overwriteRow(helpers.page, {
      tableName: 'collections',
      title: 'Rainy Sundays',
      fields,
    });
  }),
  createCollectionScene('drag-active', async (helpers) => {
    await openDetail(helpers);
    await dragFirstEntry(helpers, 1.4);
  }),
  createCollectionScene('drag-dropped', async (helpers) => {
    await openDetail(helpers);
    await dragFirstEntry(helpers, 2.2);
    await helpers.page.mouse.up();
    await helpers.waitForText('03 · Restaurant');
  }),
  createCollectionScene('sheet', openCollectSheet, [], NARROW),
  createCollectionScene('sheet-new', openCollectSheet, ['New collection']),
  createCollectionScene('sheet-searchable', async (helpers) => {
    await helpers.page.evaluate(copyRows, { tableName: 'collections', count: 40 });
    await openCollectSheet(helpers);
  }),
];
