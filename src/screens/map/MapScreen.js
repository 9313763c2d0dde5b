import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { LocationBanner } from './LocationBanner';
import { MapToolbar } from './MapToolbar';
import { NearbySheet } from './NearbySheet';
import { getViewportAboveCard, PinCard } from './PinCard';
import { useMapLayout } from './useMapLayout';
import { useMapPlaces } from './useMapPlaces';
import { useMapState } from './useMapState';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { MapLegend } from '../../components/map/MapLegend';
import { PlaceMap } from '../../components/map/PlaceMap';
import { useLocateAction } from '../../components/map/useLocateAction';
import { useMapCamera } from '../../components/map/useMapCamera';
import { FontScaleLimit } from '../../components/text/FontScaleLimit';
import { centerCameraOn } from '../../domain/map/camera';
import { getClusterCamera, resolveCameraTarget } from '../../domain/map/cameraChoice';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocation } from '../../hooks/useLocation';
import { useDevice } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';

export function MapScreen() {
  const { haptics } = useDevice();
  const { status, position, refreshLocation } = useLocation();
  const [locateDevice, isLocating] = useLocateAction(refreshLocation);
  const [state, updateState] = useMapState();
  const { cameraTarget, selectedIds } = state;
  const places = useMapPlaces(state);
  const { pinnedPlaces } = places;
  const selectedPlaces = useMemo(() => {
    const selectedIdSet = new Set(selectedIds);
    return pinnedPlaces.filter(({ id }) => selectedIdSet.has(id));
  }, [pinnedPlaces, selectedIds]);
  const hasSelection = selectedPlaces.length > 0;
  const { viewport, ...layout } = useMapLayout({ hasPinCard: hasSelection });

  const requestedCamera = useMemo(
    () => resolveCameraTarget(cameraTarget, { position, pinnedPlaces, viewport }),
    [cameraTarget, pinnedPlaces, position, viewport],
  );
  const { mapRef, camera, handleCameraChange } = useMapCamera(requestedCamera);

  function holdCamera(heldCamera) {
    updateState({ cameraTarget: { type: 'camera', camera: heldCamera } });
  }

  function clearSelection() {
    updateState({ selectedIds: [] });
  }

  function openPinCard(cardPlaces) {
    holdCamera(
      centerCameraOn(cardPlaces[0], camera.zoom, getViewportAboveCard(viewport, cardPlaces)),
    );
    updateState({ selectedIds: cardPlaces.map(({ id }) => id) });
  }

  function handlePlacesPress(pressedPlaces) {
    if (pressedPlaces.length === 0) return;
    haptics.notifySelection();
    const clusterCamera = getClusterCamera(pressedPlaces, camera.zoom, viewport);
    if (clusterCamera) {
      holdCamera(clusterCamera);
      clearSelection();
    } else {
      openPinCard(pressedPlaces);
    }
  }

  function recenterMap() {
    updateState({ cameraTarget: { type: 'position' }, selectedIds: [] });
    if (!position) locateDevice();
  }

  useBackHandler(clearSelection, useIsFocused() && hasSelection);

  return (
    <Screen edges={[]} onLayout={layout.handleLayout} style={styles.screen}>
      {status !== 'checking' && (
        <PlaceMap
          ref={mapRef}
          camera={camera}
          viewport={viewport}
          pinnedPlaces={pinnedPlaces}
          position={position}
          selectedId={selectedPlaces.length === 1 ? selectedPlaces[0].id : undefined}
          controlFrames={layout.controlFrames}
          onCameraChange={handleCameraChange}
          onPlacesPress={handlePlacesPress}
          onPress={clearSelection}
          // From the first touch on, a new position or save no longer moves the map.
          onTouchStart={() => holdCamera(requestedCamera)}
        />
      )}
      <View onLayout={layout.handleControlsLayout} style={[styles.controls, layout.controlsStyle]}>
        <FontScaleLimit>
          <MapToolbar
            state={state}
            onStateChange={updateState}
            isLocating={isLocating}
            onRecenter={recenterMap}
          />
          <LocationBanner status={status} onAccessChange={refreshLocation} />
        </FontScaleLimit>
      </View>
      <Animated.View pointerEvents="box-none" style={[styles.aboveSheet, layout.aboveSheetStyle]}>
        {pinnedPlaces.length > 0 && !hasSelection && (
          <IconButton
            icon="scan-outline"
            label="Show all places"
            variant="surface"
            onPress={() => updateState({ cameraTarget: { type: 'allPlaces' } })}
            style={styles.showAllButton}
          />
        )}
        <MapLegend camera={camera} viewport={viewport} />
        {hasSelection && (
          <FontScaleLimit>
            <PinCard
              places={selectedPlaces}
              position={position}
              onClose={clearSelection}
              onLayout={layout.handlePinCardLayout}
            />
          </FontScaleLimit>
        )}
      </Animated.View>
      {status !== 'checking' && !layout.isHidden && (
        <NearbySheet
          places={places}
          state={state}
          onStateChange={updateState}
          position={position}
          camera={camera}
          viewport={viewport}
          animatedPosition={layout.sheetPosition}
          onCollapsedChange={layout.setIsSheetCollapsed}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, pointerEvents: 'box-none' },
  showAllButton: { alignSelf: 'flex-end', marginBottom: -SPACING.xs },
  aboveSheet: {
    gap: SPACING.sm,
    left: SPACING.screen,
    paddingBottom: SPACING.md,
    position: 'absolute',
    right: SPACING.screen,
  },
});
