import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from './PersonAvatar';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../theme/metrics';
import { Handle } from '../text/Handle';
import { Headline } from '../text/Headline';

const LONG_NAME_LENGTH = 16;
const LARGE_TEXT_AVATAR_SIZE = 48;

/** The avatar, name and handle at the top of a profile. */
export function PersonHeader({ person, avatarSize = 84, trailing, style }) {
  const isLargeText = useIsLargeText();
  const nameVariant = person.displayName.length > LONG_NAME_LENGTH ? 'section' : 'subheadline';

  return (
    <View style={[styles.header, style]}>
      <PersonAvatar person={person} size={isLargeText ? LARGE_TEXT_AVATAR_SIZE : avatarSize} />
      <View style={styles.names}>
        <Headline variant={nameVariant} numberOfLines={3}>
          {person.displayName}
        </Headline>
        <Handle handle={person.handle} variant="label" />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg },
  names: { flex: 1, gap: SPACING.xxs },
});
