import { useRef } from 'react';

const END_THRESHOLD_POINTS = 96;

/**
 * Keeps a list at its end while the keyboard opens, the input grows or messages arrive, unless the
 * user has scrolled up. Spread `listProps` on the list; `scrollToEnd` anchors it again.
 */
export function useScrollAnchor() {
  const listRef = useRef(null);
  const isAnchoredRef = useRef(true);
  const lastOffsetRef = useRef(0);

  function restoreAnchor() {
    if (isAnchoredRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  // A list that shrinks or gains rows also leaves its end, so only an upward scroll releases it.
  function updateAnchor({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distancePoints = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distancePoints < END_THRESHOLD_POINTS) isAnchoredRef.current = true;
    else if (contentOffset.y < lastOffsetRef.current) isAnchoredRef.current = false;
    lastOffsetRef.current = contentOffset.y;
  }

  function scrollToEnd() {
    isAnchoredRef.current = true;
    restoreAnchor();
  }

  return {
    scrollToEnd,
    listProps: {
      ref: listRef,
      onLayout: restoreAnchor,
      onContentSizeChange: restoreAnchor,
      onScroll: updateAnchor,
    },
  };
}
