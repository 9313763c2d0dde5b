import { Sheet } from '../../../src/components/overlays/Sheet';
import { renderComponent } from '../../support/renderComponent';
import { mockAndroidBackButton } from '../../support/screenHelpers';

afterEach(() => jest.restoreAllMocks());

test('Android back closes only the top sheet', async () => {
  const closedTitles = [];
  const pressBack = mockAndroidBackButton();
  await renderComponent(
    <Sheet isOpen title="Lower" onClose={() => closedTitles.push('Lower')}>
      <Sheet isOpen title="Upper" onClose={() => closedTitles.push('Upper')} />
    </Sheet>,
  );

  await pressBack();

  expect(closedTitles).toEqual(['Upper']);
});
