import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NearbyList } from './NearbyList';
import { NoPlaces } from './NoPlaces';
import { PlaceFilterChips } from './PlaceFilterChips';
import { AppText } from '../../components/AppText';
import { Headline } from '../../components/Headline';
import { SheetBackground } from '../../components/SheetBackground';
import { SHEET_GRABBER_HEIGHT, SheetGrabber } from '../../components/SheetGrabber';
import { Touchable } from '../../components/Touchable';
import { chooseOrigin, sortByDistance, summarizeNearby } from '../../domain/map/nearby';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDevice } from '../../hooks/useRuntime';
import { SIZES, SPACING } from '../../theme/metrics';

const PEEK_INDEX = 1;
const EXPANDED_INDEX = 2;
const HEADER_OVERLAP_POINTS = SPACING.sm;
const COLLAPSED_HEIGHT = SHEET_GRABBER_HEIGHT + SIZES.touchTarget - HEADER_OVERLAP_POINTS;

/** "Near me": the places by distance from the device, or from the map's middle in another city. */
export function NearbySheet({
  places,
  state,
  onStateChange,
  position,
  camera,
  viewport,
  animatedPosition,
}) {
  const isMetric = useDevice().system.usesMetricUnits();
  const sheetRef = useRef(null);
  const [sheetIndex, setSheetIndex] = useState(PEEK_INDEX);
  const isExpanded = sheetIndex === EXPANDED_INDEX;

  const peekHeight = viewport.insets.bottom;
  const toolbarHeight = useSafeAreaInsets().top + SIZES.touchTarget + 2 * SPACING.md;
  const expandedHeight = viewport.height - toolbarHeight;
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, peekHeight, expandedHeight],
    [expandedHeight, peekHeight],
  );

  const { hasPlaces, pinnedPlaces, unpinnedPlaces } = places;
  const origin = useMemo(
    () => chooseOrigin({ position, camera, viewport }),
    [camera, position, viewport],
  );
  const entries = useMemo(() => sortByDistance(pinnedPlaces, origin), [origin, pinnedPlaces]);

  function toggleSheet() {
    sheetRef.current.snapToIndex(sheetIndex === PEEK_INDEX ? EXPANDED_INDEX : PEEK_INDEX);
  }

  // Another screen asked to show something on the map, which an expanded sheet would cover.
  useEffect(() => {
    if (state.appliedParams) sheetRef.current.snapToIndex(PEEK_INDEX);
  }, [state.appliedParams]);

  useBackHandler(toggleSheet, useIsFocused() && isExpanded);

  return (
    <BottomSheet
      ref={sheetRef}
      index={PEEK_INDEX}
      snapPoints={snapPoints}
      animatedPosition={animatedPosition}
      animateOnMount={false}
      enableDynamicSizing={false}
      onChange={setSheetIndex}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrabber}
      // By default the library exposes the whole sheet to screen readers as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View style={styles.content}>
        {hasPlaces && (
          <>
            <SheetHeader
              subject={origin === position ? 'me' : 'here'}
              summary={summarizeNearby(entries, isMetric)}
              isExpanded={isExpanded}
              onPress={toggleSheet}
            />
            <PlaceFilterChips
              filter={state.filter}
              hasUnpinnedPlaces={unpinnedPlaces.length > 0}
              onChange={(filter) => onStateChange({ filter })}
            />
          </>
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
    </BottomSheet>
  );
}

/** A button, so that the sheet can be opened without dragging. */
function SheetHeader({ subject, summary, isExpanded, onPress }) {
  const title = `Near ${subject}`;
  return (
    <Touchable
      label={`${title}, ${summary}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.header}
    >
      <Headline variant="section" accent={subject}>
        {title}
      </Headline>
      <AppText variant="label" style={styles.summary}>
        {summary}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.screen },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    marginTop: -HEADER_OVERLAP_POINTS,
  },
  summary: { flex: 1, textAlign: 'right' },
});
