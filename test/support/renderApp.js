import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../src/App';

/** Returns the queries of one phone's screen, and actions that wait for their element. */
function createScreenDriver(rootElement) {
  const queries = within(rootElement);

  async function pressControl(role, name) {
    fireEvent.press(await queries.findByRole(role, { name, disabled: false }));
  }

  return {
    ...queries,
    pressControl,
    pressButton: (name) => pressControl('button', name),
    pressTab: (name) => pressControl('tab', name),
    enterText: async (label, text) =>
      fireEvent.changeText(await queries.findByLabelText(label), text),
  };
}

/** Renders the phones in one tree, because a second `render` disables events on the first. */
export function renderApps(phones) {
  render(
    <View>
      {phones.map((phone, index) => (
        <View key={index} testID={`phone-${index}`}>
          <App runtime={phone.runtime} />
        </View>
      ))}
    </View>,
  );
  return phones.map((phone, index) => createScreenDriver(screen.getByTestId(`phone-${index}`)));
}

export function renderApp(phone) {
  return renderApps([phone])[0];
}

/** Renders the app and opens the tab `tabName`. */
export async function renderTab(phone, tabName) {
  const app = renderApp(phone);
  await app.pressTab(tabName);
  return app;
}
