const MEDIA_URL_PATTERN = /^(https?:\/\/[^?#]+)\/getMedia\?id=([\w-]+)$/;

export function buildMediaUrl(functionsUrl, mediaId) {
  return `${functionsUrl}/getMedia?id=${mediaId}`;
}

/** Returns `{ functionsUrl, mediaId }`, or null when `url` is null or an image of another site. */
export function parseMediaUrl(url) {
  const match = url?.match(MEDIA_URL_PATTERN);
  return match ? { functionsUrl: match[1], mediaId: match[2] } : null;
}

/** Returns the URL of the small copy of an uploaded photo. Any other URL is returned unchanged. */
export function getThumbnailUrl(url) {
  return parseMediaUrl(url) ? `${url}&size=thumbnail` : url;
}
