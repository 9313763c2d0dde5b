import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceRow } from './PlaceRow';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/graphics/Icon';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { SheetList } from '../../components/overlays/SheetList';
import { AppText } from '../../components/text/AppText';
import { formatBearing, formatDistance } from '../../domain/map/format';
import { getBearingDegrees } from '../../domain/map/geodesy';
import { useAccount } from '../../hooks/useAccount';
import { SPACING } from '../../theme/metrics';

const NO_ENTRIES = [];
/** The "navigate" icon points north-east. */
const ARROW_ICON_DEGREES = 45;
/** Nearer than a position's usual error, a bearing means nothing. */
const SAME_SPOT_METERS = 15;

/** Lists the `entries` of sortByDistance, then the places that have no pin. */
export function NearbyList({
  entries = NO_ENTRIES,
  unpinnedPlaces,
  origin,
  isMetric,
  emptyContent,
}) {
  const rows = useMemo(
    () => entries.concat(unpinnedPlaces.map((place) => ({ place }))),
    [entries, unpinnedPlaces],
  );

  function renderRow({ item: { place, distanceMeters }, index }) {
    if (index >= entries.length) {
      return <UnpinnedRow place={place} isFirst={index === entries.length} />;
    }
    return (
      <NearbyRow
        place={place}
        origin={origin}
        distanceMeters={distanceMeters}
        isMetric={isMetric}
      />
    );
  }

  return (
    <SheetList
      aria-label="Places by distance"
      data={rows}
      keyExtractor={({ place }) => place.id}
      renderItem={renderRow}
      windowSize={5}
      ListEmptyComponent={emptyContent}
    />
  );
}

const NearbyRow = memo(function NearbyRow({ place, origin, distanceMeters, isMetric }) {
  const trailing =
    distanceMeters < SAME_SPOT_METERS ? (
      <AppText variant="label" tone="accent">
        Here
      </AppText>
    ) : (
      <Direction
        distanceText={formatDistance(distanceMeters, isMetric)}
        bearingDegrees={getBearingDegrees(origin, place)}
      />
    );
  return <PlaceRow place={place} trailing={trailing} isTrailingWide />;
});

function Direction({ distanceText, bearingDegrees }) {
  return (
    <View
      accessible
      aria-label={`${distanceText} ${formatBearing(bearingDegrees)}`}
      style={styles.direction}
    >
      <View
        style={{ transform: [{ rotate: `${Math.round(bearingDegrees) - ARROW_ICON_DEGREES}deg` }] }}
      >
        <Icon name="navigate" size={12} tone="primary" />
      </View>
      <AppText variant="label" tone="primary">
        {distanceText}
      </AppText>
    </View>
  );
}

const UnpinnedRow = memo(function UnpinnedRow({ place, isFirst }) {
  const navigation = useNavigation();
  const isOwn = place.ownerId === useAccount().userId;

  return (
    <>
      {isFirst && <SectionHeader title="No pin yet" style={styles.sectionHeader} />}
      <PlaceRow
        place={place}
        isTrailingWide
        trailing={
          isOwn && (
            <Button
              variant="label"
              label="Add pin"
              aria-label={`Add pin for ${place.title}`}
              onPress={() => navigation.navigate('PinEditor', { itemId: place.id })}
            />
          )
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  direction: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  sectionHeader: { marginBottom: -SPACING.xs, marginTop: SPACING.sm },
});
