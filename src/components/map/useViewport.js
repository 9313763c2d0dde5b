import { useCallback, useMemo, useState } from 'react';

/** Returns `[viewport, handleLayout]`. `estimatedSize` applies until the view has been measured. */
export function useViewport(estimatedSize, { top = 0, bottom = 0 } = {}) {
  const [{ width, height }, setSize] = useState(estimatedSize);

  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A hidden screen can report a size of 0.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }, []);

  const viewport = useMemo(
    () => ({ width, height, insets: { top, bottom } }),
    [bottom, height, top, width],
  );
  return [viewport, handleLayout];
}
