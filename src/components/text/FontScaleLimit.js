import { createContext, useContext } from 'react';

import { FIXED_AREA_MAX_FONT_SCALE, getMaxFontScale } from '../../theme/typography';

const FontScaleLimitContext = createContext(Infinity);

/** Limits the text size of an area that does not scroll, so that it leaves room for the content. */
export function FontScaleLimit({ children }) {
  return (
    <FontScaleLimitContext value={FIXED_AREA_MAX_FONT_SCALE}>{children}</FontScaleLimitContext>
  );
}

/** Returns the `maxFontSizeMultiplier` for text of `variant`. */
export function useMaxFontScale(variant) {
  return Math.min(getMaxFontScale(variant), useContext(FontScaleLimitContext));
}
