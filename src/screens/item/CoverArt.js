import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';

import { ImageFade } from '../../components/graphics/ImageFade';
import { StatusBarScrim } from '../../components/graphics/StatusBarScrim';
import { SIZES, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';

const BACKDROP_BLUR_RADIUS = 40;
const TOP_BAR_HEIGHT = SIZES.touchTarget + SPACING.xl;

/** Fills a hero of `height` with a whole poster or sleeve, over a blurred copy of it. */
export function CoverArt({ imageUri, thumbnailUri, height }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(null);
  const top = insets.top + TOP_BAR_HEIGHT;
  const frameSize = { width: width - 2 * SPACING.screen, height: height - top - SPACING.xxl };
  const coverSize = aspectRatio ? fitContainer(aspectRatio, frameSize) : frameSize;

  return (
    <>
      <Image
        source={{ uri: thumbnailUri }}
        alt=""
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={StyleSheet.absoluteFill}
      />
      <StatusBarScrim />
      <ImageFade height={height / 2} />
      <View style={[styles.frame, frameSize, { top }]}>
        <View style={Boolean(aspectRatio) && styles.shadow}>
          <Image
            source={{ uri: imageUri }}
            placeholder={{ uri: thumbnailUri }}
            alt=""
            contentFit="contain"
            placeholderContentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={[styles.cover, coverSize]}
          />
        </View>
      </View>
    </>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      left: spacing.screen,
      position: 'absolute',
    },
    shadow: { borderRadius: radii.thumbnail, boxShadow: `0 6px 18px ${colors.shadow}` },
    cover: { borderRadius: radii.thumbnail },
  };
}
