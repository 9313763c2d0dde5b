import { renderApp } from './renderApp';
import { buildProfileUrl } from '../../src/domain/deepLinks';

/** Renders the app and opens the profile link of `handle` in it. */
export async function openProfileLink(phone, handle) {
  const app = renderApp(phone);
  await app.findByRole('tab', { name: 'Circle' });
  await phone.device.system.receiveUrl(buildProfileUrl(handle));
  return app;
}
