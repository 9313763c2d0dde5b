function openCircle({ tapControl }) {
  return tapControl('Circle');
}

function createScrolledScene(name, login, distancePoints) {
  return {
    name,
    login,
    async prepare(helpers) {
      await openCircle(helpers);
      await helpers.scrollDown(distancePoints);
    },
  };
}

/** Stops sync and empties the feed. Without its cursor, the feed counts as not yet pulled. */
function clearFeed(page, { shouldKeepCursor = false } = {}) {
  return page.evaluate((hasCursor) => {
    const { database, sync } = window.runtime.session.store.getState().account;
    sync.stop();
    return database.write((batch) => {
      if (!hasCursor) batch.deleteRow('cursors', 'feed');
      for (const id of batch.tables.feedRows.keys()) batch.deleteRow('feedRows', id);
    });
  }, shouldKeepCursor);
}

function moveOldestRowToTop(page) {
  return page.evaluate(() =>
    window.runtime.session.store.getState().account.database.write((batch) => {
      const oldestRow = [...batch.tables.feedRows.values()].at(-1);
      batch.putRow('feedRows', { ...oldestRow, serverCreatedAt: Date.now() });
    }),
  );
}

export const scenes = [
  { name: 'circle-feed', login: 'ana', hasNarrowVariant: true, prepare: openCircle },
  createScrolledScene('circle-caught-up', 'ana', 5000),
  { name: 'circle-long-text', login: 'long', hasNarrowVariant: true, prepare: openCircle },
  { name: 'circle-no-follows', login: 'empty', hasNarrowVariant: true, prepare: openCircle },
  {
    name: 'circle-new-rows',
    login: 'ana',
    async prepare({ page, scrollDown, tapControl, waitForText }) {
      await tapControl('Circle');
      await scrollDown(500);
      await moveOldestRowToTop(page);
      await waitForText('New finds');
    },
  },
  {
    name: 'circle-saved-offline',
    login: 'ana',
    async prepare({ setConditions, tapControl }) {
      await tapControl('Circle');
      await setConditions({ isAirplaneMode: true });
      await tapControl('Save to my library');
    },
  },
  {
    name: 'circle-no-activity',
    login: 'ana',
    async prepare({ page, tapControl }) {
      await clearFeed(page, { shouldKeepCursor: true });
      await tapControl('Circle');
    },
  },
  {
    name: 'circle-loading',
    login: 'ana',
    async prepare({ page, tapControl }) {
      await clearFeed(page);
      await tapControl('Circle');
    },
  },
  {
    name: 'circle-offline-before-first-pull',
    login: 'ana',
    async prepare({ page, setConditions, tapControl }) {
      await setConditions({ isAirplaneMode: true });
      await clearFeed(page);
      await tapControl('Circle');
    },
  },
];
