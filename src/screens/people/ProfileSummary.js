import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { joinIds } from '../../../functions/shared/documentIds';
import { Button } from '../../components/controls/Button';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { PersonHeader } from '../../components/people/PersonHeader';
import { RelationButton } from '../../components/people/RelationButton';
import { Banner } from '../../components/status/Banner';
import { isLiveRow } from '../../domain/rows';
import { useAccount, useRow } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { discardFailedRow } from '../../store/unsyncedRows';
import { SPACING } from '../../theme/metrics';

function FailedFollowBanner({ person }) {
  const account = useAccount();
  const follow = useRow('follows', joinIds(account.userId, person.id));
  const [discardFollow] = useAction(() => discardFailedRow(account, 'follows', follow.id));

  if (!isLiveRow(follow) || follow.syncState !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      message={`You can’t follow @${person.handle} right now.`}
      onDismiss={discardFollow}
    />
  );
}

export function ProfileSummary({ person, relation, hasCollections }) {
  const navigation = useNavigation();
  const isOwnProfile = relation === 'self';

  return (
    <View style={styles.summary}>
      <PersonHeader person={person} />
      {isOwnProfile ? (
        <Button
          label="Share my profile"
          icon="qr-code-outline"
          variant="secondary"
          onPress={() => navigation.navigate('ShareProfile')}
        />
      ) : (
        <RelationButton person={person} />
      )}
      <FailedFollowBanner person={person} />
      {hasCollections && (
        <SectionHeader title={isOwnProfile ? 'Collections your followers see' : 'Collections'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 20, paddingBottom: 6, paddingTop: SPACING.sm },
});
