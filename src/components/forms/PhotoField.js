import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { SPACING } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { ActionMenu } from '../overlays/ActionMenu';
import { AppText } from '../text/AppText';

export const PHOTO_PREVIEW_SIZE = 84;

/**
 * A row that adds, replaces or removes one photo, with its preview as `children`. Each of `sources`
 * is `{ label, icon, requestUri }`. `onChange` receives the new URI, or null on removal.
 */
export function PhotoField({ imageUri, hint, menuTitle, sources, onChange, children }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = imageUri ? 'Change photo' : 'Add a photo';

  const [replacePhoto] = useAction(async (requestUri) => {
    const photoUri = await requestUri();
    if (photoUri) onChange(photoUri);
  });

  const actions = sources.map(({ requestUri, ...source }) => ({
    ...source,
    onPress: () => replacePhoto(requestUri),
  }));
  if (imageUri) {
    actions.push({
      label: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onChange(null),
    });
  }

  function handlePress() {
    if (actions.length === 1) actions[0].onPress();
    else setIsMenuOpen(true);
  }

  return (
    <>
      <Touchable label={label} onPress={handlePress} style={styles.row}>
        {children}
        <View style={styles.texts}>
          <AppText variant="title">{label}</AppText>
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        </View>
      </Touchable>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={menuTitle ?? label}
        actions={actions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg },
  texts: { flex: 1 },
});
