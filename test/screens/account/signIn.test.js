import { readLoginCode } from '../../../dev/backend/inbox';
import { saveItems } from '../../../src/store/items';
import { createPhone, createSignedInPhone } from '../../support/phones';
import { renderApp } from '../../support/renderApp';
import {
  createUniqueEmail,
  enterMailedCode,
  signInThroughScreens,
  submitEmail,
} from '../../support/signIn';

async function openCodeScreen() {
  const phone = createPhone();
  const app = renderApp(phone);
  const email = createUniqueEmail();
  await submitEmail(app, email);
  await app.findByLabelText('Login code');
  return { phone, app, email, code: readLoginCode(email) };
}

describe('email form', () => {
  test('refuses an invalid address before any call', async () => {
    const phone = createPhone();
    phone.link.interceptRequest = jest.fn();
    const app = renderApp(phone);

    await submitEmail(app, 'ana@example');

    expect(await app.findByText('That doesn’t look like an email address.')).toBeOnTheScreen();
    expect(phone.link.interceptRequest).not.toHaveBeenCalled();
  });

  test('keeps the address and asks for a retry when the server is unreachable', async () => {
    const phone = createPhone();
    phone.link.isServerReachable = false;
    const app = renderApp(phone);

    await submitEmail(app, 'ana@example.com');

    expect(await app.findByText(/Check your connection and try again/)).toBeOnTheScreen();
    expect(app.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
  });

  test('keeps the address and asks for a retry when SMTP is down', async () => {
    const email = createUniqueEmail('smtp-down.example');
    const app = renderApp(createPhone());

    await submitEmail(app, email);

    expect(await app.findByText(/couldn’t send the email/)).toBeOnTheScreen();
    expect(app.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('returns to the code already sent when the address is submitted again', async () => {
    const { app, email } = await openCodeScreen();
    await app.pressButton('Back');

    await signInThroughScreens(app, email);

    expect(await app.findByText('Pick your handle.')).toBeOnTheScreen();
  });
});

describe('code form', () => {
  test('says how many tries are left after a wrong code', async () => {
    const { app, code } = await openCodeScreen();

    await app.enterText('Login code', code === '000000' ? '111111' : '000000');

    expect(await app.findByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
  });

  test('accepts a code pasted with other text', async () => {
    const { app, code } = await openCodeScreen();

    await app.enterText('Login code', `Code: ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(await app.findByText('Pick your handle.')).toBeOnTheScreen();
  });

  test('counts down before offering a new code', async () => {
    const { app } = await openCodeScreen();

    expect(app.getByText(/^Send a new code in 0:\d\d$/)).toBeOnTheScreen();
  });

  test('retries the same code after a lost connection', async () => {
    const { phone, app, code } = await openCodeScreen();
    phone.link.isServerReachable = false;
    await app.enterText('Login code', code);
    await app.findByText(/Check your connection/);
    phone.link.isServerReachable = true;

    await app.pressButton('Try again');

    expect(await app.findByText('Pick your handle.')).toBeOnTheScreen();
  });
});

describe('a returning user', () => {
  test('goes straight to Library on a new phone', async () => {
    const { user } = await createSignedInPhone();
    const app = renderApp(createPhone());

    await signInThroughScreens(app, user.email);

    expect(await app.findByRole('tab', { name: 'Library' })).toBeSelected();
  });

  test('signs in again when only the session record survived a reinstall', async () => {
    const { user } = await createSignedInPhone();
    const phone = createPhone();
    await phone.device.sessionStorage.writeSession({ userId: user.userId, email: user.email });
    const app = renderApp(phone);

    await signInThroughScreens(app, user.email);

    expect(await app.findByRole('tab', { name: 'Library' })).toBeSelected();
  });

  test('syncs the kept queue after renewing an expired session', async () => {
    const phone = await createSignedInPhone();
    await phone.expireSession();
    await saveItems(phone.account, [{ kind: 'film', title: 'Heat' }]);
    const app = renderApp(phone);
    await app.pressTab('Profile');
    await app.pressButton('Sync status: Paused · Pending 1');

    await app.pressButton('Sign in again');
    await enterMailedCode(app, phone.user.email);

    expect(await app.findByText('Nothing is waiting to sync.')).toBeOnTheScreen();
  });
});
