export const scenes = ['Library', 'Map', 'Circle', 'Profile'].map((tabName) => ({
  name: `overview-${tabName.toLowerCase()}`,
  login: 'ana',
  prepare: ({ tapControl }) => tapControl(tabName),
}));
