import { assertRowCountWithinLimit } from './errors';
import { mapInSteps } from '../steps';
import { googleFeatureFormat } from './formats/googleMaps';
import { mapstrFeatureFormat } from './formats/mapstr';

/** Any other named points, which include Takeout's labelled places and a Findling export's. */
const plainFeatureFormat = {
  sourceName: 'GeoJSON',
  getFields: ({ name, title, address, url, description, kind, date }) => ({
    name: name ?? title,
    address,
    url,
    description,
    kind,
    date,
  }),
  mapFields: (fields) => ({
    kind: fields.kind === 'restaurant' ? 'restaurant' : 'place',
    title: fields.name,
    url: fields.url,
    isUrlOptional: true,
    address: fields.address,
    comments: [fields.description],
    createdDate: fields.date,
  }),
};

function findFeatureFormat(features) {
  const format = [googleFeatureFormat, mapstrFeatureFormat].find(({ identifyingProperties }) =>
    features.some((feature) => identifyingProperties.some((name) => feature?.properties?.[name])),
  );
  return format ?? plainFeatureFormat;
}

function convertToText(value) {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function mapFeature(format, feature) {
  const properties = feature?.properties ?? {};
  const fields = format.getFields(properties);
  for (const name of Object.keys(fields)) fields[name] = convertToText(fields[name]);

  const coordinates = feature?.geometry?.coordinates;
  return {
    ...format.mapFields(fields, properties),
    lng: convertToText(coordinates?.[0]),
    lat: convertToText(coordinates?.[1]),
    skipReason: Array.isArray(coordinates?.[0])
      ? 'It’s a line or an area, not a single place.'
      : null,
  };
}

export function* readGeoJson(fileName, { features }) {
  assertRowCountWithinLimit(fileName, features.length);
  const format = findFeatureFormat(features);
  const entries = yield* mapInSteps(features, (feature, index) => ({
    rowNumber: index + 1,
    ...mapFeature(format, feature),
  }));
  return { sourceName: format.sourceName, entries };
}
