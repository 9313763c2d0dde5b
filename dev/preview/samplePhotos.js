import { drawArtwork } from '../seed/artwork/index.mjs';

const SAMPLE_ARTWORK = ['rooftops/peach', 'sea/dusk', 'table/olive', 'tiles/ember'];

/** Returns `photoCount` image URIs, which stand for photos shared from another app. */
export function createSamplePhotoUris(photoCount) {
  return Array.from({ length: photoCount }, (_, index) => {
    const svg = drawArtwork({ artwork: SAMPLE_ARTWORK[index % SAMPLE_ARTWORK.length] });
    return URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  });
}
