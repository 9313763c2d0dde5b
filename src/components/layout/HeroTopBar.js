import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopBar } from './TopBar';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../controls/IconButton';

/**
 * A TopBar that floats over a hero. Once `isHeroHidden`, it is opaque and shows `title`. `actions`
 * are IconButton props; falsy entries are skipped.
 */
export function HeroTopBar({ title, actions = [], isHeroHidden, hasImage = true, onLayout }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOverImage = hasImage && !isHeroHidden;

  return (
    <View
      onLayout={onLayout}
      style={[styles.container, { paddingTop: insets.top }, isHeroHidden && styles.opaque]}
    >
      {isFocused && isOverImage && <StatusBar style="light" />}
      <TopBar
        isOverImage={isOverImage}
        title={isHeroHidden ? title : null}
        trailing={actions.filter(Boolean).map((action) => (
          <IconButton
            key={action.label}
            variant={isOverImage ? 'overImage' : 'outline'}
            {...action}
          />
        ))}
        style={styles.bar}
      />
    </View>
  );
}

function createStyles({ colors, sizes }) {
  return {
    container: {
      left: 0,
      pointerEvents: 'box-none',
      position: 'absolute',
      right: 0,
      top: 0,
      zIndex: 1,
    },
    opaque: {
      backgroundColor: colors.background,
      boxShadow: `0 ${sizes.hairline}px 0 ${colors.border}`,
      pointerEvents: 'auto',
    },
    bar: { position: 'relative', top: 0 },
  };
}
