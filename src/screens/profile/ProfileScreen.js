import { ScrollView, StyleSheet } from 'react-native';

import { AppearanceRow } from './AppearanceRow';
import { NotificationsRow } from './NotificationsRow';
import { SyncStatusCard } from './SyncStatusCard';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { PersonHeader } from '../../components/people/PersonHeader';
import { useAccount, useRow } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignOut';
import { SPACING } from '../../theme/metrics';

export function ProfileScreen({ navigation }) {
  const { email, userId } = useAccount();
  const profile = useRow('profile', userId);
  const confirmSignOut = useSignOut();

  function renderLink(routeName, icon, title) {
    return <ListRow icon={icon} title={title} onPress={() => navigation.navigate(routeName)} />;
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <PersonHeader
          person={profile}
          avatarSize={72}
          style={styles.header}
          trailing={
            <IconButton
              icon="create-outline"
              label="Edit profile"
              onPress={() => navigation.navigate('EditProfile')}
            />
          }
        />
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
  header: { marginBottom: SPACING.sm },
});
