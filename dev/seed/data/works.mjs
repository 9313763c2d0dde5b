// Films, books, songs, links and photos by title. `artwork` is "composition/palette".

function defineFilm(slug, creator, artwork) {
  return { kind: 'film', url: `https://letterboxd.com/film/${slug}/`, creator, artwork };
}

function defineBook(query, creator, artwork) {
  return { kind: 'book', url: `https://openlibrary.org/search?q=${query}`, creator, artwork };
}

function defineSong(query, artwork) {
  return { kind: 'song', url: `https://bandcamp.com/search?q=${query}`, artwork };
}

function defineArticle(slug, artwork) {
  return { kind: 'link', url: `https://en.wikipedia.org/wiki/${slug}`, artwork };
}

export const WORKS = {
  'Perfect Days': defineFilm('perfect-days-2023', 'Wim Wenders', 'skyline/lagoon'),
  'La Chimera': defineFilm('la-chimera', 'Alice Rohrwacher', 'hills/ember'),
  'Lisbon Story': defineFilm('lisbon-story', 'Wim Wenders', 'tram/cobalt'),
  Aftersun: defineFilm('aftersun', 'Charlotte Wells', 'sea/cobalt'),
  'In the Mood for Love': defineFilm('in-the-mood-for-love', 'Wong Kar-wai', 'arches/rose'),
  'Fallen Leaves': defineFilm('fallen-leaves-2023', 'Aki Kaurismäki', 'skyline/dusk'),
  'Paris, Texas': defineFilm('paris-texas', 'Wim Wenders', 'mountains/ember'),
  'The Green Ray': defineFilm('the-green-ray', 'Éric Rohmer', 'sea/olive'),
  Columbus: defineFilm('columbus-2017', 'Kogonada'),

  'The Summer Book': defineBook('the+summer+book', 'Tove Jansson', 'sea/lagoon'),
  'The Book of Disquiet': defineBook('the+book+of+disquiet', 'Fernando Pessoa', 'shapes/ember'),
  'A Month in the Country': defineBook('a+month+in+the+country', 'J. L. Carr', 'leaves/olive'),
  'Invisible Cities': defineBook('invisible+cities', 'Italo Calvino', 'rooftops/dusk'),
  'Pereira Maintains': defineBook('pereira+maintains', 'Antonio Tabucchi', 'tiles/lagoon'),
  'Small Things Like These': defineBook('small+things+like+these', 'Claire Keegan', 'waves/cobalt'),
  'The Living Mountain': defineBook('the+living+mountain', 'Nan Shepherd', 'mountains/olive'),

  'Águas de Março': defineSong('aguas+de+marco', 'waves/peach'),
  'Verdes Anos': defineSong('verdes+anos', 'record/olive'),
  'Pink Moon': defineSong('pink+moon', 'hills/rose'),
  Tezeta: defineSong('tezeta', 'record/ember'),
  Sodade: defineSong('sodade', 'shapes/cobalt'),
  'Peace Piece': defineSong('peace+piece', 'record/dusk'),

  'How to read a tide table': defineArticle('Tide_table', 'lighthouse/dusk'),
  'The pavements of Lisbon': defineArticle('Portuguese_pavement', 'waves/lagoon'),
  'Why paths appear where people walk': defineArticle('Desire_path'),
  'Preserving lemons': defineArticle('Preserved_lemon', 'leaves/cobalt'),

  'Tiles on Rua da Rosa': { kind: 'photo', artwork: 'tiles/cobalt' },
  'Last ferry from Cacilhas': { kind: 'photo', artwork: 'sea/peach' },
  'View from the new flat': { kind: 'photo', artwork: 'rooftops/rose' },
  'Above the clouds, Madeira': { kind: 'photo', artwork: 'mountains/dusk' },
};
