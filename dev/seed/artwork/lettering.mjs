// Text stays inside the central square, which is what a thumbnail shows.
import { drawElement, drawRect, HEIGHT, WIDTH } from './svg.mjs';

const SANS_FONTS = "Futura, 'URW Gothic', 'Century Gothic', sans-serif";
const SERIF_FONTS = 'Palatino, P052, Georgia, serif';

function drawCenteredText(text, y, attributes) {
  return drawElement('text', { x: WIDTH / 2, y, textAnchor: 'middle', ...attributes }, [text]);
}

function drawCreator(creator, y, fill) {
  const attributes = {
    fill,
    fontFamily: SANS_FONTS,
    fontSize: 22,
    fontWeight: 600,
    letterSpacing: 6,
  };
  return drawCenteredText(creator.toUpperCase(), y, attributes);
}

export function drawPosterLettering({ title, creator }, { paper, glow }) {
  return [
    drawCenteredText(title.toUpperCase(), 800, {
      fill: paper,
      fontFamily: SANS_FONTS,
      fontSize: Math.min(84, 940 / title.length),
      fontWeight: 700,
      letterSpacing: 6,
    }),
    drawCreator(creator, 850, glow),
  ];
}

export function drawCoverLettering({ title, creator }, { paper, deep, ink }) {
  const lineHeight = 68;
  const lines = title.match(/\S.{0,11}(?=\s|$)/g);
  const labelHeight = 150 + lines.length * lineHeight;
  const labelY = 150;
  return [
    drawRect(0, 0, 34, HEIGHT, ink, { opacity: 0.35 }),
    drawRect(34, 0, 5, HEIGHT, paper, { opacity: 0.3 }),
    drawRect(156, labelY + 8, 500, labelHeight, ink, { opacity: 0.25 }),
    drawRect(150, labelY, 500, labelHeight, paper),
    drawRect(164, labelY + 14, 472, labelHeight - 28, 'none', { stroke: deep, strokeWidth: 3 }),
    lines.map((line, index) =>
      drawCenteredText(line, labelY + 100 + index * lineHeight, {
        fill: ink,
        fontFamily: SERIF_FONTS,
        fontSize: 64,
        fontStyle: 'italic',
      }),
    ),
    drawCreator(creator, labelY + labelHeight - 52, deep),
  ];
}
