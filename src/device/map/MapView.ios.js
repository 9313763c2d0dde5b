import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { UrlTile } from 'react-native-maps';

import { GRID_TILES } from './gridTiles';
import { PlaceMarker, PositionMarker, WalkingRing } from './NativeOverlays';
import { convertCameraToRegion, convertRegionToCamera } from './regions';
import { useAssetUri } from './useAssetUri';
import { TILE_SIZE_PIXELS } from '../../domain/map/tileFormat';

/** MapKit's logo and legal link must stay visible, so they sit this far above the scale bar. */
const LEGAL_LINK_OFFSET_POINTS = 36;

/** MapKit with its own content replaced by our tiles. */
export function MapView(props) {
  // Changing a tile layer's props moves it above the other overlays, so a new theme remounts.
  return <ThemedMapView key={props.themeName} {...props} />;
}

function ThemedMapView({
  ref,
  camera,
  viewport,
  themeName,
  tileLayers,
  overlays,
  onCameraChange,
  onMarkerPress,
  onPress,
  onTouchStart,
}) {
  const nativeMapRef = useRef(null);
  const gridUri = useAssetUri(GRID_TILES[themeName]);

  function moveCamera(nextCamera, { isAnimated }) {
    // On iOS the duration only says whether to animate.
    const region = convertCameraToRegion(nextCamera, viewport.width);
    nativeMapRef.current?.animateToRegion(region, isAnimated ? 1 : 0);
    // MapKit skips the animation of a long jump, and the library then reports no region.
    reportRegion(region);
  }

  function reportRegion(region) {
    // A map that has no size yet reports a span of 0.
    if (region.longitudeDelta > 0) onCameraChange?.(convertRegionToCamera(region, viewport.width));
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.();
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  // Without the grid, MapKit would request and show Apple's own map.
  if (!gridUri) return null;

  // MapKit retries missing tiles only in a new layer, and draws the newest overlay on top. So a
  // layer remounts when it gains tiles, and the rings remount with any layer.
  const layerKeys = tileLayers.map(({ id, revision = 0 }) => `${id}:${revision}`);
  const legalInsets = {
    top: 0,
    left: 0,
    right: 0,
    bottom: viewport.insets.bottom + LEGAL_LINK_OFFSET_POINTS,
  };

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={onTouchStart}>
      <NativeMapView
        ref={nativeMapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertCameraToRegion(camera, viewport.width)}
        userInterfaceStyle={themeName}
        rotateEnabled={false}
        pitchEnabled={false}
        appleLogoInsets={legalInsets}
        legalLabelInsets={legalInsets}
        onRegionChangeComplete={reportRegion}
        onPress={handlePress}
      >
        <UrlTile urlTemplate={gridUri} tileSize={TILE_SIZE_PIXELS} shouldReplaceMapContent />
        {tileLayers.map((layer, index) => (
          <UrlTile
            key={layerKeys[index]}
            urlTemplate={layer.urlTemplate}
            tileSize={TILE_SIZE_PIXELS}
            minimumZ={layer.minZoom}
            maximumZ={layer.maxZoom}
            maximumNativeZ={layer.maxNativeZoom}
          />
        ))}
        {overlays.rings.map((ring) => (
          <WalkingRing key={[ring.id, ...layerKeys].join()} ring={ring} />
        ))}
        {overlays.position && <PositionMarker position={overlays.position} />}
        {overlays.markers.map((marker) => (
          <PlaceMarker key={marker.id} marker={marker} onPress={() => onMarkerPress?.(marker.id)} />
        ))}
      </NativeMapView>
    </View>
  );
}
