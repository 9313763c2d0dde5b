import { applyLinkMetadata, createItem, editItem } from '../../../src/domain/items';

const PIN = { lat: 38.71, lng: -9.14 };
const NO_PIN = { lat: null, lng: null };

function buildItem(fields) {
  return createItem({ id: 'item', ownerId: 'ana', title: 'Tiles', ...fields });
}

describe('editItem', () => {
  test('removes the pin of a place that becomes a photo', () => {
    const place = buildItem({ kind: 'place', ...PIN });

    expect(editItem(place, { kind: 'photo' })).toMatchObject(NO_PIN);
  });

  test('keeps the pin of a place that becomes a restaurant', () => {
    const place = buildItem({ kind: 'place', ...PIN });

    expect(editItem(place, { kind: 'restaurant' })).toMatchObject(PIN);
  });
});

describe('replacing a place’s link', () => {
  function replaceLink(url, fields) {
    const link = { url: 'https://example.org/old', address: 'Rua Garrett 120' };
    return editItem(buildItem({ kind: 'place', ...PIN, ...link, ...fields }), { url });
  }

  test('takes the position of a map link, without the old address', () => {
    expect(replaceLink('https://maps.google.com/?q=48.8606,2.3376')).toMatchObject({
      lat: 48.8606,
      lng: 2.3376,
      address: null,
    });
  });

  test('keeps the pin when the link has no position', () => {
    expect(replaceLink('https://example.org/new')).toMatchObject(PIN);
  });

  test('removes the old page’s image', () => {
    const imageUrl = 'https://example.org/old.jpg';

    expect(replaceLink('https://example.org/new', { imageUrl }).imageUrl).toBeNull();
  });

  test('keeps the user’s photo', () => {
    const imageUrl = 'https://example.org/getMedia?id=a';

    expect(replaceLink('https://example.org/new', { imageUrl }).imageUrl).toBe(imageUrl);
  });
});

describe('applyLinkMetadata', () => {
  test('does not take a pinned place off the map', () => {
    const place = buildItem({ kind: 'place', ...PIN });

    expect(applyLinkMetadata(place, { kind: 'link' }).kind).toBe('place');
  });

  test('adds no pin or address to an item that the user made a link', () => {
    const link = buildItem({ kind: 'link', isKindCustom: true });

    const item = applyLinkMetadata(link, { kind: 'place', address: 'Rua Garrett 120', ...PIN });

    expect(item).toMatchObject({ ...NO_PIN, address: null });
  });
});
