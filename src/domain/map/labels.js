import { getLabelOffset, LABEL_DIRECTIONS, MARKER_LAYOUT } from './markerLayout';
import { getScreenOffset } from './projection';

const { labelFontSize, labelHeight, labelMaxWidth, ringLabelFontSize } = MARKER_LAYOUT;

const NARROW_GLYPH_EMS = 0.55;
const MONOSPACE_GLYPH_EMS = 0.8;
/** CJK characters and emoji, which are one em wide, start at this code point. */
const FIRST_WIDE_CODE_POINT = 0x2e80;
/** Bounds the collision scan. A screen has no room for more labels than this. */
const MAX_LABEL_CANDIDATES = 40;

/**
 * Gives each label the first position where it overlaps no marker, control, position dot or earlier
 * label: a `labelSide` for a pin and a `labelPoint` for a ring. A label with no such position becomes
 * null.
 */
export function layOutLabels({ markers, rings, position, camera, viewport, controlFrames }) {
  const markerBoxes = new Map(markers.map((marker) => [marker, createMarkerBox(marker, camera)]));
  const controlBoxes = controlFrames.map((frame) => createControlBox(frame, viewport));
  const occupiedBoxes = [...controlBoxes, ...markerBoxes.values()];
  if (position) occupiedBoxes.push(createBox(position, camera, MARKER_LAYOUT.positionDotSize));

  function reserveBox(box) {
    if (occupiedBoxes.some((occupiedBox) => hasOverlap(box, occupiedBox))) return false;
    occupiedBoxes.push(box);
    return true;
  }

  function chooseLabelSide({ label }, markerBox) {
    const width = Math.min(estimateTextWidth(label), labelMaxWidth);
    const boxes = Object.keys(LABEL_DIRECTIONS).map((side) =>
      createLabelBox(markerBox, side, width),
    );
    const uncoveredBoxes = boxes.filter((box) => isUncovered(box, viewport));
    return [...uncoveredBoxes, ...boxes].find(reserveBox)?.side;
  }

  const labelSides = new Map(
    listLabelCandidates(markerBoxes).map(([marker, box]) => [marker, chooseLabelSide(marker, box)]),
  );

  return {
    markers: markers.map((marker) => {
      const labelSide = labelSides.get(marker);
      return { ...marker, labelSide, label: labelSide ? marker.label : null };
    }),
    rings: rings.map(({ labelPoints, ...ring }) => {
      const width = ring.label.length * ringLabelFontSize * MONOSPACE_GLYPH_EMS;
      const labelPoint = labelPoints.find((point) =>
        reserveBox(createBox(point, camera, width, labelHeight)),
      );
      return { ...ring, labelPoint, label: labelPoint ? ring.label : null };
    }),
  };
}

/** The selected pin has priority, then the pins nearest to the centre of the view. */
function listLabelCandidates(markerBoxes) {
  function getRank([marker, { x, y }]) {
    return marker.isSelected ? -1 : x * x + y * y;
  }

  return [...markerBoxes]
    .filter(([marker]) => marker.label)
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, MAX_LABEL_CANDIDATES);
}

/** A box is { x, y, width, height }, where x and y are its centre. */
function createBox(point, camera, width, height = width) {
  const { x, y } = getScreenOffset(point, camera);
  return { x, y, width, height };
}

function createControlBox({ left, top, width, height }, viewport) {
  const x = left + (width - viewport.width) / 2;
  const y = top + (height - viewport.height) / 2;
  return { x, y, width, height };
}

function createMarkerBox(marker, camera) {
  if (marker.isSelected) return createBox(marker, camera, MARKER_LAYOUT.selectedPinSize);
  const size = marker.kind === 'cluster' ? MARKER_LAYOUT.clusterSize : MARKER_LAYOUT.pinSize;
  return createBox(marker, camera, size);
}

function createLabelBox(markerBox, side, width) {
  const offset = getLabelOffset(side, width);
  return { side, x: markerBox.x + offset.x, y: markerBox.y + offset.y, width, height: labelHeight };
}

function estimateTextWidth(text) {
  let widthEms = 0;
  for (const character of text) {
    widthEms += character.codePointAt(0) < FIRST_WIDE_CODE_POINT ? NARROW_GLYPH_EMS : 1;
  }
  return widthEms * labelFontSize;
}

function isUncovered(box, { width, height, insets }) {
  return (
    Math.abs(box.x) + box.width / 2 <= width / 2 &&
    box.y - box.height / 2 >= insets.top - height / 2 &&
    box.y + box.height / 2 <= height / 2 - insets.bottom
  );
}

function hasOverlap(first, second) {
  return (
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 &&
    Math.abs(first.x - second.x) < (first.width + second.width) / 2
  );
}
