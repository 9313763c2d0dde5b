import { CONVERSATIONS_URL } from '../../src/domain/deepLinks';
import { createSignedInPhone } from '../support/phones';
import { openQuickSave } from '../support/quickSave';
import { renderApp } from '../support/renderApp';

const LINKED_HEADING = { name: 'Your conversations.' };

describe('a deep link', () => {
  test('opens its screen when it launches the app', async () => {
    const phone = await createSignedInPhone();
    await phone.killApp();
    phone.device.system.getInitialUrl = async () => CONVERSATIONS_URL;

    const app = renderApp(phone);

    expect(await app.findByRole('heading', LINKED_HEADING)).toBeOnTheScreen();
  });

  test.each([
    ['sheet', 'Appearance'],
    ['dialog', 'Sign out'],
  ])('closes a %s that would cover its screen', async (_, buttonName) => {
    const phone = await createSignedInPhone();
    const app = renderApp(phone);
    await app.pressTab('Profile');
    await app.pressButton(buttonName);

    await phone.device.system.receiveUrl(CONVERSATIONS_URL);

    expect(await app.findByRole('heading', LINKED_HEADING)).toBeOnTheScreen();
  });

  test('leaves a sheet with typed text open', async () => {
    const { phone, app } = await openQuickSave();
    await app.enterText('Title', 'Heat');

    await phone.device.system.receiveUrl(CONVERSATIONS_URL);
    await app.findByText(LINKED_HEADING.name, { includeHiddenElements: true });

    expect(app.getByLabelText('Title')).toHaveDisplayValue('Heat');
  });
});
