import { waitFor } from '@testing-library/react-native';

import { saveFilmCollection, saveFilms } from './collectionData';
import { createSignedInPhone } from './phones';
import { renderApp } from './renderApp';

/**
 * Renders the app in airplane mode with the collection of saveFilmCollection. `otherTitles` are
 * films outside it.
 */
export async function renderWithCollection({ otherTitles = [], ...fields } = {}) {
  const phone = await createSignedInPhone();
  const { account } = phone;
  phone.device.network.setConnected(false);
  await saveFilms(account, otherTitles, fields);
  const collection = await saveFilmCollection(account, fields);
  return { phone, account, collection, app: renderApp(phone) };
}

export async function openCollectionDetail(fields) {
  const context = await renderWithCollection(fields);
  await context.app.pressTab('Collections');
  await context.app.pressButton('Heists');
  await context.app.findByRole('heading', { name: 'Heists' });
  return context;
}

/** Returns the rendered entries, such as "01 Heat". */
export function listRenderedEntries(app) {
  return app
    .queryAllByHintText(/^\d+ · /)
    .map(({ props }) => `${props.accessibilityHint.split(' ')[0]} ${props.accessibilityLabel}`);
}

export function expectEntries(app, expectedEntries) {
  return waitFor(() => expect(listRenderedEntries(app)).toEqual(expectedEntries));
}
