// This file has no imports, so that Node scripts can read it.

export const LOGO_VIEW_BOX_SIZE = 64;

/** A map pin that ends as a bookmark. The hole winds backwards, so either fill rule cuts it out. */
export const LOGO_PATH =
  'M32 7a19 19 0 0 1 19 19v28.6a2 2 0 0 1-3.2 1.6L32 44.5 16.2 56.2a2 2 0 0 1-3.2-1.6V26A19 19 0 0 1 32 7Z' +
  'M32 19a7 7 0 0 0 0 14 7 7 0 0 0 0-14Z';
