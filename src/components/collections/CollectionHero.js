import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CollectionCover } from './CollectionCover';
import { useCoverThumbnails } from './useCoverThumbnails';
import { SPACING } from '../../theme/metrics';
import { ImageFade } from '../graphics/ImageFade';
import { StatusBarScrim } from '../graphics/StatusBarScrim';
import { ScreenIntro } from '../layout/ScreenIntro';

const COVER_HEIGHT_RATIO = 0.33;
const HEADLINE_MAX_LENGTH = 48;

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
        {items.length > 0 && <StatusBarScrim />}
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
  intro: { gap: SPACING.xs, paddingHorizontal: SPACING.screen },
});
