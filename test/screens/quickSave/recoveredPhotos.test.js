import { createSignedInPhone } from '../../support/phones';
import { submitQuickSave } from '../../support/quickSave';
import { renderApp } from '../../support/renderApp';

test('a photo taken while the system ended the app can be saved at the next start', async () => {
  const phone = await createSignedInPhone();
  await phone.killApp();
  phone.device.photos.pendingUris.push('file:///cache/camera.jpg');

  const app = renderApp(phone);

  expect(await submitQuickSave({ phone, app })).toMatchObject([{ kind: 'photo' }]);
});
