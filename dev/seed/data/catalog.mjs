import { LONG_CATALOG } from './longText.mjs';
import { PLACES } from './places.mjs';
import { WORKS } from './works.mjs';

/** Everything that a seeded person can save, by title. */
export const CATALOG = { ...WORKS, ...PLACES, ...LONG_CATALOG };
