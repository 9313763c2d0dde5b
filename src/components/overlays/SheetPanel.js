import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppBottomSheet } from './AppBottomSheet';
import { SHEET_GRABBER_HEIGHT } from './SheetGrabber';
import { SheetScrollView } from './SheetScrollView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useStableCallback } from '../../hooks/useStableCallback';
import { DURATIONS_MS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../controls/IconButton';
import { InputFocusContext } from '../forms/InputFocusContext';
import { Headline } from '../text/Headline';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.normal, easing: Easing.out(Easing.cubic) };

/**
 * The draggable part of a Sheet: a fixed header and `footer` around scrolling `children`. It computes
 * its own height, keyboard included, because the library's dynamic sizing measures only the scroll
 * view. With `hasList` it takes the full height and `children` bring their own SheetList.
 */
export function SheetPanel({ title, accent, footer, hasList = false, onRequestClose, children }) {
  const styles = useStyles(createStyles);
  const { sheetRef, handleDragClose } = useReopenAfterDrag(onRequestClose);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  const [contentHeight, handleContentLayout] = useLayoutHeight();
  const [focusedInput, setFocusedInput] = useState(null);
  const paddingBottom = Math.max(useBottomPadding(), useKeyboardHeight() + SPACING.md);
  const maxHeight = useSafeAreaFrame().height - useSafeAreaInsets().top - SPACING.md;
  const requiredHeight =
    SHEET_GRABBER_HEIGHT + headerHeight + contentHeight + footerHeight + paddingBottom;
  const height = Math.ceil(hasList ? maxHeight : Math.min(requiredHeight, maxHeight));
  const snapPoints = useMemo(() => [height], [height]);
  useAnnouncement(title);

  return (
    <AppBottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      enablePanDownToClose
      onClose={handleDragClose}
      animationConfigs={ANIMATION_CONFIG}
    >
      <InputFocusContext value={setFocusedInput}>
        <View role="dialog" style={[styles.body, { paddingBottom }]}>
          <View onLayout={handleHeaderLayout} style={styles.header}>
            <Headline variant="section" accent={accent} numberOfLines={2} style={styles.title}>
              {title}
            </Headline>
            <IconButton icon="close" label="Close" onPress={onRequestClose} />
          </View>
          {hasList ? (
            <View style={styles.listContainer}>{children}</View>
          ) : (
            <SheetScrollView
              focusedInput={focusedInput}
              contentHeight={contentHeight}
              onContentLayout={handleContentLayout}
            >
              {children}
            </SheetScrollView>
          )}
          <View onLayout={handleFooterLayout} style={Boolean(footer) && styles.footer}>
            {footer}
          </View>
        </View>
      </InputFocusContext>
    </AppBottomSheet>
  );
}

// A drag has already moved the sheet off screen when the owner is asked. An owner that agrees
// unmounts the panel before the next frame, which cancels the reopening.
function useReopenAfterDrag(onRequestClose) {
  const sheetRef = useRef(null);
  const [dragCloseCount, setDragCloseCount] = useState(0);

  useEffect(() => {
    if (dragCloseCount === 0) return undefined;
    const frameId = requestAnimationFrame(() => sheetRef.current?.snapToIndex(0));
    return () => cancelAnimationFrame(frameId);
  }, [dragCloseCount]);

  const handleDragClose = useStableCallback(() => {
    setDragCloseCount((count) => count + 1);
    onRequestClose();
  });

  return { sheetRef, handleDragClose };
}

function createStyles({ spacing }) {
  return {
    body: { flex: 1 },
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.md,
      paddingBottom: spacing.md,
      paddingHorizontal: spacing.screen,
    },
    title: { flex: 1 },
    listContainer: { flex: 1, paddingHorizontal: spacing.screen },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
  };
}
