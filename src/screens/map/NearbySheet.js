import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NearbyList } from './NearbyList';
import { HANDLE_HEIGHT, NearbyHeaderContext, NearbySheetHandle } from './NearbySheetHandle';
import { NoPlaces } from './NoPlaces';
import { PlaceFilterChips } from './PlaceFilterChips';
import { AppBottomSheet } from '../../components/overlays/AppBottomSheet';
import { FontScaleLimit } from '../../components/text/FontScaleLimit';
import { chooseOrigin, sortByDistance, summarizeNearby } from '../../domain/map/nearby';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDevice } from '../../hooks/useRuntime';
import { SIZES, SPACING } from '../../theme/metrics';

const COLLAPSED_INDEX = 0;
const PEEK_INDEX = 1;
const EXPANDED_INDEX = 2;

/** "Near me": the places by distance from the device, or from the map's middle in another city. */
export function NearbySheet({
  places,
  state,
  onStateChange,
  position,
  camera,
  viewport,
  animatedPosition,
  onCollapsedChange,
}) {
  const isMetric = useDevice().system.usesMetricUnits();
  const sheetRef = useRef(null);
  const [sheetIndex, setSheetIndex] = useState(PEEK_INDEX);
  const isExpanded = sheetIndex === EXPANDED_INDEX;

  const peekHeight = viewport.insets.bottom;
  const toolbarHeight = useSafeAreaInsets().top + SIZES.touchTarget + 2 * SPACING.md;
  const expandedHeight = viewport.height - toolbarHeight;
  const snapPoints = useMemo(
    () => [HANDLE_HEIGHT, peekHeight, expandedHeight],
    [expandedHeight, peekHeight],
  );

  const { hasPlaces, pinnedPlaces, unpinnedPlaces } = places;
  const origin = useMemo(
    () => chooseOrigin({ position, camera, viewport }),
    [camera, position, viewport],
  );
  const entries = useMemo(() => sortByDistance(pinnedPlaces, origin), [origin, pinnedPlaces]);

  function handleIndexChange(index) {
    setSheetIndex(index);
    onCollapsedChange(index === COLLAPSED_INDEX);
  }

  function toggleSheet() {
    sheetRef.current.snapToIndex(sheetIndex === PEEK_INDEX ? EXPANDED_INDEX : PEEK_INDEX);
  }

  // Another screen asked to show something on the map, which an expanded sheet would cover.
  useEffect(() => {
    if (state.appliedParams) sheetRef.current.snapToIndex(PEEK_INDEX);
  }, [state.appliedParams]);

  useBackHandler(toggleSheet, useIsFocused() && isExpanded);

  const headerProps = {
    subject: origin === position ? 'me' : 'here',
    summary: summarizeNearby(entries, isMetric),
    isExpanded,
    onPress: toggleSheet,
  };

  return (
    <NearbyHeaderContext value={hasPlaces ? headerProps : null}>
      <AppBottomSheet
        ref={sheetRef}
        index={PEEK_INDEX}
        snapPoints={snapPoints}
        animatedPosition={animatedPosition}
        animateOnMount={false}
        onChange={handleIndexChange}
        handleComponent={NearbySheetHandle}
      >
        <View style={styles.content}>
          {hasPlaces && (
            <FontScaleLimit>
              <PlaceFilterChips
                filter={state.filter}
                hasUnpinnedPlaces={unpinnedPlaces.length > 0}
                onChange={(filter) => onStateChange({ filter })}
              />
            </FontScaleLimit>
          )}
          <NearbyList
            // A new list starts at its top.
            key={[state.scope, state.collectionId, state.filter].join()}
            entries={state.filter === 'unpinned' ? undefined : entries}
            unpinnedPlaces={unpinnedPlaces}
            origin={origin}
            isMetric={isMetric}
            emptyContent={
              <NoPlaces state={state} isFiltered={hasPlaces} onStateChange={onStateChange} />
            }
          />
        </View>
      </AppBottomSheet>
    </NearbyHeaderContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.screen },
});
