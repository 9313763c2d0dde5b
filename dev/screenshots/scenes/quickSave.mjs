const FILM_URL = 'https://letterboxd.com/film/fallen-leaves/';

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
    isNarrowToo: true,
    prepare: ({ tapControl }) => tapControl('Quick save'),
  },
  createShareScene('link', { text: FILM_URL }, { isNarrowToo: true }),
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
