import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useStableCallback } from '../../hooks/useStableCallback';
import { DURATIONS_MS } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';

const FADE_IN = FadeIn.duration(DURATIONS_MS.fast);
const FADE_OUT = FadeOut.duration(DURATIONS_MS.fast);

const SetLayersContext = createContext(null);
const DismissOverlaysContext = createContext(null);

/** Returns a function that dismisses every open overlay, except those with `hasChanges`. */
export function useDismissOverlays() {
  return useContext(DismissOverlaysContext);
}

/**
 * Renders `children` above the app and above earlier overlays, on a backdrop. A backdrop press,
 * Android back and the VoiceOver escape gesture call `onDismiss`. React Native's Modal is not used,
 * because iOS cannot present two sibling modals or draw a toast above one.
 */
export function Overlay({ onDismiss, hasChanges = false, exiting = FADE_OUT, children }) {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  useBackHandler(onDismiss);

  useLayoutEffect(() => {
    const layer = { onDismiss, hasChanges, exiting, navigation, route, children };
    setLayers((layers) => new Map(layers).set(id, layer));
  }, [setLayers, id, onDismiss, hasChanges, exiting, navigation, route, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [setLayers, id]);

  return null;
}

/** Draws every mounted Overlay above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ onOverlayOpen, children }) {
  const styles = useStyles(createStyles);
  const [layers, setLayers] = useState(() => new Map());

  const dismissOverlays = useStableCallback(() => {
    for (const { hasChanges, onDismiss } of layers.values()) {
      if (!hasChanges) onDismiss();
    }
  });

  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} style={styles.host}>
        <View collapsable={false} aria-hidden={layers.size > 0} style={styles.host}>
          <DismissOverlaysContext value={dismissOverlays}>{children}</DismissOverlaysContext>
        </View>
        {[...layers].map(([id, layer], index) => (
          <OverlayLayer
            key={id}
            isTopLayer={index === layers.size - 1}
            onOpen={onOverlayOpen}
            {...layer}
          />
        ))}
      </View>
    </SetLayersContext>
  );
}

function OverlayLayer({ isTopLayer, onOpen, onDismiss, exiting, navigation, route, children }) {
  const styles = useStyles(createStyles);
  const openedAtMsRef = useRef(0);

  useLayoutEffect(() => {
    openedAtMsRef.current = performance.now();
    onOpen();
  }, [onOpen]);

  function handleBackdropPress() {
    // The second press of a double tap on the opening control lands on the backdrop.
    if (performance.now() - openedAtMsRef.current > DURATIONS_MS.doubleTap) onDismiss();
  }

  return (
    <>
      <Animated.View
        entering={FADE_IN}
        exiting={FADE_OUT}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Animated.View
        exiting={exiting}
        aria-hidden={!isTopLayer}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      </Animated.View>
    </>
  );
}

function createStyles({ colors }) {
  return {
    host: { flex: 1, overflow: 'hidden' },
    backdrop: { backgroundColor: colors.backdrop },
  };
}
