export const pocketFormat = {
  columns: {
    title: ['title'],
    url: ['url'],
    timeAdded: ['time_added'],
    tags: ['tags'],
    status: ['status'],
  },
  requiredFields: ['url', 'timeAdded'],
  describeTable: () => ({ sourceName: 'Pocket' }),
  mapRow: (row) => ({
    title: row.title,
    url: row.url,
    createdDate: row.timeAdded,
    isDone: row.status.toLowerCase() === 'archive',
    listTitles: row.tags.split('|'),
  }),
};
