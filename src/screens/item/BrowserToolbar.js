import { View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { useAction } from '../../hooks/useAction';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useCopyLink } from '../../hooks/useCopyText';
import { useDevice } from '../../hooks/useRuntime';
import { useStyles } from '../../theme/useStyles';

/** The actions on the page at `url`. */
export function BrowserToolbar({ url, canGoBack, onBack, onReload }) {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomPadding();
  const { shares } = useDevice();
  const copyLink = useCopyLink(url);
  const [shareLink] = useAction(() => shares.shareText(url));
  const buttonProps = { variant: 'plain', tone: 'primary', iconSize: 22 };

  return (
    <View role="toolbar" style={[styles.toolbar, { paddingBottom }]}>
      <IconButton
        {...buttonProps}
        icon="chevron-back"
        label="Previous page"
        isDisabled={!canGoBack}
        onPress={onBack}
      />
      <IconButton {...buttonProps} icon="refresh" label="Reload" onPress={onReload} />
      <IconButton {...buttonProps} icon="copy-outline" label="Copy link" onPress={copyLink} />
      <IconButton {...buttonProps} icon="share-outline" label="Share" onPress={shareLink} />
    </View>
  );
}

function createStyles({ colors, sizes, spacing }) {
  return {
    toolbar: {
      borderTopColor: colors.border,
      borderTopWidth: sizes.hairline,
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.screen,
      paddingTop: spacing.xs,
    },
  };
}
