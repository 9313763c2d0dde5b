import { ScrollView, StyleSheet, View } from 'react-native';

import { AppearanceRow } from './AppearanceRow';
import { NotificationsRow } from './NotificationsRow';
import { SyncStatusCard } from './SyncStatusCard';
import { Avatar } from '../../components/Avatar';
import { Handle } from '../../components/Handle';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAccount, useRow } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignOut';
import { SPACING } from '../../theme/metrics';

export function ProfileScreen({ navigation }) {
  const { device, email, userId } = useAccount();
  const profile = useRow('profile', userId);
  const confirmSignOut = useSignOut();

  function renderLink(routeName, icon, title) {
    return <ListRow icon={icon} title={title} onPress={() => navigation.navigate(routeName)} />;
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Avatar
            id={userId}
            name={profile.displayName}
            size={72}
            imageUri={
              profile.localImagePath
                ? device.photos.getUri(profile.localImagePath)
                : profile.avatarUrl
            }
          />
          <View style={styles.names}>
            <Headline variant="subheadline" numberOfLines={2}>
              {profile.displayName}
            </Headline>
            <Handle handle={profile.handle} variant="label" />
          </View>
          <IconButton
            icon="create-outline"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
        <SyncStatusCard onPress={() => navigation.navigate('SyncStatus')} />
        <ListGroup title="People">
          {renderLink('Connections', 'people-outline', 'Following and followers')}
          {renderLink('ShareProfile', 'qr-code-outline', 'Share my profile')}
          {renderLink('MyNotes', 'document-text-outline', 'My notes')}
          {renderLink('BlockedPeople', 'ban-outline', 'Blocked people')}
        </ListGroup>
        <ListGroup title="App">
          <NotificationsRow onPress={() => navigation.navigate('NotificationSettings')} />
          <AppearanceRow />
          {renderLink('Transfer', 'swap-vertical-outline', 'Import and export')}
          {renderLink('About', 'information-circle-outline', 'About, terms and privacy')}
        </ListGroup>
        <ListGroup title="Account">
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            subtitle={email}
            onPress={confirmSignOut}
          />
          <ListRow
            icon="trash-outline"
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.screen },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg, marginBottom: SPACING.sm },
  names: { flex: 1, gap: SPACING.xxs },
});
