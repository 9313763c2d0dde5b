// Places by title. The restaurants are invented. `artwork` is "composition/palette".

function definePlace([lat, lng], address, artwork) {
  const url = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}`;
  return { kind: 'place', url, lat, lng, address, artwork };
}

function defineRestaurant(coordinates, address, artwork) {
  return { ...definePlace(coordinates, address, artwork), kind: 'restaurant' };
}

export const PLACES = {
  'Tasca do Largo': defineRestaurant([38.712, -9.141], 'Largo do Carmo 4, Lisbon', 'table/ember'),
  'Café da Esquina': defineRestaurant([38.7083, -9.148], 'Rua da Boavista, Lisbon', 'coffee/olive'),
  'Forno da Sé': defineRestaurant([38.7099, -9.1338], 'Largo da Sé, Lisbon', 'storefront/peach'),
  'Taberna do Arco': defineRestaurant([38.7094, -9.1333], 'Rua das Canastras, Lisbon'),
  'Cantina do Cais': defineRestaurant([38.7062, -9.1442], 'Cais do Sodré, Lisbon', 'table/cobalt'),
  'Pastelaria Aurora': defineRestaurant([38.7152, -9.1515], 'Rua Nova, Lisbon', 'coffee/rose'),
  'Casa Amélia': defineRestaurant([41.1431, -8.6135], 'Rua das Flores, Porto', 'storefront/cobalt'),
  'Kissa Komorebi': defineRestaurant([35.6702, 139.7665], 'Ginza, Tokyo', 'coffee/lagoon'),

  'Jardim do Torel': definePlace(
    [38.7187, -9.1413],
    'Rua Júlio de Andrade, Lisbon',
    'leaves/olive',
  ),
  'Convento do Carmo': definePlace([38.7122, -9.1401], 'Largo do Carmo, Lisbon', 'arches/cobalt'),
  'Elevador da Bica': definePlace([38.7107, -9.1461], 'Largo do Calhariz, Lisbon', 'tram/peach'),
  'São Pedro de Alcântara': definePlace(
    [38.7153, -9.1442],
    'Bairro Alto, Lisbon',
    'rooftops/peach',
  ),
  'Cloister of the Sé': definePlace([38.7098, -9.1326], 'Largo da Sé, Lisbon', 'arches/ember'),
  'Praia da Ursa': definePlace([38.7905, -9.4925], 'Colares, Sintra', 'sea/ember'),
  'Giardino degli Aranci': definePlace([41.885, 12.4803], 'Aventine Hill, Rome', 'hills/olive'),
  Rosendal: definePlace([59.327, 18.1146], 'Djurgården, Stockholm', 'leaves/rose'),

  'The bookshop with the cat': { kind: 'place', address: 'Somewhere in Graça, Lisbon' },
};
