import { readInDatum } from '../maps/datums.js';
import { GOOGLE_MAPS_READERS } from '../maps/googleMaps.js';
import {
  decodeGe0Code,
  decodeGeohash,
  decodeOpenStreetMapCode,
  decodePlusCode,
} from '../maps/gridCodes.js';
import {
  parseAddress,
  parseLatLng,
  parseLngLat,
  parseName,
  parseNameSlug,
  readGridCode,
  readParameter,
  readParameterPair,
  readPattern,
} from '../maps/placeReaders.js';
import { parsePlaceQuery } from '../maps/placeText.js';

// Beside `ll`, `q` is the pin's label and not a search, so a comma in it starts no address.
function readAppleQuery({ parameters }) {
  const query = parameters.get('q') ?? '';
  const place = parsePlaceQuery(query);
  return parameters.has('ll') && !place.position ? { name: query } : place;
}

const YANDEX_MAPS = {
  name: 'Yandex Maps',
  idPattern: /\/(?:org|geo|house|-)\/.|[?&]oid=\d|^\/maps\/\d/,
  readers: [
    // Unlike the other parameters, the stops of a route have their latitude first.
    readPattern(/[?&]rtext=[^&#]*(?:~|%7E)([^&#]+)/i, parseLatLng),
    readParameter('whatshere[point] poi[point] pt ll', parseLngLat),
    readPattern(/\/(?:org|geo|house)\/([^/?#]+)/, parseNameSlug),
    readParameter('text', parsePlaceQuery),
  ],
};

/**
 * Map apps. A link that matches `pattern` (default: any) is a place if its `readers` find a
 * position, name or address, or if it matches `idPattern`, the forms that carry only an id.
 */
export const MAP_SITES = [
  {
    name: 'Google Maps',
    domains: 'google.*',
    pattern: /^\/maps(?:$|[/?])/,
    idPattern: /^\/maps\/place\/.|[?&](?:cid|ftid|query_place_id)=|place_id(?::|%3A)|!1s0x/i,
    readers: GOOGLE_MAPS_READERS,
  },
  {
    name: 'Google Maps',
    domains: 'maps.google.* ditu.google.*',
    idPattern: /^\/maps\/place\/.|[?&](?:cid|ftid)=|place_id(?::|%3A)/i,
    readers: GOOGLE_MAPS_READERS,
  },
  {
    name: 'Apple Maps',
    domains: 'maps.apple.com maps.apple',
    idPattern: /^\/p\/.|[?&](?:auid|place-id)=/,
    readers: [
      readParameter('coordinate ll', parseLatLng),
      readParameter('name', parseName),
      readParameter('address', parseAddress),
      readAppleQuery,
      readParameter('query daddr destination', parsePlaceQuery),
      readParameter('center sll near', parseLatLng),
    ],
  },
  {
    name: 'OpenStreetMap',
    domains: 'openstreetmap.org osm.org openstreetmap.de',
    idPattern: /^\/(?:browse\/)?(?:node|way|relation)\/\d/,
    readers: [
      readParameterPair('mlat', 'mlon'),
      readGridCode(/^\/go\/([\w~@]{4,12})/, decodeOpenStreetMapCode),
      readPattern(/[?&]route=[^&#]*(?:;|%3B)([^&#]+)/i, parseLatLng),
      readParameter('query to', parsePlaceQuery),
      readParameterPair('lat', 'lon'),
      readPattern(/[#&]map=[\d.]+(?:\/|%2F)([^&]+)/i, parseLatLng),
    ],
  },
  {
    name: 'Waze',
    domains: 'waze.com',
    idPattern: /[?&](?:venue_id=|preview_venue_id=|place=|to=place\.)|\/directions\/./,
    readers: [
      readParameter('ll latlng', parseLatLng),
      readPattern(/[?&]to=ll\.([^&#]+)/, parseLatLng),
      readGridCode(/(?:^\/ul\/h|[?&]h=)([\db-hjkmnp-z]{5,12})/, decodeGeohash),
      readParameterPair('lat', 'lon'),
      readParameter('q', parsePlaceQuery),
      readPattern(/\/directions\/(?:[^/?#]+\/)*([^/?#]+)/, parseNameSlug),
    ],
  },
  {
    name: 'Bing Maps',
    domains: 'bing.com',
    pattern: /^\/maps\b/,
    idPattern: /[?&](?:osid|ypid|ss)=/,
    readers: [
      readPattern(/(?:[?&]sp=point|(?:~|%7E)pos)\.([^&#]+)/i, parseLatLng),
      readPattern(/(?:[?&]sp=point|(?:~|%7E)pos)\.[-\d.]+_[-\d.]+_([^_&#~]+)/i, parseName),
      readParameter('q where1', parsePlaceQuery),
      readParameter('ppois cp', parseLatLng),
    ],
  },
  {
    name: 'HERE WeGo',
    domains: 'here.com',
    idPattern: /^\/p\/./,
    readers: [
      readPattern(/^\/l\/([^/?#]+)/, parseLatLng),
      readPattern(/^\/l\/[-\d.]+,[-\d.]+,([^/?#]+)/, parsePlaceQuery),
      readParameter('msg', parseName),
      readParameter('map', parseLatLng),
    ],
  },
  { ...YANDEX_MAPS, domains: 'yandex.*', pattern: /^\/(?:maps|harita|navi)\b/ },
  { ...YANDEX_MAPS, domains: 'maps.yandex.*' },
  {
    name: '2GIS',
    domains: '2gis.*',
    idPattern: /\/(?:firm|geo)\/\d/,
    readers: [
      readPattern(/\/(?:firm|geo)\/(?:\d+\/)?([^/?#]+)/, parseLngLat),
      readParameter('m', parseLngLat),
    ],
  },
  {
    name: 'Mapy.com',
    domains: 'mapy.cz mapy.com',
    idPattern: /^\/s\/.|[?&]id=/,
    readers: [
      readPattern(/[?&]source=coor&id=([^&#]+)/, parseLngLat),
      readParameter('center end', parseLngLat),
      readParameter('q query', parsePlaceQuery),
      readParameterPair('y', 'x'),
    ],
  },
  {
    name: 'OsmAnd',
    domains: 'osmand.net',
    pattern: /^\/(?:map|go)\b/,
    readers: [
      readParameter('pin finish end', parseLatLng),
      readParameterPair('lat', 'lon'),
      readParameter('name', parseName),
      readPattern(/#[\d.]+\/(.+)/, parseLatLng),
    ],
  },
  {
    name: 'Organic Maps',
    domains: 'omaps.app comaps.at ge0.me',
    readers: [
      readGridCode(/^\/(?![a-z]{10})([\w-]{10})(?:$|[/?#])/, decodeGe0Code),
      readPattern(/^\/[\w-]{10}\/([^/?#]+)/, (name) => parseName(name.replace(/_/g, ' '))),
      readParameter('ll', parseLatLng),
      readParameter('n', parseName),
    ],
  },
  {
    name: 'Magic Earth',
    domains: 'magicearth.com',
    readers: [readParameterPair('lat', 'lon'), readParameter('name q', parsePlaceQuery)],
  },
  {
    name: 'Plus Codes',
    domains: 'plus.codes',
    idPattern: /^\/\w{4,8}(?:\+|%2B)/i,
    readers: [readGridCode(/^\/([^/?#]+)/, decodePlusCode)],
  },
  {
    name: 'Geohash',
    domains: 'geohash.org',
    readers: [readGridCode(/^\/([\db-hjkmnp-z]{5,12})$/, decodeGeohash)],
  },
  {
    name: 'MapQuest',
    domains: 'mapquest.com',
    readers: [
      readPattern(/^\/latlng\/([^/?#]+)/, parseLatLng),
      readPattern(/\/([^/?#]+)-\d{6,}(?:$|[/?#])/, parseNameSlug),
      readParameter('q', parsePlaceQuery),
      readParameter('center', parseLatLng),
    ],
  },
  {
    name: 'Citymapper',
    domains: 'citymapper.com',
    readers: [
      readParameter('endcoord', parseLatLng),
      readParameter('endname', parseName),
      readParameter('endaddress', parseAddress),
    ],
  },
  {
    name: 'Moovit',
    domains: 'moovitapp.com moovit.com',
    readers: [
      readParameter('tll', parseLatLng),
      readParameter('to', parseName),
      readPattern(/\/poi\/([^/?#]+)/, parseName),
    ],
  },
  {
    name: 'DuckDuckGo Maps',
    domains: 'duckduckgo.com',
    pattern: /[?&]iaxm=(?:maps|places)/,
    readers: [readParameter('q', parsePlaceQuery)],
  },
  { name: 'Mapillary', domains: 'mapillary.com', readers: [readParameterPair('lat', 'lng')] },
  {
    name: 'Yahoo!マップ',
    domains: 'map.yahoo.co.jp',
    idPattern: /[?&]gid=|\/place\/\w/,
    readers: [readParameterPair('lat', 'lon')],
  },
  {
    name: 'Naver Map',
    domains: 'map.naver.com',
    idPattern: /\/(?:place|address)\/\d|[?&](?:pinId|id)=\d/,
    readers: [
      readParameterPair('lat', 'lng'),
      readParameter('title name', parseName),
      readPattern(/\/search\/([^/?#]+)/, parsePlaceQuery),
    ],
  },
  {
    name: 'KakaoMap',
    domains: 'map.kakao.com map.daum.net',
    idPattern: /^\/(?:m\/|link\/\w+\/)?\d|[?&](?:itemId|id)=\d/,
    readers: [
      readPattern(/^\/link\/\w+\/(?:[^/,]+,)?(-?[\d.]+,-?[\d.]+)/, parseLatLng),
      readPattern(/^\/link\/(?:map|to|search)\/([^/,?#]+)/, parsePlaceQuery),
      readParameter('q name', parsePlaceQuery),
    ],
  },
  {
    name: 'Amap',
    domains: 'amap.com gaode.com',
    idPattern: /^\/(?:place|detail)\/.|[?&]poiid=/,
    readers: [
      readInDatum('gcj02', readParameter('position to', parseLngLat)),
      readInDatum('gcj02', readParameter('q', parseLatLng)),
      readInDatum('gcj02', readParameterPair('lat', 'lng')),
      readParameter('name', parseName),
    ],
  },
  {
    name: 'Baidu Maps',
    domains: 'map.baidu.com',
    idPattern: /^\/(?:poi\/|@)|[?&/]uid=/,
    readers: [
      readInDatum('bd09ll', readParameter('location', parseLatLng)),
      readParameter('title', parseName),
      readPattern(/^\/(?:poi|search)\/([^/?#@]+)/, parseName),
    ],
  },
];
