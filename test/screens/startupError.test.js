import { createPhone } from '../support/phones';
import { renderApp } from '../support/renderApp';

jest.mock('../../src/navigation/RootNavigator', () => ({
  RootNavigator() {
    throw new Error('RootNavigator failed to render.');
  },
}));

test('hides the splash screen when the first screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createPhone();
  const hideSplashScreen = jest.spyOn(phone.device.system, 'hideSplashScreen');

  await renderApp(phone).findByText('Something went wrong.');

  expect(hideSplashScreen).toHaveBeenCalled();
});
