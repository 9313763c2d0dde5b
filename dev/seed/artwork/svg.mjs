export const WIDTH = 800;
export const HEIGHT = 960;

/** Returns the markup of one element. Attribute names are camelCase, and `children` may nest. */
export function drawElement(tagName, attributes, children = []) {
  const attributeList = Object.entries(attributes).map(
    ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return `<${tagName} ${attributeList.join(' ')}>${children.flat(Infinity).join('')}</${tagName}>`;
}

export function drawRect(x, y, width, height, fill, attributes) {
  return drawElement('rect', { x, y, width, height, fill, ...attributes });
}

export function drawCircle(cx, cy, r, fill, attributes) {
  return drawElement('circle', { cx, cy, r, fill, ...attributes });
}

export function drawRing(cx, cy, r, stroke, strokeWidth, attributes) {
  return drawCircle(cx, cy, r, 'none', { stroke, strokeWidth, ...attributes });
}

export function drawPath(d, fill, attributes) {
  return drawElement('path', { d, fill, ...attributes });
}

export function drawStroke(d, stroke, strokeWidth, attributes) {
  return drawPath(d, 'none', { stroke, strokeWidth, strokeLinecap: 'round', ...attributes });
}

/** Draws a rectangle whose top is a semicircle. */
export function drawArch(x, y, width, height, fill, attributes) {
  const radius = width / 2;
  const outline = `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
  return drawPath(outline, fill, attributes);
}

export function drawGroup(transform, children) {
  return drawElement('g', { transform }, children);
}

export function drawBackground(fill) {
  return drawRect(0, 0, WIDTH, HEIGHT, fill);
}

/** Draws a full-width band with a vertical gradient through `colors`. */
export function drawGradient(y, height, colors) {
  const id = `gradient${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map((stopColor, index) =>
    drawElement('stop', { offset: index / (colors.length - 1), stopColor }),
  );
  return [
    drawElement('linearGradient', { id, x2: 0, y2: 1 }, stops),
    drawRect(0, y, WIDTH, height, `url(#${id})`),
  ];
}

export function drawSeries(count, drawAtIndex) {
  return Array.from({ length: count }, (_, index) => drawAtIndex(index));
}

export function drawGrid(columnCount, rowCount, drawCell) {
  return drawSeries(rowCount, (row) => drawSeries(columnCount, (column) => drawCell(column, row)));
}
