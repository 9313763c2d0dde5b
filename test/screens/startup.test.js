import { createSignedInPhone } from '../support/phones';
import { renderApp } from '../support/renderApp';

describe('startup', () => {
  test('opens signed in, in airplane mode, with an expired session', async () => {
    const phone = await createSignedInPhone();
    await phone.killApp();
    await phone.expireSession();
    phone.device.network.setConnected(false);

    const app = renderApp(phone);

    expect(await app.findByRole('tab', { name: 'Library' })).toBeSelected();
  });

  test('opens on a retry after storage could not be read', async () => {
    const phone = await createSignedInPhone();
    await phone.killApp();
    phone.device.storage.beforeRead = jest.fn().mockImplementationOnce(() => {
      throw new Error('SQLITE_IOERR');
    });
    const app = renderApp(phone);
    await app.findByText('Couldn’t open your library.');

    await app.pressButton('Try again');

    expect(await app.findByRole('tab', { name: 'Library' })).toBeSelected();
  });
});
