export const raindropFormat = {
  columns: {
    title: ['title'],
    note: ['note'],
    excerpt: ['excerpt'],
    url: ['url'],
    directory: ['folder'],
    tags: ['tags'],
    created: ['created'],
    cover: ['cover'],
  },
  requiredFields: ['url', 'excerpt', 'created'],
  describeTable: () => ({ sourceName: 'Raindrop' }),
  mapRow: (row) => ({
    title: row.title,
    url: row.url,
    comments: [row.note],
    imageUrl: row.cover,
    createdDate: row.created,
    listTitles: [row.directory.replace(/^unsorted$/i, ''), ...row.tags.split(',')],
  }),
};
