// Both platforms run against one emulator, so each test adds a suffix to the handle "ana_r".
import { createPhone, createSignedInPhone, createUniqueName } from '../support/phones';
import { renderApp } from '../support/renderApp';
import { signInThroughScreens, submitHandle } from '../support/signIn';

describe('check 1: a new user signs in and sets a handle', () => {
  test('Library shows the empty-state text', async () => {
    const app = renderApp(createPhone());

    await signInThroughScreens(app);
    await submitHandle(app, createUniqueName('ana_r'));

    expect(
      await app.findByText('Nothing saved yet — tap + to save your first thing.'),
    ).toBeOnTheScreen();
  });
});

describe('check 10: a handle is unique regardless of case', () => {
  test('"Ana_R" is refused while another user has "ana_r"', async () => {
    const handle = createUniqueName('ana_r');
    await createSignedInPhone({ handle });
    const app = renderApp(createPhone());
    await signInThroughScreens(app);

    await submitHandle(app, handle.replace('ana_r', 'Ana_R'));

    expect(await app.findByText(`@${handle} is taken. Try another.`)).toBeOnTheScreen();
  });
});
