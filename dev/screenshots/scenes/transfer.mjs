import { strToU8, zipSync } from 'fflate';

const OFFLINE = { isAirplaneMode: true };
const TAGS = [
  'Sailing',
  'Long reads',
  'Recipes to try when there is a whole free Sunday',
  'Maps',
  'Typography',
  'Gardens',
];

function buildCsv(header, rowCount, buildRow) {
  return [header, ...Array.from({ length: rowCount }, (_, index) => buildRow(index))].join('\n');
}

function buildPocketCsv(rowCount) {
  return buildCsv(
    'title,url,time_added,tags',
    rowCount,
    (index) =>
      `Article ${index},https://example.com/${index},1700000000,${TAGS[index % TAGS.length]}`,
  );
}

function createUpload(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

const MIXED_ARCHIVE = createUpload(
  'my-exports.zip',
  zipSync({
    'watched.csv': strToU8(
      buildCsv(
        'Date,Name,Year,Letterboxd URI',
        1204,
        (index) => `2024-01-15,Film ${index},2019,https://boxd.it/${index}`,
      ),
    ),
    'Porto weekend.csv': strToU8(
      buildCsv(
        'Title,Note,URL',
        57,
        (index) =>
          `${index % 3 ? 'Café' : 'Jardim'} ${index},,https://maps.google.com/?cid=${index}`,
      ),
    ),
    'pocket.csv': strToU8(
      `${buildPocketCsv(318)}\nRead later,javascript:void(0),,\nHow to fold a map,https://example.com/7,,\nTide tables,,,`,
    ),
  }),
);

function createTransferScene(name, prepare, options) {
  return {
    name: `transfer-${name}`,
    login: 'ana',
    ...options,
    async prepare(helpers) {
      await helpers.tapControl('Profile');
      await helpers.tapControl('Import and export');
      await prepare?.(helpers);
    },
  };
}

/** Imports stay offline, so they never reach the seeded account. */
async function openPreview({ chooseFiles, setConditions, waitForText }) {
  await setConditions(OFFLINE);
  await chooseFiles('Choose a file', MIXED_ARCHIVE);
  await waitForText('Already saved');
}

async function importArchive(helpers) {
  await openPreview(helpers);
  await helpers.tapControl(/^Import \d/);
  await helpers.waitForText('Undo this import');
}

async function exportArchive({ tapControl, waitForText }) {
  await tapControl('Export');
  await tapControl('Export everything');
  await waitForText('packed.');
}

async function chooseUnreadableFile({ chooseFiles, waitForText }, name, text) {
  await chooseFiles('Choose a file', createUpload(name, text));
  await waitForText(name);
}

export const scenes = [
  createTransferScene('start', null, { hasNarrowVariant: true }),
  createTransferScene('preview', openPreview, { hasNarrowVariant: true }),
  createTransferScene('preview-skipped', async (helpers) => {
    await openPreview(helpers);
    await helpers.scrollDown(2000);
  }),
  createTransferScene('preview-collections', async (helpers) => {
    await openPreview(helpers);
    await helpers.tapControl('See all collections');
  }),
  createTransferScene('progress', async (helpers) => {
    await openPreview(helpers);
    // A disk that stalls in the second batch holds the import partway.
    await helpers.page.evaluate(() => {
      const { storage } = window.runtime.device;
      const { setItem } = storage;
      storage.setItem = (key, value) =>
        value.includes('Film 1100') ? new Promise(() => {}) : setItem(key, value);
    });
    await helpers.tapControl(/^Import \d/);
    await helpers.waitForText('63%');
  }),
  createTransferScene('summary', importArchive, { hasNarrowVariant: true }),
  createTransferScene('undo', async (helpers) => {
    await importArchive(helpers);
    await helpers.tapControl('Undo this import');
  }),
  createTransferScene('history', async (helpers) => {
    await importArchive(helpers);
    await helpers.tapControl('Close');
  }),
  createTransferScene('nothing-new', async (helpers) => {
    await importArchive(helpers);
    await helpers.tapControl('Close');
    await helpers.chooseFiles('Choose a file', MIXED_ARCHIVE);
    await helpers.waitForText('You already have');
  }),
  createTransferScene('unknown-file', (helpers) =>
    chooseUnreadableFile(helpers, 'contacts.csv', 'name,email'),
  ),
  createTransferScene('ambiguous-date', (helpers) =>
    chooseUnreadableFile(
      helpers,
      'WATCHLIST.csv',
      'Const,Title,Created\ntt1,The Long Tide,01/02/2024',
    ),
  ),
  createTransferScene('disk-full', async (helpers) => {
    await openPreview(helpers);
    await helpers.setConditions({ isDiskFull: true });
    await helpers.tapControl(/^Import \d/);
    await helpers.waitForText('The import stopped');
  }),
  createTransferScene('export', ({ tapControl }) => tapControl('Export'), {
    hasNarrowVariant: true,
  }),
  createTransferScene('export-empty', ({ tapControl }) => tapControl('Export'), { login: 'empty' }),
  createTransferScene('export-done', exportArchive),
  createTransferScene('export-offline', async (helpers) => {
    await helpers.setConditions(OFFLINE);
    await exportArchive(helpers);
  }),
  createTransferScene('restore', async ({ chooseFiles, waitForText }) => {
    const item = {
      id: 'item-1',
      kind: 'book',
      title: 'The Island Year',
      isPrivate: false,
      isTitleCustom: true,
      isKindCustom: true,
      isInspected: true,
      createdAt: '2024-01-15T10:00:00Z',
    };
    const library = {
      format: 'findling-library',
      version: 1,
      items: [item],
      collections: [],
      notes: [{ body: 'Go early.' }],
    };
    await chooseFiles(
      'Choose a file',
      createUpload('findling-library.json', JSON.stringify(library)),
    );
    await waitForText('Restore who sees what');
  }),
];
