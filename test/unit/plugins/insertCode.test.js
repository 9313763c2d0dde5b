import { insertCode } from '../../../plugins/insertCode';

const INSERTION = { anchor: 'second(', code: 'inserted()', fileName: 'Main.kt' };

test('inserts the code above the anchor line', () => {
  expect(insertCode({ ...INSERTION, source: 'first()\nsecond()' })).toBe(
    'first()\ninserted()\nsecond()',
  );
});

test('changes nothing on a second prebuild', () => {
  const source = insertCode({ ...INSERTION, source: 'second()' });

  expect(insertCode({ ...INSERTION, source })).toBe(source);
});

test('throws when the anchor is missing', () => {
  expect(() => insertCode({ ...INSERTION, source: 'first()' })).toThrow(
    'Anchor "second(" not found in Main.kt.',
  );
});
