import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { parseSharedText } from '../../../functions/shared/parseSharedText';
import { Button } from '../../components/controls/Button';
import { PillField } from '../../components/forms/PillField';
import { Icon } from '../../components/graphics/Icon';
import { AppText } from '../../components/text/AppText';
import { UserFacingError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useDevice } from '../../hooks/useRuntime';
import { useStyles } from '../../theme/useStyles';

const URL_PREFIX_PATTERN = /^https?:\/\/(www\.)?/i;

/** The "Link or text" input. While it has no focus, it shows only the link that `text` contains. */
export function SourceField({ text, onChangeText }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { clipboard } = useDevice();
  const [isFocused, setIsFocused] = useState(false);
  const { url } = useMemo(() => parseSharedText(text), [text]);

  const [pasteText] = useAction(async () => {
    const pastedText = await clipboard.readText();
    if (!pastedText) throw new UserFacingError('There’s nothing to paste. Copy a link first.');
    onChangeText(pastedText);
  });

  return (
    <View style={isLargeText ? styles.fullRow : styles.container}>
      <PillField
        isInset
        label="Link or text"
        placeholder="Link or text"
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          !text && (
            <Button
              label="Paste"
              variant="label"
              size="small"
              onPress={pasteText}
              style={styles.pasteButton}
            />
          )
        }
      />
      {url !== null && !isFocused && (
        <View aria-hidden style={styles.linkOverlay}>
          <Icon name="link-outline" size={17} tone="secondary" />
          <AppText tone="secondary" numberOfLines={1} style={styles.linkText}>
            {url.replace(URL_PREFIX_PATTERN, '')}
          </AppText>
        </View>
      )}
    </View>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    container: { flex: 1 },
    fullRow: { width: '100%' },
    pasteButton: { marginRight: spacing.md },
    linkOverlay: {
      alignItems: 'center',
      backgroundColor: colors.background,
      borderRadius: radii.sheet,
      flexDirection: 'row',
      gap: 10,
      inset: sizes.hairline,
      paddingHorizontal: spacing.lg,
      pointerEvents: 'none',
      position: 'absolute',
    },
    linkText: { flex: 1 },
  };
}
