import { SAMPLE_POSITIONS } from '../../preview/conditions.mjs';
import { waitForStablePage } from '../stablePage.mjs';

async function findMapFrame(page) {
  const frameElement = await page.locator('iframe[title="Map"]:visible').last().elementHandle();
  return frameElement.contentFrame();
}

async function tapMarker(page, name) {
  const frame = await findMapFrame(page);
  await frame.getByRole('button', { name }).first().click();
  await waitForStablePage(frame);
}

/** Zooms with Leaflet's keyboard shortcut, one level per key press. */
async function zoomOut(page, levelCount) {
  const frame = await findMapFrame(page);
  for (let level = 0; level < levelCount; level += 1) {
    await frame.locator('#map').press('-');
    await frame.locator('.leaflet-zoom-anim').waitFor({ state: 'detached' });
    await waitForStablePage(frame);
  }
}

/** Runs in the page. */
function savePlaceAtSameSpot({ existingTitle, title }) {
  const { database } = window.runtime.session.store.getState().account;
  const place = [...database.getTables().items.values()].find(
    (item) => item.title === existingTitle,
  );
  return database.write((batch) =>
    batch.putRow('items', { ...place, id: 'same-spot', kind: 'place', title, imageUrl: null }),
  );
}

async function dragSheetDown(page) {
  const header = await page.getByRole('button', { name: 'Near me' }).boundingBox();
  const grabber = { x: header.x + header.width / 2, y: header.y - 8 };
  await page.mouse.move(grabber.x, grabber.y);
  await page.mouse.down();
  await page.mouse.move(grabber.x, grabber.y + 220, { steps: 20 });
  await page.mouse.up();
}

function createMapScene(name, { prepare, ...options } = {}) {
  return {
    name: `map-${name}`,
    login: 'ana',
    ...options,
    async prepare(helpers) {
      await helpers.tapControl('Map');
      await waitForStablePage(await findMapFrame(helpers.page));
      await prepare?.(helpers);
    },
  };
}

function tapControls(...names) {
  return async ({ tapControl }) => {
    for (const name of names) await tapControl(name);
  };
}

function openPlaceCard(...names) {
  return async (helpers) => {
    await tapControls(...names)(helpers);
    await helpers.scrollDown(1000);
  };
}

const openPinEditor = tapControls('No pin', 'Add pin for');

export const scenes = [
  createMapScene('street', { hasNarrowVariant: true }),
  createMapScene('country', { prepare: ({ page }) => zoomOut(page, 9) }),
  createMapScene('world', { prepare: tapControls('Show all places') }),
  createMapScene('pin-card', {
    hasNarrowVariant: true,
    prepare: ({ page }) => tapMarker(page, 'Café da Esquina'),
  }),
  createMapScene('shared-spot', {
    async prepare({ page, setConditions }) {
      await setConditions({ isAirplaneMode: true });
      await page.evaluate(savePlaceAtSameSpot, {
        existingTitle: 'Café da Esquina',
        title: 'The gallery upstairs',
      });
      await tapMarker(page, 'Group of 2 places');
    },
  }),
  createMapScene('collapsed', { prepare: ({ page }) => dragSheetDown(page) }),
  createMapScene('list', { prepare: tapControls('Near me') }),
  createMapScene('unpinned', { prepare: tapControls('No pin') }),
  createMapScene('circle', { prepare: tapControls('My circle') }),
  createMapScene('long-text', {
    login: 'long',
    hasNarrowVariant: true,
    prepare: ({ page }) => tapMarker(page, 'Pin'),
  }),
  createMapScene('permission-blocked', {
    hasNarrowVariant: true,
    conditions: { locationPermission: 'blocked' },
  }),
  createMapScene('services-off', { conditions: { hasLocationServices: false } }),
  createMapScene('empty', {
    login: 'empty',
    hasNarrowVariant: true,
    conditions: { locationPermission: 'askable' },
  }),
  createMapScene('no-results', { login: 'long', prepare: tapControls('Places') }),
  createMapScene('circle-empty', { login: 'empty', prepare: tapControls('My circle') }),
  createMapScene('detail-near', {
    hasNarrowVariant: true,
    prepare: openPlaceCard('Tasca do Largo'),
  }),
  createMapScene('detail-far', {
    conditions: { position: SAMPLE_POSITIONS.Porto },
    prepare: openPlaceCard('Jardim do Torel'),
  }),
  createMapScene('detail-unpinned', {
    hasNarrowVariant: true,
    prepare: openPlaceCard('No pin', 'The bookshop with the cat'),
  }),
  createMapScene('collection', {
    hasNarrowVariant: true,
    prepare: tapControls('Library', 'Collections', 'Lisbon, slowly', 'Show on map'),
  }),
  createMapScene('pin-editor', {
    hasNarrowVariant: true,
    async prepare(helpers) {
      await openPinEditor(helpers);
      await helpers.fillField('Coordinates or a map link', '38.7140, -9.1370');
    },
  }),
  createMapScene('pin-editor-error', {
    async prepare(helpers) {
      await openPinEditor(helpers);
      await helpers.fillField('Coordinates or a map link', 'next to the tram stop');
      await helpers.page.keyboard.press('Enter');
    },
  }),
];
