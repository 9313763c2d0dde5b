import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTileLayers } from './useTileLayers';
import { buildOverlays } from '../../domain/map/overlays';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/ThemeProvider';

/**
 * Fills its parent with the tiles, `pinnedPlaces`, and `position` with its walking rings.
 * `onPlacesPress(places)` receives one place for a pin and several for a cluster.
 */
export function PlaceMap({
  camera,
  viewport,
  pinnedPlaces,
  position,
  selectedId,
  controlFrames,
  onPlacesPress,
  ...mapViewProps
}) {
  const { MapView } = useDevice().map;
  const themeName = useTheme().name;
  const tileLayers = useTileLayers({ themeName, camera, viewport });
  const { overlays, getMarkerPlaces } = useMemo(
    () => buildOverlays({ pinnedPlaces, camera, viewport, position, selectedId, controlFrames }),
    [camera, controlFrames, pinnedPlaces, position, selectedId, viewport],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        camera={camera}
        viewport={viewport}
        themeName={themeName}
        tileLayers={tileLayers}
        overlays={overlays}
        onMarkerPress={(markerId) => onPlacesPress?.(getMarkerPlaces(markerId))}
        {...mapViewProps}
      />
    </View>
  );
}
