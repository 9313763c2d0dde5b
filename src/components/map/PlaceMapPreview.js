import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MapLegend } from './MapLegend';
import { PlaceMap } from './PlaceMap';
import { useMapCamera } from './useMapCamera';
import { useViewport } from './useViewport';
import { choosePlaceCamera } from '../../domain/map/cameraChoice';
import { useLocation } from '../../hooks/useLocation';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';
import { Touchable } from '../controls/Touchable';

const HEIGHT_POINTS = 176;

/** A small map of one pinned place. It is one button, and cannot be panned. */
export function PlaceMapPreview({ place, onPress }) {
  const styles = useStyles(createStyles);
  const hasStreetTiles = Boolean(useRuntime().config.streetTileUrlTemplate);
  const { status, position } = useLocation();
  const width = useWindowDimensions().width - 2 * SPACING.screen;
  const [viewport, handleLayout] = useViewport({ width, height: HEIGHT_POINTS });

  // The screen already shows the title, so the pin has no label.
  const { id, kind, lat, lng } = place;
  const pinnedPlaces = useMemo(() => [{ id, kind, lat, lng, title: '' }], [id, kind, lat, lng]);
  const requestedCamera = useMemo(
    () => choosePlaceCamera({ place: pinnedPlaces[0], position, hasStreetTiles, viewport }),
    [hasStreetTiles, pinnedPlaces, position, viewport],
  );
  const { mapRef, camera, handleCameraChange } = useMapCamera(requestedCamera);

  return (
    <Touchable label="Show on map" onPress={onPress} onLayout={handleLayout}>
      <View aria-hidden style={styles.content}>
        {status !== 'checking' && (
          <>
            <PlaceMap
              ref={mapRef}
              camera={camera}
              viewport={viewport}
              pinnedPlaces={pinnedPlaces}
              position={position}
              onCameraChange={handleCameraChange}
            />
            <MapLegend camera={camera} viewport={viewport} style={styles.legend} />
          </>
        )}
      </View>
    </Touchable>
  );
}

function createStyles({ colors, spacing }) {
  return {
    content: {
      backgroundColor: colors.background,
      height: HEIGHT_POINTS,
      justifyContent: 'flex-end',
      pointerEvents: 'none',
    },
    legend: { paddingBottom: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  };
}
