import { parseSharedText } from '../../../functions/shared/parseSharedText';

describe('the position', () => {
  // Each input points at 52.5163, 13.3777. Its other numbers are viewports and route origins.
  test.each([
    'https://www.google.com/maps/place/Tor/@52.4,13.2,17z/data=!3d52.1!4d13.1!8m2!3d52.5163!4d13.3777',
    'https://www.google.com/maps/place/52.5163,13.3777/@52.4,13.2,17z',
    "https://www.google.com/maps/place/52%C2%B030'58.7%22N+13%C2%B022'39.7%22E",
    'https://www.google.com/maps/@52.5163,13.3777,3a,75y,90t',
    'https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=52.5163%2C13.3777',
    'https://www.google.com/maps/search/?api=1&query=52.5163%2C13.3777',
    'https://www.google.com/maps/dir/52.1,13.1/52.5163,13.3777/@52.3,13.2,12z',
    'https://www.google.com/maps/dir/Zoo/Tor/@52.3,13.2,12z/data=!1d13.1!2d52.1!1d13.3777!2d52.5163',
    'https://www.google.com/maps/embed?pb=!1m18!1d2427.9!2d13.3777!3d52.5163!2m3',
    'https://maps.google.com/maps?saddr=52.1,13.1&daddr=52.5163,13.3777',
    'https://maps.google.com/maps?q=loc:52.5163,13.3777&z=15',
    'https://maps.google.com/?q=Tor@52.5163,13.3777',
    'https://maps.google.com/?q=52.5163, 13.3777',
    'https://yandex.com/maps/?ll=13.2%2C52.3&rtext=52.1%2C13.1~52.5163%2C13.3777',
    'https://duckduckgo.com/?q=52.5163%2C13.3777&iaxm=maps',
    'https://moovitapp.com/berlin-1663/poi/Tor/t/en?fll=52.1_13.1&tll=52.5163_13.3777',
    'https://www.mapillary.com/app/?lat=52.5163&lng=13.3777&z=17',
    'Latitude: 52.5163\nLongitude: 13.3777',
    'https://maps.apple.com/?daddr=52.5163,13.3777',
    'https://maps.apple.com/frame?center=52.5163%2C13.3777',
    'https://www.openstreetmap.org/#map=17/52.5163/13.3777&layers=C',
    'https://www.openstreetmap.org/directions?route=52.1%2C13.1%3B52.5163%2C13.3777',
    'https://ul.waze.com/ul?ll=52.5163%2C13.3777&navigate=yes',
    'https://waze.com/ul/hu33db2m3e',
    'https://www.bing.com/maps?cp=52.1~13.1&sp=point.52.5163_13.3777_Tor',
    'https://share.here.com/l/52.5163,13.3777,Tor',
    'https://yandex.com/maps/?ll=13.1%2C52.1&pt=13.3777,52.5163',
    'https://maps.yandex.ru/?ll=13.3777%2C52.5163',
    'https://2gis.ru/geo/13.3777,52.5163',
    'https://mapy.com/en/zakladni?source=coor&id=13.3777%2C52.5163&x=13.1&y=52.1',
    'https://osmand.net/go?lat=52.5163&lon=13.3777&z=16',
    'https://plus.codes/9F4MG98H+G3',
    'https://map.kakao.com/link/map/Tor,52.5163,13.3777',
    'https://uri.amap.com/marker?position=13.3777,52.5163',
    'https://citymapper.com/directions?endcoord=52.5163%2C13.3777',
    'https://consent.google.com/m?continue=https://www.google.com/maps?q%3D52.5163,13.3777&gl=DE',
    'comgooglemaps://?q=52.5163,13.3777',
    'geo:52.5163,13.3777,34;u=10',
    'geo:52.1,13.1?q=52.5163,13.3777',
    'geo:52.5163, 13.3777',
    'Here (geo:52.5163,13.3777).',
    'Here: geo:52.5163,13.3777.',
    'geo:0,0?q=52.5163,13.3777 see you there',
    'https://maps.google.com/maps?daddr=Zoo+to:52.5163,13.3777',
    'Meet at 52.5163, 13.3777 tonight',
    'lat: 52.5163, lon: 13.3777',
    '9F4MG98H+G3 Berlin',
    'google.navigation:q=52.5163,13.3777',
    '52.5163, 13.3777',
    '(52.5163, 13.3777)',
    '52,5163 13,3777',
    '52.5163° N, 13.3777° E',
    '52° 30′ 58.7″ N, 13° 22′ 39.7″ E',
    'N 52° 30.978 E 013° 22.662',
    '9F4MG98H+G3',
  ])('is read from %s', (text) => {
    expect(parseSharedText(text)).toMatchObject({
      kind: 'place',
      lat: expect.closeTo(52.5163, 3),
      lng: expect.closeTo(13.3777, 3),
    });
  });

  test.each([
    ['https://osm.org/go/0EEQjE--', 51.511, 0.055],
    ['https://omaps.app/B4srhdHVVt/Some_Name', 64.523, 12.123],
    ['22°57′S 43°12′W', -22.95, -43.2],
  ])('of %s is %d, %d', (text, lat, lng) => {
    expect(parseSharedText(text)).toMatchObject({
      lat: expect.closeTo(lat),
      lng: expect.closeTo(lng),
    });
  });

  // Each link points at Tiananmen in its own datum.
  test.each([
    'https://uri.amap.com/marker?position=116.3975,39.9087',
    'https://uri.amap.com/marker?position=116.3913,39.9073&coordinate=wgs84',
    'https://api.map.baidu.com/marker?location=39.9151,116.4039',
    'https://api.map.baidu.com/marker?location=39.9087,116.3975&coord_type=gcj02',
  ])('of %s is converted to WGS 84', (text) => {
    expect(parseSharedText(text)).toMatchObject({
      lat: expect.closeTo(39.9073, 3),
      lng: expect.closeTo(116.3913, 3),
    });
  });

  test.each([
    'geo:0,0?q=Pariser+Platz',
    'geo:91.5,13.3',
    'https://maps.google.com/?q=52.5,181.2',
    'https://www.google.com/maps/dir/Hamburg/Berlin/@53.0,11.7,8z',
    'https://www.openstreetmap.org/?mlat=52.5',
    'https://map.baidu.com/@12958160.97,4825907.72,12z',
    'https://example.org/?ll=52.5163,13.3777',
    'G98H+G3 Berlin',
    '12.50, 13.20',
    '2001, 2010',
    '52°75′N 13°22′E',
  ])('is absent from %s', (text) => {
    expect(parseSharedText(text)).toMatchObject({ lat: null, lng: null });
  });
});

