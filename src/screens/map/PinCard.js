import { FlatList } from 'react-native';

import { PlaceRow } from './PlaceRow';
import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { formatDistance } from '../../domain/map/format';
import { getDistanceMeters } from '../../domain/map/geodesy';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useRuntime';
import { useStyles } from '../../theme/useStyles';

/** Two rows and the top of a third. */
const LIST_MAX_HEIGHT = 150;
const SINGLE_CARD_HEIGHT = 100;
const LIST_CARD_HEIGHT = 200;

/** Returns `viewport` without the area that the card for `places` will cover. */
export function getViewportAboveCard(viewport, places) {
  const { top, bottom } = viewport.insets;
  const cardHeight = places.length === 1 ? SINGLE_CARD_HEIGHT : LIST_CARD_HEIGHT;
  return { ...viewport, insets: { top, bottom: bottom + cardHeight } };
}

/** The pressed pin's place, or all the places that share its spot. */
export function PinCard({ places, position, onClose, onLayout }) {
  const styles = useStyles(createStyles);
  const isMetric = useDevice().system.usesMetricUnits();
  const [place] = places;
  const isSingle = places.length === 1;
  const title = isSingle ? place.title : `${places.length} places here`;
  const closeButton = (
    <IconButton icon="close" label="Close card" variant="plain" onPress={onClose} />
  );
  useAnnouncement(title);

  return (
    <Card isPadded={false} label="Selected pin" onLayout={onLayout} style={styles.card}>
      {isSingle ? (
        <PlaceRow
          place={place}
          detail={
            position
              ? `${formatDistance(getDistanceMeters(position, place), isMetric)} away`
              : undefined
          }
          comment={place.comment || place.address}
          maxLineCount={1}
          trailing={closeButton}
          hasDivider={false}
        />
      ) : (
        <>
          <SectionHeader title={title} trailing={closeButton} style={styles.header} />
          <FlatList
            data={places}
            renderItem={({ item }) => (
              <PlaceRow place={item} thumbnailSize={40} maxLineCount={1} hasDivider={false} />
            )}
            style={styles.list}
          />
        </>
      )}
    </Card>
  );
}

function createStyles({ colors, spacing }) {
  return {
    card: {
      borderColor: colors.borderStrong,
      boxShadow: `0 4px 18px ${colors.shadow}`,
      paddingLeft: spacing.md,
    },
    header: { marginBottom: -spacing.sm },
    list: { maxHeight: LIST_MAX_HEIGHT, paddingRight: spacing.md },
  };
}
