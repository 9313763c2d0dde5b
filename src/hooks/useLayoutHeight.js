import { useCallback, useState } from 'react';

/** Returns `[height, handleLayout]`. `height` is 0 until the view's `onLayout` has fired. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  const handleLayout = useCallback((event) => setHeight(event.nativeEvent.layout.height), []);

  return [height, handleLayout];
}
