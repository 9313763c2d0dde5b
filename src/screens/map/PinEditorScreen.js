import { useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { CenterPin } from './CenterPin';
import { listPinEditorFrames } from './controlFrames';
import { CoordinatesField } from './CoordinatesField';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { TopBar } from '../../components/layout/TopBar';
import { MapLegend } from '../../components/map/MapLegend';
import { PlaceMap } from '../../components/map/PlaceMap';
import { useLocateAction } from '../../components/map/useLocateAction';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useSavePin } from '../../components/map/useSavePin';
import { useViewport } from '../../components/map/useViewport';
import { AppText } from '../../components/text/AppText';
import { FontScaleLimit } from '../../components/text/FontScaleLimit';
import { getStreetCamera } from '../../domain/map/camera';
import { chooseCamera } from '../../domain/map/cameraChoice';
import { formatCoordinates } from '../../domain/map/format';
import { hasPin } from '../../domain/map/geodesy';
import { getScreenOffset } from '../../domain/map/projection';
import { isLiveRow } from '../../domain/rows';
import { useRow, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { useLocation } from '../../hooks/useLocation';
import { selectPlaces } from '../../store/places';
import { useStyles } from '../../theme/useStyles';
import { ItemGoneScreen } from '../item/ItemGoneScreen';

/** A renderer rounds the centre to a screen pixel, which is not a change by the user. */
const UNMOVED_PIN_POINTS = 2;

export function PinEditorScreen({ route }) {
  const item = useRow('items', route.params.itemId);
  const { status, position, refreshLocation } = useLocation();

  if (!isLiveRow(item)) return <ItemGoneScreen />;
  return (
    <Screen>
      {status !== 'checking' && (
        <PinEditor item={item} position={position} onLocated={refreshLocation} />
      )}
    </Screen>
  );
}

/** The pin stays in the middle, and the user moves the map under it. */
function PinEditor({ item, position, onLocated }) {
  const styles = useStyles(createStyles);
  const goBack = useGoBack();
  const savePin = useSavePin(item);
  const places = useTables(selectPlaces);
  const otherPlaces = useMemo(
    () => places.filter((place) => hasPin(place) && place.id !== item.id),
    [item.id, places],
  );

  const [viewport, handleLayout] = useViewport(useWindowDimensions());
  const controlFrames = useMemo(() => listPinEditorFrames(viewport), [viewport]);
  const [initialCamera] = useState(() =>
    chooseCamera({ position: hasPin(item) ? item : position, pinnedPlaces: otherPlaces, viewport }),
  );
  const [requestedCamera, setRequestedCamera] = useState(initialCamera);
  const { mapRef, camera, handleCameraChange } = useMapCamera(requestedCamera);
  const { x, y } = getScreenOffset(initialCamera, camera);
  const allowLeaving = useDiscardGuard(Math.hypot(x, y) > UNMOVED_PIN_POINTS);

  function movePinTo(point) {
    setRequestedCamera(getStreetCamera(point, viewport));
  }

  const [moveToDevice, isLocating] = useLocateAction((currentPosition) => {
    movePinTo(currentPosition);
    onLocated();
  });

  const [saveAndClose, isSaving] = useAction(async (point) => {
    await savePin(point);
    allowLeaving();
    goBack();
  });

  return (
    <FontScaleLimit>
      <TopBar
        leading="close"
        title={hasPin(item) ? 'Move the pin' : 'Drop a pin'}
        trailing={
          hasPin(item) && (
            <IconButton
              icon="trash-outline"
              label="Remove pin"
              onPress={() => saveAndClose(null)}
            />
          )
        }
      />
      <CoordinatesField onPoint={movePinTo} />
      <View onLayout={handleLayout} style={styles.map}>
        <PlaceMap
          ref={mapRef}
          camera={camera}
          viewport={viewport}
          pinnedPlaces={otherPlaces}
          position={position}
          controlFrames={controlFrames}
          onCameraChange={handleCameraChange}
          onTouchStart={Keyboard.dismiss}
        />
        <CenterPin kind={item.kind} />
        <IconButton
          icon="locate-outline"
          label="Move the pin to where I am"
          variant="surface"
          isLoading={isLocating}
          onPress={moveToDevice}
          style={styles.locateButton}
        />
        <MapLegend camera={camera} viewport={viewport} />
      </View>
      <ScreenFooter>
        <View style={styles.summary}>
          <AppText variant="label">{formatCoordinates(camera)}</AppText>
          <AppText variant="title" numberOfLines={1}>
            {item.title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            Move the map until the pin is on the spot.
          </AppText>
        </View>
        <Button label="Save pin" isLoading={isSaving} onPress={() => saveAndClose(camera)} />
      </ScreenFooter>
    </FontScaleLimit>
  );
}

function createStyles({ colors, sizes, spacing }) {
  return {
    map: {
      borderBottomWidth: sizes.hairline,
      borderColor: colors.borderStrong,
      borderTopWidth: sizes.hairline,
      flex: 1,
      justifyContent: 'space-between',
      paddingHorizontal: spacing.screen,
      paddingVertical: spacing.md,
    },
    locateButton: { alignSelf: 'flex-end' },
    summary: { gap: spacing.xs, paddingVertical: spacing.xs },
  };
}
