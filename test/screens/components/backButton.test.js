import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Sheet } from '../../../src/components/Sheet';
import { renderComponent } from '../../support/renderComponent';

afterEach(() => jest.restoreAllMocks());

test('Android back closes only the top sheet', async () => {
  const closedTitles = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderComponent(
    <Sheet isOpen title="Lower" onClose={() => closedTitles.push('Lower')}>
      <Sheet isOpen title="Upper" onClose={() => closedTitles.push('Upper')} />
    </Sheet>,
  );

  // Android calls the listeners from last to first, until one returns true.
  await act(async () => addEventListener.mock.calls.findLast(([, listener]) => listener()));

  expect(closedTitles).toEqual(['Upper']);
});
