import {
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
} from './svg.mjs';

export function drawTiles({ paper, glow, light, mid, deep }) {
  const tileQuarter = [
    drawPath('M0 -24C-46 -60 -22 -96 0 -122C22 -96 46 -60 0 -24Z', deep),
    drawPath('M0 -48C-14 -64 -8 -78 0 -90C8 -78 14 -64 0 -48Z', light),
    drawPath('M134 134H66A68 68 0 0 1 134 66Z', mid),
    drawPath('M134 134H100A34 34 0 0 1 134 100Z', glow),
    drawStroke('M30 30L56 56', mid, 8),
    drawCircle(68, 68, 9, deep),
  ];
  return [
    drawBackground(paper),
    drawGrid(3, 5, (column, row) =>
      drawGroup(`translate(${132 + column * 268} ${row * 268 - 56})`, [
        drawSeries(4, (index) => drawGroup(`rotate(${index * 90})`, tileQuarter)),
        drawCircle(0, 0, 17, glow, { stroke: deep, strokeWidth: 5 }),
        drawRect(-134, -134, 268, 268, 'none', { stroke: light, strokeWidth: 3 }),
      ]),
    ),
  ];
}

export function drawWaves({ paper, glow, accent, light, mid, deep, ink }) {
  return [
    drawBackground(paper),
    drawCircle(520, 270, 150, accent),
    [glow, light, accent, paper, mid, deep, ink].map((color, index) =>
      drawPath(
        `M${-40 - index * 52} ${340 + index * 82}q100 -96 200 0${'t200 0'.repeat(6)}V${HEIGHT}H-400Z`,
        color,
      ),
    ),
  ];
}

const SHAPE_OUTLINES = [
  'M-100 -100H100A200 200 0 0 1 -100 100Z',
  'M-100 0A100 100 0 0 1 100 0ZM-100 100A100 100 0 0 1 100 100Z',
  'M-72 0A72 72 0 0 1 72 0A72 72 0 0 1 -72 0Z',
  'M-100 100Q-100 -100 100 -100Q100 100 -100 100Z',
];

export function drawShapes({ paper, glow, accent, light, mid, deep, ink }, random) {
  return drawGrid(4, 5, (column, row) => {
    const colors = [
      random.pickElement([paper, glow, light]),
      random.pickElement([accent, mid, deep, ink]),
    ];
    if ((column + row) % 2) colors.reverse();
    const angle = random.pickElement([0, 90, 180, 270]);
    return drawGroup(`translate(${100 + column * 200} ${80 + row * 200}) rotate(${angle})`, [
      drawRect(-100, -100, 200, 200, colors[0]),
      drawPath(random.pickElement(SHAPE_OUTLINES), colors[1]),
    ]);
  });
}

function drawBranch(color) {
  return [
    drawStroke('M0 200V-640', color, 7),
    drawGrid(2, 8, (side, index) =>
      drawPath('M0 0Q-52 -84 0 -170Q52 -84 0 0Z', color, {
        transform: `translate(0 ${-index * 88 - side * 26}) rotate(${(side ? 1 : -1) * (58 - index * 4)}) scale(${1 - index * 0.05})`,
      }),
    ),
  ];
}

export function drawLeaves({ paper, glow, accent, light, mid, deep, ink }, random) {
  return [
    drawGradient(0, HEIGHT, [deep, ink]),
    drawGroup('translate(60 700) rotate(6)', drawBranch(mid)),
    drawGroup('translate(760 720) rotate(-10)', drawBranch(mid)),
    drawGroup('translate(330 930) rotate(9) scale(1.1)', drawBranch(light)),
    drawGrid(2, 3, (column, row) => {
      const x = 200 + column * 390 + random.pickNumber(-50, 50);
      const y = 200 + row * 250 + column * 80 + random.pickNumber(-30, 30);
      return [
        drawCircle(x, y, 54, (column + row) % 2 ? accent : glow),
        drawStroke(`M${x - 34} ${y - 8}a36 36 0 0 1 24 -26`, paper, 7, { opacity: 0.6 }),
      ];
    }),
  ];
}
