import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { DURATIONS_MS, SPACING } from '../../theme/metrics';

/** The scrolling body of a sheet. It keeps `focusedInput` in view while the keyboard is open. */
export function SheetScrollView({ focusedInput, contentHeight, onContentLayout, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [viewportHeight, handleViewportLayout] = useLayoutHeight();
  const isKeyboardOpen = useKeyboardHeight() > 0;

  useEffect(() => {
    if (!isKeyboardOpen || !focusedInput || contentHeight <= viewportHeight) return undefined;

    function scrollToInput() {
      if (!contentRef.current?.contains(focusedInput)) return;
      focusedInput.measureLayout(contentRef.current, (_x, y, _width, height) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, y + height + SPACING.xxl - viewportHeight),
        });
      });
    }

    // The library locks scrolling until the sheet has finished moving.
    const timer = setTimeout(scrollToInput, DURATIONS_MS.fast);
    return () => clearTimeout(timer);
  }, [contentHeight, focusedInput, isKeyboardOpen, viewportHeight]);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
    >
      <View ref={contentRef} onLayout={onContentLayout} style={styles.content}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
});
