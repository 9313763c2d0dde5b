import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/status/EmptyState';
import { PendingPullState } from '../../components/status/PendingPullState';
import { AppText } from '../../components/text/AppText';
import { useTables } from '../../hooks/useAccount';
import { hasPulledPlaces } from '../../store/places';
import { SPACING } from '../../theme/metrics';

const FILTER_MESSAGES = {
  restaurant: 'No restaurants here yet.',
  place: 'Only restaurants here so far.',
  unpinned: 'Every place has a pin.',
};

/** Why the list is empty. `isFiltered` means that there are places, but none passes the filter. */
export function NoPlaces({ state, isFiltered, onStateChange }) {
  const navigation = useNavigation();
  const isPulled = useTables((tables) => hasPulledPlaces(tables, state.scope));

  if (isFiltered) {
    return (
      <View style={styles.filtered}>
        <AppText tone="secondary" isCentered>
          {FILTER_MESSAGES[state.filter]}
        </AppText>
        <Button
          variant="text"
          size="small"
          label="Clear filter"
          onPress={() => onStateChange({ filter: 'all' })}
        />
      </View>
    );
  }
  if (!isPulled) return <PendingPullState subject="These places" />;

  const emptyStates = {
    mine: {
      icon: 'location-outline',
      title: 'Your map starts here.',
      accent: 'here.',
      message:
        'Tap + to save where you are or a map link. Your places show up here, even with no signal.',
      action: { label: 'Import saved places', onPress: () => navigation.navigate('Transfer') },
    },
    circle: {
      icon: 'people-outline',
      title: 'No places from your circle yet.',
      accent: 'circle',
      message: 'When people you follow save a restaurant or a place, it shows up here.',
      action: { label: 'Find people', onPress: () => navigation.navigate('FindPeople') },
    },
    collection: {
      icon: 'albums-outline',
      title: 'No places in this collection.',
      message: 'Add a restaurant or a place to it, and it shows up here.',
      action: {
        label: 'Back to my map',
        onPress: () => onStateChange({ collectionId: undefined }),
      },
    },
  };
  const emptyState = emptyStates[state.collectionId ? 'collection' : state.scope];
  return <EmptyState isCompact {...emptyState} style={styles.emptyState} />;
}

const styles = StyleSheet.create({
  filtered: { alignItems: 'center', paddingTop: SPACING.xxl },
  emptyState: { gap: SPACING.md, paddingTop: SPACING.sm },
});
