import { createPosition } from '../../shared/detection/maps/coordinates.js';

// Types match exactly: `video.other` is any clip, and `books.author` is a person.
const OPEN_GRAPH_TYPES = {
  film: ['video.movie', 'video.tv_show', 'video.episode', 'movie', 'tv_show'],
  book: ['book', 'books.book'],
  song: ['music.song', 'music.album', 'music.playlist', 'song', 'album'],
  restaurant: ['restaurant', 'restaurant.restaurant', 'cafe', 'bar'],
  place: ['place', 'landmark', 'hotel'],
};
const POSITION_PREFIXES = ['place:location:', 'og:'];
const ADDRESS_PREFIXES = ['restaurant:contact_info:', 'business:contact_data:', 'og:'];
const ADDRESS_PROPERTIES = ['street_address', 'locality', 'region', 'postal_code', 'country_name'];

function readMetaTags($) {
  const tags = new Map();
  for (const { attribs } of $('meta[content]').toArray()) {
    const name = (attribs.property ?? attribs.name ?? '').toLowerCase().replaceAll('-', '_');
    const content = attribs.content.trim();
    if (content && !tags.has(name)) tags.set(name, content);
  }
  return tags;
}

function readPosition(tags, prefix) {
  return createPosition(
    Number(tags.get(`${prefix}latitude`)),
    Number(tags.get(`${prefix}longitude`)),
  );
}

function readAddress(tags, prefix) {
  return ADDRESS_PROPERTIES.map((property) => tags.get(prefix + property))
    .filter(Boolean)
    .join(', ');
}

/** Returns `{ kind, title, siteName, imageUrl, position, address }`, each possibly undefined. */
export function readOpenGraph($) {
  const tags = readMetaTags($);
  const type = tags.get('og:type')?.toLowerCase();
  return {
    kind: Object.keys(OPEN_GRAPH_TYPES).find((kind) => OPEN_GRAPH_TYPES[kind].includes(type)),
    title: tags.get('og:title') ?? tags.get('twitter:title'),
    siteName: tags.get('og:site_name'),
    imageUrl: tags.get('og:image:secure_url') ?? tags.get('og:image') ?? tags.get('twitter:image'),
    position: POSITION_PREFIXES.map((prefix) => readPosition(tags, prefix)).find(Boolean),
    address: ADDRESS_PREFIXES.map((prefix) => readAddress(tags, prefix)).find(Boolean),
  };
}
