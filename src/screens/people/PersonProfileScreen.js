import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { OwnCollectionCard, SharedCollectionCard } from './ProfileCollectionCards';
import { ProfileEmptyState } from './ProfileEmptyState';
import { ProfileSummary } from './ProfileSummary';
import { Screen } from '../../components/layout/Screen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { AppList } from '../../components/lists/AppList';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { SafetyMenu } from '../../components/people/SafetyMenu';
import { EmptyState } from '../../components/status/EmptyState';
import { ErrorState } from '../../components/status/ErrorState';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { describeError } from '../../domain/errors';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { fetchProfile, selectProfile, selectSharedCollections } from '../../store/people';
import { selectRelation } from '../../store/relations';
import { SPACING } from '../../theme/metrics';

function PersonProfile({ person }) {
  const { followees } = useAccount().sync.workers;
  const paddingBottom = useBottomPadding();
  const relation = useTables((tables) => selectRelation(tables, person.id));
  const collections = useTables(useShallow((tables) => selectSharedCollections(tables, person.id)));
  const isOwnProfile = relation === 'self';
  const CardComponent = isOwnProfile ? OwnCollectionCard : SharedCollectionCard;

  useEffect(() => {
    followees.requestPeople([person.id]);
  }, [followees, person.id]);

  return (
    <Screen>
      <TopBar
        trailing={
          !isOwnProfile && (
            <SafetyMenu person={person} target={{ targetType: 'person', targetId: person.id }} />
          )
        }
      />
      <AppList
        data={collections}
        keyExtractor={(collection) => collection.id}
        renderItem={({ item }) => (
          <View style={styles.card}>
            <CardComponent collection={item} />
          </View>
        )}
        ListHeaderComponent={
          <ProfileSummary
            person={person}
            relation={relation}
            hasCollections={collections.length > 0}
          />
        }
        ListEmptyComponent={<ProfileEmptyState person={person} relation={relation} />}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={{ paddingBottom, paddingHorizontal: SPACING.screen }}
      />
    </Screen>
  );
}

/** `route.params` is `{ userId }` or `{ handle }`. The stored profile shows until the server answers. */
export function PersonProfileScreen({ navigation, route: { params } }) {
  const account = useAccount();
  const storedPerson = useTables((tables) => selectProfile(tables, params));
  const {
    value: person = storedPerson,
    error,
    reload,
  } = useRemoteValue(['profile', params.userId, params.handle], () =>
    fetchProfile(account, params),
  );

  function renderMissingState() {
    if (error) return <ErrorState message={describeError(error)} onRetry={reload} />;
    if (person === undefined) return <SkeletonRows rowCount={3} />;
    return (
      <EmptyState
        icon="help-outline"
        stampText="Not known at this address"
        title="Nobody here by that handle."
        accent="handle."
        message="They may have changed it, or left Findling."
        action={{
          label: 'Find people',
          icon: 'search-outline',
          onPress: () => navigation.replace('FindPeople'),
        }}
      />
    );
  }

  if (person) return <PersonProfile key={person.id} person={person} />;
  return <ScrollScreen header={<TopBar />}>{renderMissingState()}</ScrollScreen>;
}

const styles = StyleSheet.create({
  card: { paddingBottom: 14 },
});
