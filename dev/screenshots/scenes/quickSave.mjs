import { drawArtwork } from '../../seed/artwork/index.mjs';
import { WORKS } from '../../seed/data/works.mjs';

const FILM_TITLE = 'Fallen Leaves';
const FILM_URL = 'https://letterboxd.com/film/fallen-leaves/';

function inspectFilmLink() {
  const svg = drawArtwork({ ...WORKS[FILM_TITLE], title: FILM_TITLE });
  const imageUrl = `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
  return { kind: 'film', title: FILM_TITLE, imageUrl };
}

function createShareScene(name, share, options) {
  return {
    name: `save-${name}`,
    login: 'ana',
    prepare: ({ receiveShare }) => receiveShare(share),
    ...options,
  };
}

function createLocationScene(name, conditions, expectedText) {
  return {
    name: `save-${name}`,
    login: 'ana',
    conditions,
    async prepare({ fillField, tapControl, waitForText }) {
      await tapControl('Quick save');
      await fillField('Title', 'Padaria da Bica');
      await tapControl('Use current location');
      await waitForText(expectedText);
    },
  };
}

export const scenes = [
  {
    name: 'save-empty',
    login: 'ana',
    hasNarrowVariant: true,
    prepare: ({ tapControl }) => tapControl('Quick save'),
  },
  createShareScene('link', { text: FILM_URL }, { hasNarrowVariant: true }),
  {
    name: 'save-link-inspected',
    login: 'ana',
    inspectLink: inspectFilmLink,
    async prepare({ fillField, page, receiveShare }) {
      await receiveShare({ text: FILM_URL });
      await fillField('Comment', 'Teo says the dog steals it');
      await page.getByLabel('Comment').blur();
      await page.locator('img[src^="data:image/svg"]').waitFor();
    },
  },
  {
    name: 'save-title-missing',
    login: 'empty',
    async prepare({ tapControl }) {
      await tapControl('Quick save');
      await tapControl('Save');
    },
  },
  {
    name: 'save-camera-denied',
    login: 'empty',
    conditions: { cameraPermission: 'blocked' },
    async prepare({ tapControl }) {
      await tapControl('Quick save');
      await tapControl('Add photos');
      await tapControl('Take a photo');
    },
  },
  createShareScene('photos', { photoCount: 3 }),
  createShareScene('long-text', {
    text: 'A sentence worth keeping, and then another. '.repeat(13),
  }),
  createLocationScene('location', {}, 'Pinned where you are'),
  createLocationScene('location-slow', { position: null }, 'Finding where you are'),
  createLocationScene('location-denied', { locationPermission: 'blocked' }, 'Location is off'),
  {
    name: 'save-duplicate',
    login: 'ana',
    async prepare({ receiveShare, setConditions, tapControl, waitForText }) {
      await setConditions({ isAirplaneMode: true });
      await receiveShare({ text: FILM_URL });
      await tapControl('Save');
      await receiveShare({ text: FILM_URL });
      await waitForText('Already saved');
    },
  },
  {
    name: 'save-disk-full',
    login: 'ana',
    async prepare({ receiveShare, setConditions, tapControl }) {
      await receiveShare({ text: FILM_URL });
      await setConditions({ isDiskFull: true });
      await tapControl('Save');
    },
  },
];
