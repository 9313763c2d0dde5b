import { fetchPage } from './fetchPage.js';
import { readPageMetadata } from './pageMetadata.js';
import { NAME_ADDRESS_SEPARATOR } from '../../shared/detection/caption.js';
import { classifyUrl } from '../../shared/detection/classifyUrl.js';
import { refinePlaceKind } from '../../shared/detection/foodWords.js';
import { fitText, isOwnSiteName, removeTitleNoise } from '../../shared/detection/titleNoise.js';
import { parseWebUrl } from '../../shared/detection/urls.js';
import { isPlaceKind } from '../../shared/kinds.js';
import { ADDRESS_MAX_LENGTH, TITLE_MAX_LENGTH } from '../../shared/limits.js';

const EMPTY_INSPECTION = {
  kind: null,
  title: null,
  imageUrl: null,
  lat: null,
  lng: null,
  address: null,
};
const GOOGLE_HOST_PATTERN = /(?:^|\.)(?:google(?:\.[a-z]{2,3}){0,2}|goo\.gl|g\.page)$/;

function readPageTitle({ title = '', siteName }, linkSiteNames) {
  const pageTitle = removeTitleNoise(title, [siteName, ...linkSiteNames]);
  return isOwnSiteName(pageTitle, linkSiteNames) ? '' : pageTitle;
}

// A Google page centres its coordinates and its map image on the requester, which is this server.
function removeRequesterLocation(metadata) {
  const imageUrl = metadata.imageUrl?.includes('/staticmap') ? null : metadata.imageUrl;
  return { ...metadata, imageUrl, position: null };
}

function readTrustedMetadata(page, { host, classification }) {
  // The page of a dropped pin describes the map app and not the place.
  const isDroppedPin = classification.position && !classification.name;
  if (!page.html || isDroppedPin) return {};
  const metadata = readPageMetadata(page);
  return GOOGLE_HOST_PATTERN.test(host) ? removeRequesterLocation(metadata) : metadata;
}

function describePlace({ kind, pageTitle, classification, metadata }) {
  const [pageName, titleAddress] = pageTitle.split(NAME_ADDRESS_SEPARATOR);
  const name = classification.isMapLink ? (classification.name ?? pageName) : pageName;
  const position = classification.position ?? metadata.position;
  return {
    // Without a name, 'place' could replace a 'restaurant' that the share text gave.
    kind: kind === 'place' && !name && !position ? null : refinePlaceKind(kind, name),
    title: fitText(name, TITLE_MAX_LENGTH),
    address: fitText(
      classification.address ?? metadata.address ?? titleAddress,
      ADDRESS_MAX_LENGTH,
    ),
    ...position,
  };
}

/**
 * Returns `{ url, kind, title, imageUrl, lat, lng, address }` within an item's limits, with null
 * for what is unknown. `url` is the address after redirects, and its site rule overrides the page's
 * metadata. `fetchOptions` go to `fetchPage`.
 */
export async function inspectUrl(url, fetchOptions) {
  const page = await fetchPage(url, fetchOptions);
  const urlParts = parseWebUrl(page.url);
  if (!urlParts) return { ...EMPTY_INSPECTION, url };

  const { host } = urlParts;
  const classification = classifyUrl(urlParts);
  const metadata = readTrustedMetadata(page, { host, classification });
  const kind = classification.kind ?? metadata.kind ?? null;
  const pageTitle = readPageTitle(metadata, [classification.siteName, host]);
  const fields = isPlaceKind(kind)
    ? describePlace({ kind, pageTitle, classification, metadata })
    : { kind, title: fitText(pageTitle, TITLE_MAX_LENGTH) };
  return { ...EMPTY_INSPECTION, url: page.url, imageUrl: metadata.imageUrl ?? null, ...fields };
}
