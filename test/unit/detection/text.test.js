import { foldText, shortenText } from '../../../functions/shared/text';

test.each([
  ['Heat', 'heat'],
  ['Botín', 'botin'],
  ['Smørrebrød', 'smorrebrod'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['Đà Nẵng', 'da nang'],
  ['İstanbul Kadıköy', 'istanbul kadikoy'],
  ['Ταβέρνα', 'ταβερνα'],
  ['東京', '東京'],
])('foldText turns %s into %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

describe('shortenText', () => {
  test('keeps text of exactly maxLength', () => {
    expect(shortenText('Heat', 4)).toBe('Heat');
  });

  test('counts the ellipsis towards maxLength', () => {
    expect(shortenText('Stalker', 5)).toBe('Stal…');
  });

  test('leaves no space before the ellipsis', () => {
    expect(shortenText('Lady Bird', 6)).toBe('Lady…');
  });

  test('does not split a surrogate pair', () => {
    expect(shortenText('🍜🍜🍜', 4)).toBe('🍜…');
  });
});
