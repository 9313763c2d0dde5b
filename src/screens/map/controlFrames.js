// The areas of a map that its controls cover. A frame is { left, top, width, height } in points.
import { CENTER_PIN_SIZE } from './CenterPin';
import { LEGEND_HEIGHT } from '../../components/map/MapLegend';
import { SIZES, SPACING } from '../../theme/metrics';

function createRowFrame(viewport, top, height) {
  return { left: 0, top, width: viewport.width, height };
}

function createButtonFrame(viewport, top) {
  const size = SIZES.touchTarget;
  return { left: viewport.width - SPACING.screen - size, top, width: size, height: size };
}

/** The top controls, the legend, and the pin card or, when `cardHeight` is 0, "Show all places". */
export function listMapTabFrames({ viewport, sheetHeight, cardHeight }) {
  const legendTop = viewport.height - sheetHeight - SPACING.md - cardHeight - LEGEND_HEIGHT;
  const frames = [
    createRowFrame(viewport, 0, viewport.insets.top),
    createRowFrame(viewport, legendTop, LEGEND_HEIGHT + cardHeight + SPACING.md),
  ];
  if (cardHeight > 0) return frames;
  return [...frames, createButtonFrame(viewport, legendTop - SPACING.xs - SIZES.touchTarget)];
}

/** The locate button, the pin in the middle and the legend. */
export function listPinEditorFrames(viewport) {
  const { width, height } = CENTER_PIN_SIZE;
  return [
    createButtonFrame(viewport, SPACING.md),
    { left: (viewport.width - width) / 2, top: viewport.height / 2 - height, width, height },
    createRowFrame(viewport, viewport.height - SPACING.md - LEGEND_HEIGHT, LEGEND_HEIGHT),
  ];
}
