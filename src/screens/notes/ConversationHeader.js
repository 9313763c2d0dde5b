import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { TopBar } from '../../components/layout/TopBar';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { SafetyMenu } from '../../components/people/SafetyMenu';
import { AppText } from '../../components/text/AppText';
import { useRow } from '../../hooks/useAccount';
import { SPACING } from '../../theme/metrics';

export function ConversationHeader({ personId }) {
  const navigation = useNavigation();
  const person = useRow('people', personId);
  const name = person ? `@${person.handle}` : 'Someone';

  return (
    <TopBar
      trailing={
        <SafetyMenu person={person} target={{ targetType: 'person', targetId: personId }} />
      }
    >
      <Touchable
        label={name}
        accessibilityHint="Opens their profile"
        onPress={() => navigation.navigate('PersonProfile', { userId: personId })}
        style={styles.person}
      >
        <PersonAvatar person={person} size={36} />
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="label" numberOfLines={1}>
            Only you two
          </AppText>
        </View>
      </Touchable>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  person: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
