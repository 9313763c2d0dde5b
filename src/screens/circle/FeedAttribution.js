import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { AppText } from '../../components/text/AppText';
import { Handle } from '../../components/text/Handle';
import { formatShortTime } from '../../domain/timeLabels';
import { useRow } from '../../hooks/useAccount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../theme/metrics';

/** "@noor saved a book · 12 min". It opens the profile, unless `onPress` gives the text a target. */
export function FeedAttribution({ row, nowMs, description, onPress, trailing }) {
  const navigation = useNavigation();
  const actor = useRow('people', row.actorId);
  const lineCount = useIsLargeText() ? 4 : 2;

  function openProfile() {
    navigation.navigate('PersonProfile', { userId: row.actorId });
  }

  if (!actor) return null;
  return (
    <View style={styles.attribution}>
      <Touchable
        label={`Profile of ${actor.displayName}`}
        onPress={openProfile}
        style={styles.avatar}
      >
        <PersonAvatar person={actor} size={28} />
      </Touchable>
      <Touchable
        label={`@${actor.handle} ${description}`}
        onPress={onPress ?? openProfile}
        style={styles.description}
      >
        <AppText variant="caption" tone="secondary" numberOfLines={lineCount}>
          <Handle handle={actor.handle} tone="primary" weight="semibold" /> {description}
        </AppText>
      </Touchable>
      {trailing}
      <AppText variant="label">{formatShortTime(row.serverCreatedAt, nowMs)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { alignItems: 'center', flexDirection: 'row', paddingTop: 6 },
  avatar: { justifyContent: 'center', marginRight: -6 },
  description: { flex: 1, justifyContent: 'center', marginRight: SPACING.sm },
});
