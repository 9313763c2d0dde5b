import { losslessCompressPngSync } from '@napi-rs/image';
import { encode } from 'fast-png';

import { PALETTE_CHUNK_OFFSET } from '../../src/domain/map/tileFormat.js';
import { TILE_COLORS } from '../../src/theme/tileColors.js';

/** Tiles are drawn in these colours, which are far enough apart to classify antialiased pixels. */
export const KEY_COLORS = { land: '#000000', sea: '#0000FF', border: '#00FF00', text: '#FF0000' };

/** The 16 palette entries, each as [from, to, fraction]: a blend of two colour roles. */
const PALETTE_BLENDS = [
  ...[0, 1 / 3, 2 / 3, 1].map((fraction) => ['land', 'sea', fraction]),
  ...[1 / 3, 2 / 3, 1].map((fraction) => ['land', 'border', fraction]),
  ...[0.17, 0.34, 0.51, 0.68, 1].map((fraction) => ['land', 'text', fraction]),
  ...[0.23, 0.45, 0.68, 1].map((fraction) => ['sea', 'text', fraction]),
];
const BITS_PER_INDEX = 4;
/** A PNG chunk's length, type and checksum. */
const CHUNK_OVERHEAD_BYTES = 12;

/** A theme replaces the palette chunk, so compression must keep every index and the bit depth. */
const COMPRESSION_OPTIONS = {
  bitDepthReduction: false,
  colorTypeReduction: false,
  grayscaleReduction: false,
  paletteReduction: false,
};

const KEY_PALETTE = buildPalette(KEY_COLORS);
const paletteIndexCache = new Map();

/** Encodes a canvas drawn in KEY_COLORS as an indexed PNG with the light palette. */
export function encodeIndexedPng(canvas) {
  const { width, height } = canvas;
  const pixels = new Uint32Array(
    canvas.getContext('2d').getImageData(0, 0, width, height).data.buffer,
  );
  const data = new Uint8Array(pixels.length / 2);
  for (let index = 0; index < data.length; index += 1) {
    const leftIndex = getPaletteIndex(pixels[2 * index]);
    data[index] = (leftIndex << BITS_PER_INDEX) | getPaletteIndex(pixels[2 * index + 1]);
  }
  const png = encodePng({ width, height, data }, TILE_COLORS.light);
  return losslessCompressPngSync(png, COMPRESSION_OPTIONS);
}

export function encodePaletteChunk(colors) {
  const png = encodePng({ width: 2, height: 1, data: new Uint8Array(1) }, colors);
  const chunkLength = 3 * PALETTE_BLENDS.length + CHUNK_OVERHEAD_BYTES;
  return png.slice(PALETTE_CHUNK_OFFSET, PALETTE_CHUNK_OFFSET + chunkLength);
}

function encodePng(image, colors) {
  const palette = buildPalette(colors);
  return encode({ ...image, palette, channels: 1, depth: BITS_PER_INDEX });
}

function buildPalette(colors) {
  return PALETTE_BLENDS.map(([from, to, fraction]) => {
    const toChannels = parseHexColor(colors[to]);
    return parseHexColor(colors[from]).map((channel, index) =>
      Math.round(channel + (toChannels[index] - channel) * fraction),
    );
  });
}

function parseHexColor(hexColor) {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

/** `pixel` is little-endian RGBA. */
function getPaletteIndex(pixel) {
  const rgb = pixel & 0xffffff;
  if (!paletteIndexCache.has(rgb)) {
    const distances = KEY_PALETTE.map(([red, green, blue]) =>
      Math.hypot(red - (rgb & 0xff), green - ((rgb >> 8) & 0xff), blue - (rgb >> 16)),
    );
    paletteIndexCache.set(rgb, distances.indexOf(Math.min(...distances)));
  }
  return paletteIndexCache.get(rgb);
}
