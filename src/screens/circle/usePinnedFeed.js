import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { applyPinnedOrder } from '../../domain/feed';
import { useAccount, useTables } from '../../hooks/useAccount';
import { selectFeedRows } from '../../store/feed';

const TOP_THRESHOLD_POINTS = 8;

/**
 * Returns the rows of Circle. At the top of the list, new rows appear at once. Further down they
 * wait until the user returns to the top, so that they never move what is being read.
 */
export function usePinnedFeed() {
  const { feed } = useAccount().sync.workers;
  const rows = useTables(useShallow(selectFeedRows));
  const [pinnedRows, setPinnedRows] = useState(null);
  const isPinned = pinnedRows !== null;

  useEffect(() => (isPinned ? feed.retainLoadedPages() : undefined), [feed, isPinned]);

  function handleScroll({ nativeEvent }) {
    const shouldPin = nativeEvent.contentOffset.y > TOP_THRESHOLD_POINTS;
    if (shouldPin !== isPinned) setPinnedRows(shouldPin ? rows : null);
  }

  const pinnedFeed = useMemo(() => applyPinnedOrder(rows, pinnedRows ?? []), [pinnedRows, rows]);
  return { ...pinnedFeed, handleScroll };
}
