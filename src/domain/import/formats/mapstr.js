const FOOD_ICONS = ['restaurant', 'cafe', 'bar', 'bakery', 'pizza', 'fastfood', 'soup', 'beer'];

function mapPlace({ name, address, icon, comment }, listTitles) {
  return {
    kind: FOOD_ICONS.includes(icon.toLowerCase()) ? 'restaurant' : 'place',
    title: name,
    isUrlOptional: true,
    address,
    comments: [comment],
    listTitles,
    matchKey: `${name}|${address}`,
  };
}

export const mapstrTableFormat = {
  columns: {
    name: ['name'],
    address: ['address'],
    icon: ['icon'],
    comment: ['userComment'],
    tags: ['tags'],
  },
  requiredFields: ['name', 'address', 'icon'],
  // Mapstr sends the same places twice, and only its GeoJSON has their coordinates.
  describeTable: () => ({ sourceName: 'Mapstr', isSupplement: true }),
  mapRow: (row) => mapPlace(row, row.tags.split(/[#,;|]/)),
};

export const mapstrFeatureFormat = {
  sourceName: 'Mapstr',
  identifyingProperties: ['icon', 'userComment'],
  getFields: ({ name, address, icon, userComment }) => ({
    name,
    address,
    icon,
    comment: userComment,
  }),
  mapFields: (fields, { tags }) =>
    mapPlace(fields, Array.isArray(tags) ? tags.map((tag) => String(tag?.name ?? '')) : []),
};
