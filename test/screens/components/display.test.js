import { screen } from '@testing-library/react-native';

import { CollectionCover } from '../../../src/components/collections/CollectionCover';
import { TabList } from '../../../src/components/controls/TabList';
import { Avatar } from '../../../src/components/graphics/Avatar';
import { KindPicker } from '../../../src/components/items/KindPicker';
import { MediaRow } from '../../../src/components/lists/MediaRow';
import { SwitchRow } from '../../../src/components/lists/SwitchRow';
import { ErrorState } from '../../../src/components/status/ErrorState';
import { SkeletonRows } from '../../../src/components/status/SkeletonRows';
import { AppText } from '../../../src/components/text/AppText';
import { Handle } from '../../../src/components/text/Handle';
import { pressButton, renderComponent } from '../../support/renderComponent';

const FIVE_ITEMS = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id, kind: 'film' }));

test('a cover counts the items that have no cell', async () => {
  await renderComponent(<CollectionCover items={FIVE_ITEMS} totalCount={12} />);

  expect(screen.getByText('+8')).toBeOnTheScreen();
});

test('a cover of five items has no count', async () => {
  await renderComponent(<CollectionCover items={FIVE_ITEMS} totalCount={5} />);

  expect(screen.queryByText(/^\+/)).toBeNull();
});

test('a handle inside a label is not uppercased', async () => {
  await renderComponent(
    <AppText variant="label">
      Book · <Handle handle="noor" />
    </AppText>,
  );

  expect(screen.getByText('@noor')).toHaveStyle({ textTransform: 'none' });
});

test('a tab list has the tab bar trait on iOS', async () => {
  await renderComponent(<TabList aria-label="Views" />);

  expect(screen.getByLabelText('Views')).toHaveProp('accessibilityRole', 'tabbar');
});

test('a row gives its secondary lines to screen readers', async () => {
  const meta = (
    <>
      Found by <Handle handle="noor" />
    </>
  );

  await renderComponent(
    <MediaRow title="Tasca" meta={meta} comment="Go early" onPress={jest.fn()} />,
  );

  expect(screen.getByHintText('Found by noor. Go early')).toHaveAccessibleName('Tasca');
});

test('an avatar shows a leading emoji whole', async () => {
  await renderComponent(<Avatar id="user-1" name="🌿 Noor" />);

  expect(screen.getByText('🌿', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the kind picker checks the current kind', async () => {
  await renderComponent(<KindPicker value="book" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Book');
});

test('a switch row exposes its value', async () => {
  await renderComponent(<SwitchRow title="Keep private" value onValueChange={jest.fn()} />);

  expect(screen.getByRole('switch', { name: 'Keep private' })).toBeChecked();
});

test('skeleton rows are one busy element', async () => {
  await renderComponent(<SkeletonRows />);

  expect(screen.getByLabelText('Loading')).toBeBusy();
});

test('an error state retries without passing the press event', async () => {
  const handleRetry = jest.fn();
  await renderComponent(<ErrorState message="You’re offline." onRetry={handleRetry} />);

  await pressButton('Try again');

  expect(handleRetry).toHaveBeenCalledWith();
});
