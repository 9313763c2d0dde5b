const ROW_HEIGHT_POINTS = 81;

/** Runs in the page. Overwrites fields of the row titled `title`. */
function overwriteRow({ tableName, title, fields }) {
  return window.runtime.session.store.getState().account.database.write((batch) => {
    const row = [...batch.tables[tableName].values()].find(
      (candidate) => candidate.title === title,
    );
    batch.putRow(tableName, { ...row, ...fields });
  });
}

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
  await page.evaluate(overwriteRow, {
    tableName: 'collections',
    title: 'Lisbon, slowly',
    fields: { itemIds },
  });
  await openDetail(helpers);
}

async function openDetailWithPrivateEntry(helpers) {
  const fields = { isPrivate: true };
  await helpers.page.evaluate(overwriteRow, { tableName: 'items', title: 'Verdes Anos', fields });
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
function buildScene(name, openScreen, controlNames = [], options = {}) {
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

const NARROW = { isNarrowToo: true };
const LONG_TEXT = { login: 'long', isNarrowToo: true };

export const scenes = [
  buildScene('list', openList, [], NARROW),
  buildScene('list-empty', openList, [], { login: 'empty', isNarrowToo: true }),
  buildScene('list-long', openList, [], LONG_TEXT),
  buildScene('form-new', openList, ['New collection'], NARROW),
  buildScene('form-error', openList, ['New collection', 'Create collection']),
  buildScene('form-edit', openDetail, ['More', 'Edit collection']),
  buildScene('form-private-question', (helpers) => openDetail(helpers, 'Rainy Sundays'), [
    'More',
    'Edit collection',
    'Followers',
    'Save changes',
  ]),
  buildScene('detail', openDetail, [], NARROW),
  buildScene('detail-long', (helpers) => openDetail(helpers, 'Everything worth'), [], LONG_TEXT),
  buildScene('detail-editing', openDetail, ['Edit list'], NARROW),
  buildScene('detail-removed', openDetail, ['Edit list', 'Remove Jardim do Torel']),
  buildScene('detail-menu', openDetail, ['More']),
  buildScene('detail-add', openDetail, ['Add saves', 'Perfect Days', 'The Summer Book']),
  buildScene('detail-hidden-entry', openDetailWithPrivateEntry, [], NARROW),
  buildScene('detail-entry-menu', openDetailWithPrivateEntry, ['Move or remove Verdes Anos']),
  buildScene('detail-share-question', openDetailWithPrivateEntry, ['Share as text']),
  buildScene('detail-full', (helpers) => openLargeDetail(helpers, 500), ['Add saves']),
  buildScene('detail-over-limit', (helpers) => openLargeDetail(helpers, 502)),
  buildScene('detail-scrolled', async (helpers) => {
    await openLargeDetail(helpers, 500);
    await helpers.scrollDown(2000);
  }),
  buildScene('detail-empty', async (helpers) => {
    await openList(helpers);
    await helpers.tapControl('New collection');
    await helpers.fillField('Collection title', 'Porto in May');
    await helpers.tapControl('Create collection');
  }),
  buildScene('detail-failed', async (helpers) => {
    await openDetail(helpers, 'Rainy Sundays');
    const fields = { syncState: 'failed' };
    await helpers.page.evaluate(overwriteRow, {
      tableName: 'collections',
      title: 'Rainy Sundays',
      fields,
    });
  }),
  buildScene('detail-deleted', async (helpers) => {
    await openDetail(helpers, 'Rainy Sundays');
    const fields = { deletedAt: Date.now() };
    await helpers.page.evaluate(overwriteRow, {
      tableName: 'collections',
      title: 'Rainy Sundays',
      fields,
    });
  }),
  buildScene('drag-active', async (helpers) => {
    await openDetail(helpers);
    await dragFirstEntry(helpers, 1.4);
  }),
  buildScene('drag-dropped', async (helpers) => {
    await openDetail(helpers);
    await dragFirstEntry(helpers, 2.2);
    await helpers.page.mouse.up();
    await helpers.waitForText('03 · Restaurant');
  }),
  buildScene('sheet', openCollectSheet, [], NARROW),
  buildScene('sheet-new', openCollectSheet, ['New collection']),
  buildScene('sheet-searchable', async (helpers) => {
    await helpers.page.evaluate(copyRows, { tableName: 'collections', count: 40 });
    await openCollectSheet(helpers);
  }),
];
