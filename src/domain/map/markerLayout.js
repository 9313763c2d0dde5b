// This file has no imports, so that Node scripts can read it.

/** Marker dimensions in points. Label collision and both renderers read them from here. */
export const MARKER_LAYOUT = {
  touchSize: 44,
  pinSize: 34,
  selectedPinSize: 42,
  clusterSize: 42,
  clusterFontSize: 14,
  outlineWidth: 2,
  iconSize: 16,
  positionDotSize: 18,
  positionHaloSize: 38,
  labelDistance: 22,
  labelMaxWidth: 140,
  labelHeight: 16,
  labelFontSize: 12,
  ringDashLength: 3,
  ringLabelFontSize: 11,
};

/** Ionicons names, by item kind. */
export const PIN_ICONS = { place: 'location', restaurant: 'restaurant' };

/** The sides of a pin that its label can take, in order of preference. */
export const LABEL_DIRECTIONS = {
  below: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  above: { x: 0, y: -1 },
};

/** Returns the offset from the centre of a pin to the centre of its label. */
export function getLabelOffset(side, labelWidth) {
  const { labelDistance, labelHeight } = MARKER_LAYOUT;
  const { x, y } = LABEL_DIRECTIONS[side];
  return { x: x * (labelDistance + labelWidth / 2), y: y * (labelDistance + labelHeight / 2) };
}
