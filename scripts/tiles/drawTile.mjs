import { createCanvas } from '@napi-rs/canvas';

import { LABEL_HEIGHT_PIXELS } from './cityLabels.mjs';
import { TILE_EXTENT } from './geography.mjs';
import { KEY_COLORS } from './palette.mjs';
import { TILE_SIZE_PIXELS } from '../../src/domain/map/tileFormat.js';

const PIXELS_PER_UNIT = TILE_SIZE_PIXELS / TILE_EXTENT;
const DETAIL_MIN_ZOOM = 3;
const LABEL_BASELINE_OFFSET_PIXELS = 13;
const GRID_CELL_PIXELS = TILE_SIZE_PIXELS / 4;
const GRID_LINE_PIXELS = 2;

export function drawSeaTile() {
  return createFilledCanvas(KEY_COLORS.sea);
}

/** Draws the tile that shows wherever no other tile is available. */
export function drawGridTile(colors) {
  const canvas = createFilledCanvas(colors.background);
  const context = canvas.getContext('2d');
  for (let offset = GRID_CELL_PIXELS / 2; offset < TILE_SIZE_PIXELS; offset += GRID_CELL_PIXELS) {
    context.rect(offset, 0, GRID_LINE_PIXELS, TILE_SIZE_PIXELS);
    context.rect(0, offset, TILE_SIZE_PIXELS, GRID_LINE_PIXELS);
  }
  Object.assign(context, { fillStyle: colors.text, globalAlpha: 0.075 });
  context.fill();
  return canvas;
}

/** Draws `tile` ({ z, x, y }) in KEY_COLORS. `labels` are those of its whole zoom level. */
export function drawWorldTile(tile, geography, labels) {
  const canvas = drawSeaTile();
  const context = canvas.getContext('2d');
  Object.assign(context, { lineJoin: 'round', lineCap: 'round', textAlign: 'center' });

  function getFeatures(layerName) {
    return geography[layerName].getTile(tile.z, tile.x, tile.y)?.features ?? [];
  }

  fillFeatures(context, getFeatures('land'), KEY_COLORS.land);
  if (tile.z >= DETAIL_MIN_ZOOM) {
    const rivers = getFeatures('rivers').filter(({ tags }) => tags.min_zoom <= tile.z);
    strokeFeatures(context, rivers, { color: KEY_COLORS.sea, width: 1.8, opacity: 0.8 });
    strokeFeatures(context, getFeatures('stateBorders'), {
      color: KEY_COLORS.border,
      width: 1.6,
      opacity: 0.4,
    });
  }
  fillFeatures(context, getFeatures('lakes'), KEY_COLORS.sea);
  strokeFeatures(context, getFeatures('countryBorders'), {
    color: KEY_COLORS.border,
    width: tile.z >= DETAIL_MIN_ZOOM ? 1.6 : 1,
    opacity: tile.z >= DETAIL_MIN_ZOOM ? 1 : 0.7,
  });
  drawLabels(context, tile, labels);
  return canvas;
}

function createFilledCanvas(color) {
  const canvas = createCanvas(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  return canvas;
}

function traceFeatures(context, features) {
  context.beginPath();
  for (const [[startX, startY], ...points] of features.flatMap(({ geometry }) => geometry)) {
    context.moveTo(startX * PIXELS_PER_UNIT, startY * PIXELS_PER_UNIT);
    for (const [x, y] of points) context.lineTo(x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT);
  }
}

function fillFeatures(context, features, color) {
  traceFeatures(context, features);
  Object.assign(context, { fillStyle: color, globalAlpha: 1 });
  context.fill('evenodd');
}

function strokeFeatures(context, features, { color, width, opacity }) {
  traceFeatures(context, features);
  Object.assign(context, { strokeStyle: color, lineWidth: width, globalAlpha: opacity });
  context.stroke();
}

function drawLabels(context, tile, labels) {
  for (const label of labels) {
    const x = label.x - tile.x * TILE_SIZE_PIXELS;
    const y = label.y - tile.y * TILE_SIZE_PIXELS;
    if (isNearTile(x, label.width) && isNearTile(y, LABEL_HEIGHT_PIXELS)) {
      drawLabel(context, { ...label, x, y });
    }
  }
}

function isNearTile(coordinate, marginPixels) {
  return coordinate >= -marginPixels && coordinate <= TILE_SIZE_PIXELS + marginPixels;
}

function drawLabel(context, { text, style, x, y }) {
  const baseline = y - LABEL_BASELINE_OFFSET_PIXELS;
  context.font = style.font;
  Object.assign(context, { strokeStyle: KEY_COLORS.land, lineWidth: 5, globalAlpha: 1 });
  context.strokeText(text, x, baseline);

  Object.assign(context, { fillStyle: KEY_COLORS.text, globalAlpha: style.opacity });
  context.fillText(text, x, baseline);
  context.beginPath();
  context.arc(x, y, style.dotRadius, 0, 2 * Math.PI);
  context.fill();
}
