// This file has no imports, so that Node scripts can read it.

/** By theme name. After a change, run `npm run build:tiles`. */
export const TILE_COLORS = {
  dark: { land: '#2F3442', sea: '#0A111E', border: '#6C7389', text: '#F4EFE6' },
  light: { land: '#F4EFE6', sea: '#B7CED3', border: '#B3A283', text: '#14161D' },
};
