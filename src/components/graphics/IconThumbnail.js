import { View } from 'react-native';

import { Icon } from './Icon';
import { useStyles } from '../../theme/useStyles';

/** An Icon in a frame the size of a Thumbnail, for a row that has no item. */
export function IconThumbnail(iconProps) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.thumbnail}>
      <Icon size={24} {...iconProps} />
    </View>
  );
}

function createStyles({ colors, radii, sizes }) {
  return {
    thumbnail: {
      alignItems: 'center',
      backgroundColor: colors.background,
      borderColor: colors.borderStrong,
      borderRadius: radii.thumbnail,
      borderWidth: sizes.hairline,
      height: sizes.thumbnail,
      justifyContent: 'center',
      width: sizes.thumbnail,
    },
  };
}
