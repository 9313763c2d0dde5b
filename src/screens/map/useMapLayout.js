import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listMapTabFrames } from './controlFrames';
import { HANDLE_HEIGHT } from './NearbySheetHandle';
import { useViewport } from '../../components/map/useViewport';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { SIZES, SPACING } from '../../theme/metrics';

/** The sheet's header, its chips, two rows and the top of a third. */
const MAX_PEEK_HEIGHT = 292;
const MAX_PEEK_FRACTION = 0.42;

/** Measures the Map tab. The viewport's insets are the top controls and the resting sheet. */
export function useMapLayout({ hasPinCard }) {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const [controlsHeight, handleControlsLayout] = useLayoutHeight();
  const paddingTop = safeArea.top + SPACING.md;
  const estimatedHeight = height - SIZES.tabBar - safeArea.bottom;
  const peekHeight = Math.round(Math.min(MAX_PEEK_HEIGHT, estimatedHeight * MAX_PEEK_FRACTION));

  const [viewport, handleViewportLayout] = useViewport(
    { width, height: estimatedHeight },
    { top: controlsHeight || paddingTop + SIZES.touchTarget, bottom: peekHeight },
  );

  // A sheet whose container measures 0 forgets its snap point, so it is unmounted meanwhile.
  const [isHidden, setIsHidden] = useState(false);

  function handleLayout(event) {
    setIsHidden(event.nativeEvent.layout.height === 0);
    handleViewportLayout(event);
  }

  // The controls above the sheet move down with it, and are covered when it expands.
  const peekPosition = viewport.height - peekHeight;
  const sheetPosition = useSharedValue(peekPosition);
  const followSheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, sheetPosition.get() - peekPosition) }],
  }));

  const [isSheetCollapsed, setIsSheetCollapsed] = useState(false);
  const [pinCardHeight, handlePinCardLayout] = useLayoutHeight();
  const sheetHeight = isSheetCollapsed ? HANDLE_HEIGHT : peekHeight;
  const cardHeight = hasPinCard ? pinCardHeight + SPACING.sm : 0;
  const controlFrames = useMemo(
    () => listMapTabFrames({ viewport, sheetHeight, cardHeight }),
    [cardHeight, sheetHeight, viewport],
  );

  return {
    viewport,
    controlFrames,
    isHidden,
    sheetPosition,
    controlsStyle: { paddingTop },
    aboveSheetStyle: [{ bottom: peekHeight }, followSheetStyle],
    handleLayout,
    handleControlsLayout,
    handlePinCardLayout,
    setIsSheetCollapsed,
  };
}
