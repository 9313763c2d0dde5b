import {
  drawCircle,
  drawGradient,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
  HEIGHT,
  WIDTH,
} from './svg.mjs';

export function drawSun(x, y, radius, color) {
  return [
    drawCircle(x, y, radius * 1.9, color, { opacity: 0.1 }),
    drawCircle(x, y, radius * 1.4, color, { opacity: 0.18 }),
    drawCircle(x, y, radius, color),
  ];
}

export function drawBirds(x, y, color) {
  return ['translate(0 0)', 'translate(70 -36) scale(.75)', 'translate(96 26) scale(.6)'].map(
    (transform) =>
      drawGroup(`translate(${x} ${y}) ${transform}`, [
        drawStroke('M-26 0q14 -14 26 4q12 -18 26 -4', color, 5),
      ]),
  );
}

export function drawSea({ paper, glow, accent, light, mid, deep, ink }, random) {
  const horizonY = 520;
  const sunX = random.pickNumber(440, 540);
  return [
    drawGradient(0, horizonY, [mid, light, glow]),
    drawSun(sunX, horizonY - 70, 130, paper),
    drawSeries(4, (index) =>
      drawRect(random.pickNumber(-80, 620), 130 + index * 74, 280, 22, paper, {
        rx: 11,
        opacity: 0.3,
      }),
    ),
    drawPath(`M0 ${horizonY}V430q70 -26 130 22t150 68Z`, deep, { opacity: 0.6 }),
    drawGradient(horizonY, HEIGHT - horizonY, [mid, deep, ink]),
    drawSeries(7, (index) => {
      const width = 270 - index * 32;
      const x = sunX - width / 2 + random.pickNumber(-22, 22);
      return drawRect(x, horizonY + 14 + index * 24, width, 9, glow, {
        rx: 5,
        opacity: 1 - index / 8,
      });
    }),
    drawGroup(`translate(${sunX - 250} 610)`, [
      drawPath('M0 -14V-210Q84 -110 92 -14Z', paper),
      drawPath('M-12 -14V-170L-84 -14Z', accent),
      drawPath('M-96 0H108L74 34H-66Z', ink),
    ]),
  ];
}

function drawCypress(x, y, scale, color) {
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawPath('M0 -200C26 -140 44 -30 6 -6V30H-6V-6C-44 -30 -26 -140 0 -200Z', color),
  ]);
}

export function drawHills({ paper, glow, light, mid, deep, ink }, random) {
  return [
    drawGradient(0, 600, [light, glow, paper]),
    drawSun(random.pickNumber(260, 340), 330, 110, paper),
    drawBirds(540, 220, deep),
    drawPath('M0 470Q160 370 380 450T800 400V960H0Z', light),
    drawPath('M0 560Q220 590 430 500T800 520V960H0Z', mid),
    drawRect(500, 420, 96, 64, paper),
    drawPath('M488 422L548 384L608 422Z', deep),
    drawRect(538, 448, 20, 36, deep),
    drawCypress(636, 470, 0.7, deep),
    drawCypress(680, 478, 0.52, deep),
    drawPath('M0 590Q200 520 420 620T800 610V960H0Z', deep),
    drawCypress(110, 690, 1.5, ink),
    drawCypress(196, 690, 1.1, ink),
    drawPath('M0 690Q260 660 480 710T800 690V960H0Z', ink),
  ];
}

export function drawMountains({ paper, glow, light, mid, deep, ink }, random) {
  return [
    drawGradient(0, 620, [mid, glow, paper]),
    drawSun(random.pickNumber(300, 520), 290, 84, paper),
    [light, mid, deep, ink].map((color, layer) => {
      const ridgePoints = drawSeries(9, (index) => {
        const peakHeight = (index + layer) % 2 ? random.pickNumber(50, 140 - layer * 22) : 0;
        const x = index * 125 - 100 + random.pickNumber(-30, 30);
        return `${x} ${440 + layer * 90 - peakHeight + random.pickNumber(-16, 16)}`;
      });
      return drawPath(`M0 ${HEIGHT}L${ridgePoints.join('L')}L${WIDTH} ${HEIGHT}Z`, color);
    }),
    drawBirds(140, 210, ink),
  ];
}

export function drawLighthouse({ paper, glow, accent, light, mid, deep, ink }, random) {
  return [
    drawGradient(0, 700, [ink, deep, mid, light]),
    drawSeries(40, () =>
      drawCircle(random.pickNumber(0, WIDTH), random.pickNumber(0, 440), 2.5, paper),
    ),
    drawPath('M500 262L0 130V380Z', glow, { opacity: 0.4 }),
    drawGradient(700, HEIGHT - 700, [deep, ink]),
    drawSeries(4, (index) =>
      drawStroke(`M${(index % 2) * 70 - 20} ${740 + index * 52}q30 -18 60 0t60 0t60 0`, light, 6),
    ),
    drawPath('M460 300H540L570 680H430Z', paper),
    drawPath('M454 376H546L552 452H448ZM442 528H558L564 604H436Z', accent),
    drawSun(500, 262, 36, glow),
    drawPath('M452 234L500 184L548 234ZM444 290H556V308H444Z', ink),
    drawPath('M190 960L290 770L360 740L400 668H610L690 720L800 700V960Z', ink),
  ];
}
