import { createSecondPhone, createSignedInPhone } from '../support/phones';
import { renderApp, renderApps } from '../support/renderApp';

const FILM_URL = 'https://letterboxd.com/film/perfect-days-2023/';

async function pasteLink(phone, app) {
  await phone.device.clipboard.writeText(FILM_URL);
  await app.pressButton('Quick save');
  await app.pressButton('Paste');
}

function shareLink(phone) {
  return phone.device.shares.receiveShare({ text: FILM_URL });
}

describe.each([
  ['pasted', pasteLink],
  ['shared', shareLink],
])('check 2: a film link is %s in airplane mode', (_, openQuickSave) => {
  async function saveOffline(phone, app) {
    phone.device.network.setConnected(false);
    await openQuickSave(phone, app);
    await app.findByText('Looks like a film');
    await app.pressButton('Save');
    await app.findByText('Saved to your library');
  }

  test('it appears as a film with "Pending 1"', async () => {
    const phone = await createSignedInPhone();
    const app = renderApp(phone);

    await saveOffline(phone, app);

    expect(await app.findByRole('button', { name: /^Perfect Days/ })).toHaveTextContent(/Film/);
    expect(app.getByText('Offline · Pending 1')).toBeOnTheScreen();
  });

  test('the status changes to "Synced" on reconnect', async () => {
    const phone = await createSignedInPhone();
    const app = renderApp(phone);
    await saveOffline(phone, app);

    phone.device.network.setConnected(true);

    expect(await app.findByText('Synced')).toBeOnTheScreen();
  });

  test('it reaches a second phone on reconnect', async () => {
    const phone = await createSignedInPhone();
    const [app, secondApp] = renderApps([phone, await createSecondPhone(phone.user)]);
    await saveOffline(phone, app);

    phone.device.network.setConnected(true);

    expect(await secondApp.findByText(/^Perfect Days/)).toBeOnTheScreen();
  });
});
