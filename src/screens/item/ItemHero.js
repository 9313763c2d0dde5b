import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { CoverArt } from './CoverArt';
import { Touchable } from '../../components/controls/Touchable';
import { ImageFade } from '../../components/graphics/ImageFade';
import { ImageWithFallback } from '../../components/graphics/ImageWithFallback';
import { StatusBarScrim } from '../../components/graphics/StatusBarScrim';
import { Thumbnail } from '../../components/graphics/Thumbnail';
import { getImageUri, useThumbnail } from '../../components/items/useThumbnail';
import { useDevice } from '../../hooks/useRuntime';

/** Kinds whose image has lettering, which a crop would cut. */
const COVER_ART_KINDS = ['film', 'book', 'song'];
const HEIGHT_RATIOS = { regular: 0.39, coverArt: 0.47, photo: 0.56 };

function hasCoverArt({ kind, imageUrl, localImagePath }) {
  return COVER_ART_KINDS.includes(kind) && Boolean(imageUrl || localImagePath);
}

export function useItemHeroHeight(item) {
  const { height } = useWindowDimensions();
  if (item.kind === 'photo') return Math.round(height * HEIGHT_RATIOS.photo);
  return Math.round(height * (hasCoverArt(item) ? HEIGHT_RATIOS.coverArt : HEIGHT_RATIOS.regular));
}

/** The item's image, which opens the viewer, or its kind's gradient. */
export function ItemHero({ item }) {
  const navigation = useNavigation();
  const height = useItemHeroHeight(item);
  const thumbnail = useThumbnail(item);
  const imageUri = getImageUri(useDevice(), item);
  const HeroImage = hasCoverArt(item) ? CoverArt : CroppedImage;

  const image = (
    <Thumbnail
      id={item.id}
      kind={item.kind}
      imageUri={hasCoverArt(item) ? null : thumbnail.imageUri}
      size={null}
      radius={0}
      iconSize={64}
      style={{ height }}
    >
      <HeroImage imageUri={imageUri} thumbnailUri={thumbnail.imageUri} height={height} />
    </Thumbnail>
  );

  if (!imageUri) return image;
  return (
    <Touchable
      label="View photo"
      onPress={() => navigation.navigate('PhotoViewer', { itemId: item.id })}
    >
      {image}
    </Touchable>
  );
}

// The thumbnail underneath is already cached, so it shows until the full image loads, and offline.
function CroppedImage({ imageUri, thumbnailUri }) {
  return (
    <>
      {thumbnailUri !== imageUri && <ImageWithFallback uri={imageUri} />}
      {imageUri && <StatusBarScrim />}
      <ImageFade />
    </>
  );
}
