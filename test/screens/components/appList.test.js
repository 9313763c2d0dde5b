import { screen } from '@testing-library/react-native';

import { Screen } from '../../../src/components/layout/Screen';
import { AppList } from '../../../src/components/lists/AppList';
import { AppText } from '../../../src/components/text/AppText';
import { renderComponent } from '../../support/renderComponent';

function getHostParent({ parent }) {
  return typeof parent.type === 'string' ? parent : getHostParent(parent);
}

// Jest has no layout, so this checks the structure that gives the list an offset of 0.
test('a list does not share its native parent with the content above it', async () => {
  await renderComponent(
    <Screen>
      <AppText>Header</AppText>
      <AppList aria-label="Rows" data={[]} renderItem={() => null} />
    </Screen>,
  );

  const listRoot = getHostParent(screen.getByLabelText('Rows'));

  expect(getHostParent(listRoot)).not.toContainElement(screen.getByText('Header'));
});
