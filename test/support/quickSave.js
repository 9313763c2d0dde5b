import { createSignedInPhone } from './phones';
import { renderApp } from './renderApp';
import { listLiveRows } from '../../src/store/selectors';

export async function openQuickSave() {
  const phone = await createSignedInPhone();
  const app = renderApp(phone);
  await app.pressButton('Quick save');
  return { phone, app };
}

/** Presses `buttonName`, waits for the confirmation, and returns all of the phone's items. */
export async function submitQuickSave({ phone, app }, buttonName = 'Save') {
  await app.pressButton(buttonName);
  await app.findByText(/^Saved to your/);
  return listLiveRows(phone.getTables().items);
}
