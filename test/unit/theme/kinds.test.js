import { ITEM_KINDS } from '../../../functions/shared/kinds';
import { KIND_GRADIENTS } from '../../../src/theme/colors';
import { getKindGradient } from '../../../src/theme/gradients';
import { KIND_ICONS, KIND_LABELS } from '../../../src/theme/kinds';

test.each([
  ['an icon', KIND_ICONS],
  ['a label', KIND_LABELS],
  ['a gradient', KIND_GRADIENTS],
])('every kind has %s', (_name, valuesByKind) => {
  expect(Object.keys(valuesByKind)).toEqual(ITEM_KINDS);
});

test('the gradient angle is constant for an item id', () => {
  expect(getKindGradient('film', 'item-1').start).toEqual(getKindGradient('book', 'item-1').start);
});

test('the gradient angle varies between item ids', () => {
  expect(getKindGradient('film', 'item-1').start).not.toEqual(
    getKindGradient('film', 'item-2').start,
  );
});
