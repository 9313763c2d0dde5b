import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCoverThumbnails } from './useCoverThumbnails';
import { DARK_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { CollectionCover } from '../CollectionCover';
import { ImageFade } from '../ImageFade';
import { ScreenIntro } from '../ScreenIntro';

const COVER_HEIGHT_RATIO = 0.33;
const HEADLINE_MAX_LENGTH = 48;
const STATUS_BAR_SCRIM_COLORS = [DARK_COLORS.imageOverlay, DARK_COLORS.backgroundTransparent];

export function useHeroCoverHeight() {
  return Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
}

/** The top of a collection's screen: the cover of `items`, `label`, the title and the description. */
export function CollectionHero({ collection: { title, description }, items, label }) {
  const thumbnails = useCoverThumbnails(items);
  const coverHeight = useHeroCoverHeight();

  return (
    <View>
      <View>
        <CollectionCover items={thumbnails} height={coverHeight} />
        {items.length > 0 && (
          <LinearGradient colors={STATUS_BAR_SCRIM_COLORS} style={styles.scrim} />
        )}
        <ImageFade />
      </View>
      <ScreenIntro
        label={label}
        title={title}
        variant={title.length > HEADLINE_MAX_LENGTH ? 'section' : 'headline'}
        style={styles.intro}
      >
        {description}
      </ScreenIntro>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { height: 110, left: 0, position: 'absolute', right: 0, top: 0 },
  intro: { gap: SPACING.xs, paddingHorizontal: SPACING.screen },
});
