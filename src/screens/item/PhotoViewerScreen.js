import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { ItemGoneScreen } from './ItemGoneScreen';
import { useItem } from './useItem';
import { getImageUri } from '../../components/items/useThumbnail';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { ErrorState } from '../../components/status/ErrorState';
import { useGoBack } from '../../hooks/useGoBack';
import { useDevice } from '../../hooks/useRuntime';
import { DARK_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { ThemeProvider } from '../../theme/ThemeProvider';

const MAX_ZOOM_SCALE = 4;

/** The item's image on the whole screen, which is dark in both themes. */
export function PhotoViewerScreen({ route }) {
  const device = useDevice();
  const isFocused = useIsFocused();
  const item = useItem(route.params.itemId);
  const imageUri = item && getImageUri(device, item);

  if (!imageUri) return <ItemGoneScreen />;
  return (
    <ThemeProvider appearance="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen edges={[]} style={styles.screen}>
        <TopBar leading="close" isOverImage />
        <ZoomableImage key={imageUri} uri={imageUri} label={`Photo of ${item.title}`} />
      </Screen>
    </ThemeProvider>
  );
}

function ZoomableImage({ uri, label }) {
  const goBack = useGoBack();
  const windowSize = useWindowDimensions();
  const zoomRef = useRef(null);
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  function closeUnzoomedViewer() {
    if (zoomRef.current?.getState().scale === 1) goBack();
  }

  // The library calls `onSwipe` on the UI thread, where a plain function throws.
  function handleSwipe(direction) {
    'worklet';
    if (direction === 'down') scheduleOnRN(closeUnzoomedViewer);
  }

  if (hasFailed) {
    return (
      <ErrorState
        title="The photo didn’t load."
        message="Check your connection and try again."
        onRetry={() => setHasFailed(false)}
        style={styles.error}
      />
    );
  }
  return (
    <>
      {aspectRatio === null && (
        <ActivityIndicator
          aria-label="Loading"
          color={DARK_COLORS.textMuted}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_ZOOM_SCALE} onSwipe={handleSwipe}>
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory-disk"
          // A bitmap decoded at the size of the screen would blur when zoomed.
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
          onError={() => setHasFailed(true)}
          style={fitContainer(aspectRatio ?? 1, windowSize)}
        />
      </ResumableZoom>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: DARK_COLORS.backgroundInset, overflow: 'hidden' },
  error: { paddingBottom: SPACING.xl, paddingHorizontal: SPACING.screen },
});
