import { createSignedInPhone } from './phones';
import { renderApp } from './renderApp';
import { saveItems } from '../../src/store/items';

export const FILM = {
  kind: 'film',
  title: 'Perfect Days',
  url: 'https://letterboxd.com/film/perfect-days-2023/',
  comment: 'For a slow Sunday',
};
export const BOOK = { kind: 'book', title: 'The Summer Book' };
export const SONG = { kind: 'song', title: 'Águas de Março' };
export const RESTAURANT = {
  kind: 'restaurant',
  title: 'Botín',
  address: 'Calle de Cuchilleros 17, Madrid',
  lat: 40.4142,
  lng: -3.7081,
};

/** Renders the Library of a new user who saved `fieldsList` in airplane mode. */
export async function openLibrary(fieldsList) {
  const phone = await createSignedInPhone();
  phone.device.network.setConnected(false);
  const items = await saveItems(phone.account, fieldsList);
  const app = renderApp(phone);
  await app.findByRole('heading', { name: 'Your library.' });
  return { phone, app, items };
}

/** Opens Item detail for a new item. `getItem` returns its current row. */
export async function openItemDetail(fields) {
  const {
    phone,
    app,
    items: [item],
  } = await openLibrary([fields]);
  // The Library lists a place only as a search result.
  await app.enterText('Search your saves', item.title);
  await app.pressButton(item.title);
  await app.findByRole('heading', { name: item.title });
  return { phone, app, item, getItem: () => phone.getTables().items.get(item.id) };
}
