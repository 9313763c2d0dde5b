import {
  drawBackground,
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRing,
  drawSeries,
  drawStroke,
  HEIGHT,
  WIDTH,
} from './svg.mjs';

const PORCELAIN = '#FFFCF5';

function drawPlate(x, y, radius, { deep, ink }) {
  return [
    drawCircle(x + 14, y + 20, radius, ink, { opacity: 0.28 }),
    drawCircle(x, y, radius, PORCELAIN),
    drawRing(x, y, radius * 0.93, deep, 6),
    drawRing(x, y, radius * 0.74, ink, 3, { opacity: 0.1 }),
  ];
}

function drawSardine(transform) {
  return drawGroup(transform, [
    drawPath('M-190 0Q-90 -76 140 -8L196 -42L180 0L196 42L140 8Q-90 76 -190 0Z', '#B7C7D1'),
    drawPath('M-190 0Q-90 -76 140 -8L196 -42L180 0Q-20 -12 -190 0Z', '#3E5F7D'),
    drawStroke('M-118 -26q18 26 0 54', '#22384D', 4),
    drawCircle(-148, -2, 7, '#22384D', { stroke: PORCELAIN, strokeWidth: 4 }),
    drawSeries(5, (index) => drawCircle(-76 + index * 34, 6, 4, '#3E5F7D')),
  ]);
}

function drawLemonSlice(x, y) {
  return drawGroup(`translate(${x} ${y})`, [
    drawCircle(0, 0, 52, '#FFF6CF', { stroke: '#F2BE22', strokeWidth: 9 }),
    drawSeries(8, (index) =>
      drawPath('M7 0L39 -13Q44 0 39 13Z', '#F8D648', { transform: `rotate(${index * 45})` }),
    ),
  ]);
}

export function drawTable(palette) {
  const { paper, mid, ink } = palette;
  return [
    drawBackground(paper),
    drawSeries(8, (index) => [
      drawRect(index * 128 - 16, 0, 64, HEIGHT, mid, { opacity: 0.62 }),
      drawRect(0, index * 128, WIDTH, 64, mid, { opacity: 0.62 }),
    ]),
    drawPlate(400, 480, 290, palette),
    drawGroup('translate(400 480) rotate(-28)', [
      drawSardine('translate(0 -96) scale(.92)'),
      drawSardine('scale(-1.08 1.08)'),
      drawSardine('translate(0 96) scale(.92)'),
    ]),
    drawLemonSlice(510, 640),
    drawLemonSlice(110, 810),
    drawCircle(700, 164, 88, ink, { opacity: 0.22 }),
    drawCircle(690, 150, 88, PORCELAIN, { opacity: 0.8 }),
    drawCircle(690, 150, 68, '#7A1730'),
    drawStroke('M644 138a48 48 0 0 1 36 -34', PORCELAIN, 7, { opacity: 0.6 }),
  ];
}

function drawCustardTart(x, y, random) {
  return [
    drawCircle(x, y, 104, '#C9843B'),
    drawRing(x, y, 92, '#E7B469', 9),
    drawCircle(x, y, 78, '#F8CE4E'),
    drawSeries(9, () =>
      drawCircle(
        x + random.pickNumber(-42, 42),
        y + random.pickNumber(-42, 42),
        random.pickNumber(7, 20),
        '#7A3A14',
        {
          opacity: random.pickNumber(0.3, 0.85),
        },
      ),
    ),
  ];
}

export function drawCoffee(palette, random) {
  const { paper, mid, deep, ink } = palette;
  return [
    drawBackground(deep),
    drawCircle(400, 480, 520, mid),
    drawPath('M0 250L420 0H640L0 380ZM0 470L800 0V150L0 620Z', paper, { opacity: 0.13 }),
    drawPlate(300, 360, 210, palette),
    drawCircle(312, 376, 134, ink, { opacity: 0.2 }),
    drawRect(410, 338, 86, 44, deep, { rx: 22, transform: 'rotate(-24 300 360)' }),
    drawCircle(300, 360, 132, PORCELAIN),
    drawCircle(300, 360, 106, '#B9773E', { stroke: '#6B3A1B', strokeWidth: 12 }),
    drawPath('M300 426C196 360 250 276 300 328C350 276 404 360 300 426Z', '#FBEBD2'),
    drawPlate(550, 680, 165, palette),
    drawCustardTart(550, 680, random),
    drawStroke('M130 800L256 690', paper, 14),
    drawStroke('M256 690L280 669', paper, 48),
  ];
}

export function drawRecord({ paper, glow, accent, light, mid, deep, ink }) {
  return [
    [glow, light, mid, deep].map((color, index) => drawRect(0, index * 240, WIDTH, 240, color)),
    drawCircle(414, 500, 320, ink, { opacity: 0.3 }),
    drawCircle(400, 480, 320, '#17161A'),
    drawSeries(11, (index) => drawRing(400, 480, 140 + index * 16, paper, 1.5, { opacity: 0.16 })),
    drawPath('M400 480L560 203A320 320 0 0 1 677 320ZL240 757A320 320 0 0 1 123 640Z', paper, {
      opacity: 0.12,
    }),
    drawCircle(400, 480, 116, accent),
    drawPath('M284 480a116 116 0 0 1 232 0Z', paper),
    drawCircle(400, 480, 11, ink),
    drawStroke('M730 150L716 520L610 640', paper, 13, { strokeLinejoin: 'round' }),
    drawStroke('M618 631L586 667', paper, 34),
    drawCircle(730, 150, 36, ink, { stroke: paper, strokeWidth: 12 }),
  ];
}
