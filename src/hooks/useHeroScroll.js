import { useState } from 'react';

import { useLayoutHeight } from './useLayoutHeight';

/** Returns `topBarProps` for a HeroTopBar, and the `handleScroll` of the content under it. */
export function useHeroScroll(heroHeight) {
  const [barHeight, handleBarLayout] = useLayoutHeight();
  const [isHeroHidden, setIsHeroHidden] = useState(false);

  function handleScroll({ nativeEvent }) {
    setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight - barHeight);
  }

  return { topBarProps: { isHeroHidden, onLayout: handleBarLayout }, handleScroll };
}
