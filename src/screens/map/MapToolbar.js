import { View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Icon } from '../../components/graphics/Icon';
import { AppText } from '../../components/text/AppText';
import { useTables } from '../../hooks/useAccount';
import { selectMapCollection } from '../../store/places';
import { useStyles } from '../../theme/useStyles';

const SCOPE_OPTIONS = [
  { value: 'mine', label: 'Mine' },
  { value: 'circle', label: 'My circle' },
];

export function MapToolbar({ state, onStateChange, isLocating, onRecenter }) {
  const styles = useStyles(createStyles);
  const collectionTitle = useTables(
    (tables) => selectMapCollection(tables, state.collectionId)?.title,
  );

  return (
    <View style={styles.toolbar}>
      {collectionTitle ? (
        <View style={styles.collection}>
          <Icon name="albums-outline" size={16} tone="accent" />
          <AppText role="heading" variant="button" numberOfLines={1} style={styles.stretched}>
            {collectionTitle}
          </AppText>
          <IconButton
            icon="close"
            label="Leave this collection"
            variant="plain"
            onPress={() =>
              onStateChange({ collectionId: undefined, cameraTarget: { type: 'position' } })
            }
          />
        </View>
      ) : (
        <SegmentedControl
          options={SCOPE_OPTIONS}
          value={state.scope}
          onChange={(scope) => onStateChange({ scope, selectedIds: [] })}
          style={styles.stretched}
        />
      )}
      <IconButton
        icon="locate-outline"
        label="Centre on me"
        variant="surface"
        isLoading={isLocating}
        onPress={onRecenter}
      />
    </View>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    toolbar: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    stretched: { flex: 1 },
    collection: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderRadius: radii.full,
      boxShadow: `inset 0 0 0 ${sizes.hairline}px ${colors.borderStrong}`,
      flex: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingLeft: spacing.lg,
    },
  };
}
