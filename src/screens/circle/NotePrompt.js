import { useNavigation } from '@react-navigation/native';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/graphics/Icon';
import { AppText } from '../../components/text/AppText';
import { useStyles } from '../../theme/useStyles';

export function NotePrompt() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  return (
    <Touchable
      label="Write a note"
      onPress={() => navigation.navigate('NoteComposer')}
      style={styles.prompt}
    >
      <Icon name="create-outline" size={18} tone="muted" />
      <AppText tone="muted" style={styles.text}>
        Write a note to your followers
      </AppText>
    </Touchable>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    prompt: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.sheet,
      borderWidth: sizes.hairline,
      flexDirection: 'row',
      gap: 10,
      marginBottom: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
  };
}
