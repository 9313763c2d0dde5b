// Content at the length limits, for the two accounts that exercise wrapping and truncation.
import {
  ADDRESS_MAX_LENGTH,
  COMMENT_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  TITLE_MAX_LENGTH,
} from '../../../functions/shared/limits.js';

const FILLER =
  ', which we only found because the last train had gone and somebody’s cousin knew the long way round past the Donaudampfschifffahrtsgesellschaftskapitänsmuseum';

function extendText(text, length) {
  return text.padEnd(length, FILLER).trim();
}

export const LONG_TITLES = {
  film: extendText('The Extraordinarily Slow Return of the Lighthouse Keeper', TITLE_MAX_LENGTH),
  book: extendText('A Complete and Unabridged History of Nearly Every Staircase', TITLE_MAX_LENGTH),
  link: 'Unbroken'.repeat(TITLE_MAX_LENGTH / 'Unbroken'.length),
  restaurant: extendText('Restaurante e Marisqueira Nossa Senhora da Boa Viagem', TITLE_MAX_LENGTH),
  place: extendText('The second viewpoint behind the third chapel', TITLE_MAX_LENGTH),
  collection: extendText('Everything worth crossing the whole city for', TITLE_MAX_LENGTH),
};

export const LONG_COMMENT = extendText('Ask for the table by the window', COMMENT_MAX_LENGTH);
export const LONG_BODY = extendText('I have to tell you about this one', NOTE_MAX_LENGTH);

const url = `https://an-unusually-long-subdomain.of-an-equally-long-domain.example/${'path/'.repeat(40)}`;
const address = extendText('Travessa do Abarracamento de Peniche 1234', ADDRESS_MAX_LENGTH);

export const LONG_CATALOG = {
  [LONG_TITLES.film]: { kind: 'film', url: `${url}film` },
  [LONG_TITLES.book]: { kind: 'book', url: `${url}book` },
  [LONG_TITLES.link]: { kind: 'link', url, artwork: 'shapes/dusk' },
  [LONG_TITLES.restaurant]: {
    kind: 'restaurant',
    lat: 38.7125,
    lng: -9.1405,
    address,
    artwork: 'table/rose',
  },
  [LONG_TITLES.place]: { kind: 'place', lat: 38.7085, lng: -9.1475, address },
};