describe('the name and address', () => {
  test.each([
    [
      'https://maps.google.com/?q=Neues+Museum,+Bodestra%C3%9Fe+1,+Berlin',
      'Neues Museum',
      'Bodestraße 1, Berlin',
    ],
    [
      'https://www.google.com/maps/place/10+Downing+St,+London',
      '10 Downing St',
      '10 Downing St, London',
    ],
    ['https://www.google.com/maps/place/M%2B+Museum/@22.3,114.1,17z', 'M+ Museum', null],
    [
      'https://maps.apple.com/?q=Louvre&address=Rue%20de%20Rivoli,%20Paris',
      'Louvre',
      'Rue de Rivoli, Paris',
    ],
    [
      'https://maps.apple.com/?address=Rue%20de%20Rivoli,%20Paris',
      'Rue de Rivoli',
      'Rue de Rivoli, Paris',
    ],
    ['geo:0,0?q=52.5163,13.3777(Brandenburger%20Tor)', 'Brandenburger Tor', null],
    ['geo:52.5163,13.3777 (Tor)', 'Tor', null],
    ['https://maps.apple.com/?q=Books,%20Maps&ll=52.5,13.3', 'Books, Maps', null],
    ['geo:52.5163,13.3777', 'Pin at 52.5163, 13.3777', null],
    ['Picnic spot\n52.5163, 13.3777', 'Picnic spot', null],
    [
      'Prado\nCalle Ruiz 23, Madrid\n+34 913 30 28 00\nhttps://maps.app.goo.gl/abc',
      'Prado',
      'Calle Ruiz 23, Madrid',
    ],
    ['Prado · Calle Ruiz 23, Madrid https://maps.app.goo.gl/abc', 'Prado', 'Calle Ruiz 23, Madrid'],
    [
      '[네이버 지도]\n경복궁\n서울 종로구 사직로 161\nhttps://map.naver.com/p/entry/place/1',
      '경복궁',
      '서울 종로구 사직로 161',
    ],
    ['Meet me here https://www.google.com/maps/place/Prado/@40.41,-3.69,17z', 'Prado', null],
  ])('are read from %j', (text, title, address) => {
    expect(parseSharedText(text)).toMatchObject({ title, address });
  });
});

test.each([
  'https://www.google.com/maps/place/Osteria+Francescana/@44.64,10.92,17z',
  'Café de Flore\nhttps://maps.app.goo.gl/abc',
  'geo:0,0?q=35.66,139.70(Ichiran Ramen)',
])('a food word makes %j a restaurant', (text) => {
  expect(parseSharedText(text).kind).toBe('restaurant');
});

test('a food word in the address does not make a restaurant', () => {
  const result = parseSharedText('https://maps.google.com/?q=Library,+4+Coffee+Road,+Modesto');

  expect(result.kind).toBe('place');
});
