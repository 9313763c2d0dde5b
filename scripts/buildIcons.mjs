// Draws the PNGs that app.config.js names.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors.js';
import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from '../src/theme/logo.js';

// Android uses only the alpha channel of these icons.
const MASK_COLOR = '#FFFFFF';

// Shapes are drawn around the origin of a canvas that is 100 units wide.
function drawLogo({ size, color }) {
  const transform = `translate(${-size / 2} ${-size / 2}) scale(${size / LOGO_VIEW_BOX_SIZE})`;
  return `<path d="${LOGO_PATH}" fill="${color}" transform="${transform}"/>`;
}

function drawBackground(color) {
  return `<rect x="-50" y="-50" width="100" height="100" fill="${color}"/>`;
}

function drawSplash(colors) {
  return `
    <g fill="none" stroke="${colors.textMuted}">
      <circle r="48" stroke-width="0.55"/>
      <circle r="45" stroke-width="0.3" opacity="0.7"/>
    </g>
    ${drawLogo({ size: 54, color: colors.accent })}`;
}

const ICONS = [
  {
    name: 'icon',
    // The App Store refuses an icon with an alpha channel.
    isOpaque: true,
    shapes:
      drawBackground(DARK_COLORS.background) + drawLogo({ size: 76, color: DARK_COLORS.accent }),
  },
  // A launcher may crop an adaptive icon to a circle of 61 units.
  { name: 'adaptive-foreground', shapes: drawLogo({ size: 48, color: DARK_COLORS.accent }) },
  { name: 'adaptive-monochrome', shapes: drawLogo({ size: 48, color: MASK_COLOR }) },
  { name: 'notification', sizePixels: 96, shapes: drawLogo({ size: 108, color: MASK_COLOR }) },
  { name: 'splash-dark', shapes: drawSplash(DARK_COLORS) },
  { name: 'splash-light', shapes: drawSplash(LIGHT_COLORS) },
];

async function writeIcon({ name, shapes, sizePixels = 1024, isOpaque = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
    viewBox="-50 -50 100 100">${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (isOpaque) image.removeAlpha();
  const outputPath = fileURLToPath(new URL(`../assets/icons/${name}.png`, import.meta.url));
  const { size } = await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(`${name}.png: ${size} bytes`);
}

for (const icon of ICONS) await writeIcon(icon);
