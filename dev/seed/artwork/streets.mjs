import { drawBirds, drawSun } from './landscapes.mjs';
import {
  drawArch,
  drawBackground,
  drawCircle,
  drawGradient,
  drawGrid,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
  HEIGHT,
  WIDTH,
} from './svg.mjs';

const TRAM_YELLOW = '#F6BE2C';
const ROOF_RED = '#C8502F';

function drawHouse({ paper, glow, light, deep, ink }, random) {
  return [
    drawRect(0, 0, 170, 320, random.pickElement([paper, paper, glow, light])),
    drawRect(136, 0, 34, 320, ink, { opacity: 0.16 }),
    drawRect(0, 0, 170, 12, ink, { opacity: 0.16 }),
    drawPath('M-8 2L26 -44H144L178 2Z', ROOF_RED),
    drawGrid(3, 3, (column, row) => drawArch(18 + column * 40, 34 + row * 66, 22, 40, deep)),
  ];
}

export function drawRooftops(palette, random) {
  const { paper, glow, light, mid, deep } = palette;
  return [
    drawGradient(0, 420, [mid, light, glow]),
    drawSun(590, 300, 76, paper),
    drawGradient(400, HEIGHT - 400, [mid, deep]),
    drawBirds(330, 170, deep),
    drawGrid(6, 4, (column, row) => {
      const x = column * 164 - (row % 2) * 80 - 30;
      const y = 330 + row * 160 + column * 40 + random.pickNumber(-26, 26);
      return drawGroup(`translate(${x} ${y})`, drawHouse(palette, random));
    }),
  ];
}

export function drawSkyline({ paper, glow, accent, light, mid, deep, ink }, random) {
  function drawTower(x, y, color) {
    return [
      drawRect(x, y, 104, HEIGHT - y, color),
      drawRect(x + 20, y - 18, 40, 20, color),
      drawGrid(3, 3, (column, row) =>
        drawRect(x + 17 + column * 27, y + 22 + row * 34, 15, 18, glow, {
          opacity: random.pickElement([0.08, 0.08, 0.95]),
        }),
      ),
    ];
  }

  return [
    drawGradient(0, 640, [mid, light, glow]),
    drawSun(random.pickNumber(260, 340), 330, 140, accent),
    drawPath('M596 90L604 230H622V262H608L640 640H552L584 262H570V230H588Z', paper),
    [mid, deep, ink].map((color, layer) =>
      drawSeries(9, (index) =>
        drawTower(index * 103 - layer * 37, 420 + layer * 78 + random.pickNumber(-56, 34), color),
      ),
    ),
  ];
}

export function drawArches({ paper, glow, accent, light, mid, deep, ink }) {
  return [
    drawBackground(ink),
    [deep, mid, light, glow].map((color, index) =>
      drawArch(40 + index * 72, 50 + index * 72, 720 - index * 144, 630 - index * 72, color),
    ),
    drawCircle(440, 400, 56, paper),
    drawPath('M256 680H544L700 960H100Z', deep, { opacity: 0.55 }),
    drawCircle(364, 512, 19, ink),
    drawPath('M348 536H380L394 636H376L372 682H356L352 636H334Z', ink),
    drawRect(392, 596, 22, 28, accent, { rx: 4 }),
  ];
}

export function drawTram(palette, random) {
  const { paper, glow, light, mid, deep, ink } = palette;
  return [
    drawGradient(0, 700, [mid, light, paper]),
    ['translate(-70 200)', 'translate(600 250)'].map((transform) =>
      drawGroup(`${transform} scale(1.6)`, drawHouse(palette, random)),
    ),
    drawGradient(680, HEIGHT - 680, [deep, ink, ink]),
    drawStroke('M330 684L210 960M470 684L590 960', mid, 7, { opacity: 0.35 }),
    drawStroke('M0 110Q400 170 800 90M400 262L440 136', ink, 5),
    drawRect(290, 640, 220, 52, ink, { rx: 12 }),
    drawRect(250, 270, 300, 240, paper, { rx: 48 }),
    drawRect(346, 236, 108, 52, ink, { rx: 10 }),
    drawRect(364, 255, 72, 14, glow, { rx: 7 }),
    drawPath('M250 470H550V620Q550 656 514 656H286Q250 656 250 620Z', TRAM_YELLOW),
    drawRect(250, 306, 300, 16, TRAM_YELLOW),
    drawSeries(3, (index) => drawRect(270 + index * 90, 338, 80, 116, deep, { rx: 12 })),
    drawCircle(400, 556, 28, paper, { stroke: ink, strokeWidth: 8 }),
    drawRect(240, 616, 320, 14, ink, { rx: 7 }),
  ];
}

export function drawStorefront({ paper, glow, accent, light, mid, deep, ink }) {
  return [
    drawBackground(light),
    drawSeries(3, (index) => [
      drawRect(120 + index * 210, 40, 140, 190, deep, { stroke: paper, strokeWidth: 14 }),
      drawStroke(`M${190 + index * 210} 44v182m-66 -110h132`, paper, 7),
    ]),
    drawRect(80, 330, 640, 490, deep),
    drawRect(120, 470, 350, 260, glow, { rx: 8 }),
    drawGrid(4, 2, (column, row) =>
      drawArch(140 + column * 80, 546 + row * 100, 68, 42, row ? accent : ROOF_RED),
    ),
    drawStroke('M124 592H466M124 692H466', ink, 9),
    drawRect(520, 470, 160, 350, ink, { rx: 8 }),
    drawArch(548, 510, 104, 160, glow),
    drawCircle(544, 710, 8, glow),
    drawSeries(9, (index) =>
      drawPath(
        `M${76 + index * 72} 300h72L${120 + index * 80} 430a40 40 0 0 1 -80 0Z`,
        index % 2 ? paper : accent,
      ),
    ),
    drawRect(0, 820, WIDTH, 140, paper),
    drawSeries(3, (row) =>
      drawStroke(`M-20 ${856 + row * 44}q50 -24 100 0${'t100 0'.repeat(8)}`, mid, 14),
    ),
  ];
}
