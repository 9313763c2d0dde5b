import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CIRCLE_WINDOW_DAYS } from '../../../functions/shared/limits';
import { EmptyState } from '../../components/status/EmptyState';
import { PendingPullState } from '../../components/status/PendingPullState';
import { useTables } from '../../hooks/useAccount';
import { FEED_CURSOR_ID } from '../../store/feed';
import { hasPulledFollowees, selectFolloweeIds } from '../../store/relations';

const NO_FOLLOWS_TEXTS = {
  title: 'Follow people whose taste you trust.',
  accent: 'trust.',
  message: 'What they save, collect and write shows up here. No likes and no endless feed.',
};

const NO_ACTIVITY_TEXTS = {
  title: 'All quiet for now.',
  accent: 'quiet',
  message: `Finds from the people you follow show up here as they arrive, and stay for ${CIRCLE_WINDOW_DAYS} days.`,
};

function isFeedLoaded(tables) {
  return tables.cursors.has(FEED_CURSOR_ID) && hasPulledFollowees(tables);
}

export function FeedEmptyState() {
  const navigation = useNavigation();
  const isLoaded = useTables(isFeedLoaded);
  const hasFollowees = useTables((tables) => selectFolloweeIds(tables).size > 0);

  if (!isLoaded) return <PendingPullState subject="Your circle" />;
  return (
    <EmptyState
      {...(hasFollowees ? NO_ACTIVITY_TEXTS : NO_FOLLOWS_TEXTS)}
      icon="people-outline"
      stampText="Findling · Good finds travel · By hand"
      action={{
        label: hasFollowees ? 'Find more people' : 'Find people to follow',
        icon: 'person-add-outline',
        variant: hasFollowees ? 'secondary' : 'primary',
        onPress: () => navigation.navigate('FindPeople'),
      }}
      style={styles.emptyState}
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingBottom: 0, paddingTop: 56 },
});
