import { screen } from '@testing-library/react-native';

import { TopBar } from '../../../src/components/layout/TopBar';
import { Sheet } from '../../../src/components/overlays/Sheet';
import { AppText } from '../../../src/components/text/AppText';
import { renderComponent } from '../../support/renderComponent';

test.each([
  ['body', 2],
  ['section', 1.5],
  ['headline', 1.3],
])('%s text scales up to %d times', async (variant, expectedScale) => {
  await renderComponent(<AppText variant={variant}>Lisbon</AppText>);

  expect(screen.getByText('Lisbon')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

test('text in a top bar scales up to 1.35 times', async () => {
  await renderComponent(<TopBar trailing={<AppText>Lisbon</AppText>} />);

  expect(screen.getByText('Lisbon')).toHaveProp('maxFontSizeMultiplier', 1.35);
});

test('a sheet opened from a top bar does not inherit its limit', async () => {
  const sheet = (
    <Sheet isOpen title="Options" onClose={jest.fn()}>
      <AppText>Lisbon</AppText>
    </Sheet>
  );

  await renderComponent(<TopBar trailing={sheet} />);

  expect(screen.getByText('Lisbon')).toHaveProp('maxFontSizeMultiplier', 2);
});
