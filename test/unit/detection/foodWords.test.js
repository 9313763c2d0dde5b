import { hasFoodWord } from '../../../functions/shared/detection/foodWords';

test.each([
  'Café Einstein',
  'CAFE EINSTEIN',
  "L'Osteria",
  'Joe’s Pizza',
  'Bäckerei Siebert',
  'Phở Thìn',
  'Pho Saigon',
  'Museum Tavern',
  'Karaköy Lokantası',
  'Poppies Fish & Chips',
  'Ресторан «Пушкинъ»',
  'Ταβέρνα Πλάτανος',
  'مطعم الطازج',
  '一蘭ラーメン渋谷店',
  '海底捞火锅',
  '진미식당',
])('finds a food word in %s', (name) => {
  expect(hasFoodWord(name)).toBe(true);
});

test.each([
  'Barbican Centre',
  'Barcelona',
  'Public Library',
  'New Delhi',
  'Phoenix Park',
  'Wat Pho',
  'Phố cổ Hội An',
  'Bar Harbor',
  'Cup Noodles Museum',
  '東京タワー',
  '경복궁',
  '',
])('finds no food word in %j', (name) => {
  expect(hasFoodWord(name)).toBe(false);
});
