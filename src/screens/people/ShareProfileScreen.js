import { View } from 'react-native';
import QRCode from 'react-qr-code';

import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { AppText } from '../../components/text/AppText';
import { Handle } from '../../components/text/Handle';
import { buildProfileUrl } from '../../domain/deepLinks';
import { useAccount, useRow } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCopyLink } from '../../hooks/useCopyText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { LIGHT_COLORS } from '../../theme/colors';
import { useStyles } from '../../theme/useStyles';

const QR_CODE_SIZE = 176;

export function ShareProfileScreen() {
  const styles = useStyles(createStyles);
  const { device, userId } = useAccount();
  const profile = useRow('profile', userId);
  const headlineVariant = useIsShortWindow() ? 'subheadline' : 'headline';
  const profileUrl = buildProfileUrl(profile.handle);

  const [shareLink] = useAction(() =>
    device.shares.shareText(`I’m @${profile.handle} on Findling: ${profileUrl}`),
  );
  const copyLink = useCopyLink(profileUrl);

  return (
    <ScrollScreen
      header={<TopBar />}
      footer={
        <View style={styles.actions}>
          <Button label="Copy link" variant="secondary" onPress={copyLink} style={styles.action} />
          <Button label="Share" icon="share-outline" onPress={shareLink} style={styles.action} />
        </View>
      }
      contentStyle={styles.content}
    >
      <ScreenIntro
        label="Bring a friend in"
        title="Share your profile."
        accent="profile."
        variant={headlineVariant}
      >
        The code and the link open your profile on any phone that has Findling.
      </ScreenIntro>
      <Card style={styles.card}>
        <View style={styles.identity}>
          <PersonAvatar person={profile} size={44} />
          <View style={styles.names}>
            <AppText variant="title" numberOfLines={2}>
              {profile.displayName}
            </AppText>
            <Handle handle={profile.handle} variant="label" />
          </View>
        </View>
        <View accessible role="img" aria-label={`QR code for ${profileUrl}`} style={styles.code}>
          <QRCode
            value={profileUrl}
            size={QR_CODE_SIZE}
            level="M"
            fgColor={LIGHT_COLORS.text}
            bgColor={LIGHT_COLORS.background}
          />
        </View>
        <AppText selectable variant="caption" tone="secondary" isCentered>
          {profileUrl}
        </AppText>
      </Card>
    </ScrollScreen>
  );
}

function createStyles({ radii, spacing }) {
  return {
    content: { gap: spacing.xl, paddingTop: spacing.md },
    card: { alignItems: 'center', gap: spacing.lg },
    identity: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, maxWidth: '100%' },
    names: { flexShrink: 1, gap: spacing.xxs },
    // Scanners need dark modules inside a light margin, in both themes.
    code: { backgroundColor: LIGHT_COLORS.background, borderRadius: radii.card, padding: 28 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1 },
  };
}
