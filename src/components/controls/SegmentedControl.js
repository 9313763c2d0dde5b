import { View } from 'react-native';

import { TabList } from './TabList';
import { Touchable } from './Touchable';
import { useStyles } from '../../theme/useStyles';
import { AppText } from '../text/AppText';
import { FontScaleLimit } from '../text/FontScaleLimit';

/** Switches between views. `options` is a list of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles(createStyles);

  return (
    <FontScaleLimit>
      <TabList style={[styles.track, style]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  tone={isSelected ? 'inverse' : 'muted'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </TabList>
    </FontScaleLimit>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  const trackPadding = 5;

  return {
    track: {
      backgroundColor: colors.surface,
      borderRadius: radii.full,
      boxShadow: `inset 0 0 0 ${sizes.hairline}px ${colors.border}`,
      flexDirection: 'row',
      paddingHorizontal: trackPadding,
    },
    target: { flex: 1, paddingVertical: trackPadding },
    segment: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderRadius: radii.full,
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget - 2 * trackPadding,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
    },
    selected: { backgroundColor: colors.backgroundInverse },
  };
}
