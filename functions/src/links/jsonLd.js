import { load } from 'cheerio';

import { createPosition } from '../../shared/detection/maps/coordinates.js';

const SCHEMA_TYPES = {
  film: 'Movie MovieSeries TVSeries TVSeason TVEpisode',
  book: 'Book Audiobook BookSeries',
  song: 'MusicRecording MusicAlbum MusicRelease MusicComposition MusicPlaylist',
  restaurant: `Restaurant FoodEstablishment Bakery BarOrPub Brewery CafeOrCoffeeShop Distillery
    FastFoodRestaurant IceCreamShop Winery`,
  place: `Place TouristAttraction TouristDestination LandmarksOrHistoricalBuildings Museum ArtGallery
    Park Beach Zoo Aquarium Hotel Hostel LodgingBusiness BedAndBreakfast Campground Resort`,
  link: 'Article NewsArticle BlogPosting Recipe PodcastEpisode PodcastSeries',
};
const KINDS_BY_SCHEMA_TYPE = new Map(
  Object.entries(SCHEMA_TYPES).flatMap(([kind, types]) =>
    types.split(/\s+/).map((type) => [type, kind]),
  ),
);
const ADDRESS_PROPERTIES = [
  'streetAddress',
  'addressLocality',
  'addressRegion',
  'postalCode',
  'addressCountry',
];
const WRAPPER_PATTERN = /(?:\/\* ?|\/\/ ?)?(?:<!\[CDATA\[|\]\]>|<!--|-->)(?: ?\*\/)?/g;
const VALUE_MAX_LENGTH = 1000;

function listValues(value) {
  return [value ?? []].flat();
}

function parseEntities(scriptText) {
  try {
    // Many sites leave raw line breaks inside strings, which JSON does not allow.
    const json = JSON.parse(scriptText.replace(/\s+/g, ' ').replace(WRAPPER_PATTERN, ''));
    return listValues(json)
      .flatMap((entity) => [entity, ...listValues(entity?.['@graph'])])
      .flatMap((entity) => [entity, entity?.mainEntity]);
  } catch (error) {
    // A malformed block counts as absent, and the page's other metadata still applies.
    if (error instanceof SyntaxError) return [];
    throw error;
  }
}

function findEntityKind(entity) {
  return listValues(entity?.['@type'])
    .filter((type) => typeof type === 'string')
    .map((type) => KINDS_BY_SCHEMA_TYPE.get(type.split(/[/:]/).pop()))
    .find(Boolean);
}

/** Reads a value that schema.org allows as a string, as an object with `key`, or as a list. */
function readString(value, key) {
  const [firstValue] = listValues(value);
  return [firstValue, firstValue?.[key]].find((candidate) => typeof candidate === 'string') ?? '';
}

// HTML parsers leave the entities in a script undecoded, and sites write them there anyway.
function readText(value, key) {
  return load(readString(value, key).slice(0, VALUE_MAX_LENGTH), null, false).text().trim();
}

function readAddress(value) {
  const [address] = listValues(value);
  const parts = ADDRESS_PROPERTIES.map((property) => readText(address?.[property], 'name'));
  return [...new Set(parts)].filter(Boolean).join(', ') || readText(address, 'name');
}

function readNumber(value) {
  return typeof value === 'number'
    ? value
    : Number.parseFloat(readString(value, '@value').replace(',', '.'));
}

/**
 * Returns `{ kind, name, imageUrl, position, address }` of the first top-level entity with a known
 * type, or `{}`. Nested entities, such as the film that an article reviews, do not count.
 */
export function readJsonLd($) {
  const entity = $('script[type="application/ld+json"]')
    .toArray()
    .flatMap((script) => parseEntities($(script).text()))
    .find(findEntityKind);
  if (!entity) return {};

  const { latitude, longitude } = entity.geo ?? entity;
  return {
    kind: findEntityKind(entity),
    name: readText(entity.name, '@value'),
    imageUrl: readString(entity.image, 'url'),
    position: createPosition(readNumber(latitude), readNumber(longitude)),
    address: readAddress(entity.address),
  };
}
