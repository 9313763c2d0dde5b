import { drawHills, drawLighthouse, drawMountains, drawSea } from './landscapes.mjs';
import { drawCoverLettering, drawPosterLettering } from './lettering.mjs';
import { PALETTES } from './palettes.mjs';
import { drawLeaves, drawShapes, drawTiles, drawWaves } from './patterns.mjs';
import { createRandom } from './random.mjs';
import { drawCoffee, drawRecord, drawTable } from './stillLifes.mjs';
import { drawArches, drawRooftops, drawSkyline, drawStorefront, drawTram } from './streets.mjs';
import { drawElement, HEIGHT, WIDTH } from './svg.mjs';

const COMPOSITIONS = {
  arches: drawArches,
  coffee: drawCoffee,
  hills: drawHills,
  leaves: drawLeaves,
  lighthouse: drawLighthouse,
  mountains: drawMountains,
  record: drawRecord,
  rooftops: drawRooftops,
  sea: drawSea,
  shapes: drawShapes,
  skyline: drawSkyline,
  storefront: drawStorefront,
  table: drawTable,
  tiles: drawTiles,
  tram: drawTram,
  waves: drawWaves,
};

const LETTERING_BY_KIND = { film: drawPosterLettering, book: drawCoverLettering };

/** Returns an SVG document for `artwork` ("composition/palette"). Films and books carry a title. */
export function drawArtwork({ artwork, kind, title, creator }) {
  const [compositionName, paletteName] = artwork.split('/');
  const palette = PALETTES[paletteName];
  return drawElement('svg', { xmlns: 'http://www.w3.org/2000/svg', width: WIDTH, height: HEIGHT }, [
    COMPOSITIONS[compositionName](palette, createRandom(artwork)),
    LETTERING_BY_KIND[kind]?.({ title, creator }, palette) ?? [],
  ]);
}
