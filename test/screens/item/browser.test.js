import { fireEvent } from '@testing-library/react-native';

import { FILM, openItemDetail } from '../../support/library';
import { expectTextToDisappear, mockAndroidBackButton } from '../../support/screenHelpers';

const NEXT_PAGE = { url: 'https://www.example.org/review', canGoBack: true };

afterEach(() => jest.restoreAllMocks());

async function openBrowser() {
  const { app, phone } = await openItemDetail(FILM);
  await app.pressButton('Open link');
  return { app, phone, webPage: await app.findByLabelText(`Web page ${FILM.url}`) };
}

describe('Browser', () => {
  test('shows the progress of the load', async () => {
    const { app, webPage } = await openBrowser();

    fireEvent(webPage, 'progress', 0.4);

    expect(app.getByLabelText('Loading page')).toHaveAccessibilityValue({ now: 40 });
  });

  test('hides the progress once the page has loaded', async () => {
    const { app, webPage } = await openBrowser();

    fireEvent(webPage, 'progress', 1);

    expect(app.queryByLabelText('Loading page')).toBeNull();
  });

  test('shows the host of the current page', async () => {
    const { app, webPage } = await openBrowser();

    fireEvent(webPage, 'stateChange', NEXT_PAGE);

    expect(app.getByRole('heading', { name: 'example.org' })).toBeOnTheScreen();
  });

  test('marks an http page as not secure', async () => {
    const { app, webPage } = await openBrowser();

    fireEvent(webPage, 'stateChange', { ...NEXT_PAGE, url: 'http://example.org/' });

    expect(app.getByText('Not secure')).toBeOnTheScreen();
  });

  test('opens the current page outside the app', async () => {
    const { app, phone, webPage } = await openBrowser();
    fireEvent(webPage, 'stateChange', NEXT_PAGE);

    await app.pressButton('Open in browser');

    expect(phone.device.system.openedUrls).toEqual([NEXT_PAGE.url]);
  });

  test('returns to the previous page', async () => {
    const { app, webPage } = await openBrowser();
    fireEvent(webPage, 'stateChange', NEXT_PAGE);

    await app.pressButton('Previous page');

    expect(app.getByRole('heading', { name: 'letterboxd.com' })).toBeOnTheScreen();
  });

  test('returns to the previous page on Android back', async () => {
    const pressBack = mockAndroidBackButton();
    const { app, webPage } = await openBrowser();
    fireEvent(webPage, 'stateChange', NEXT_PAGE);

    await pressBack();

    expect(app.getByRole('heading', { name: 'letterboxd.com' })).toBeOnTheScreen();
  });

  test('explains a failure in airplane mode', async () => {
    const { app, webPage } = await openBrowser();

    fireEvent(webPage, 'error');

    expect(app.getByText('You’re offline.')).toBeOnTheScreen();
  });

  test('loads the page that failed on Try again', async () => {
    const { app, phone, webPage } = await openBrowser();
    phone.device.network.setConnected(true);
    fireEvent(webPage, 'stateChange', NEXT_PAGE);
    fireEvent(webPage, 'error');
    await app.findByText('That page didn’t load.');

    await app.pressButton('Try again');

    await expectTextToDisappear(app, 'That page didn’t load.');
    expect(app.getByLabelText(`Web page ${NEXT_PAGE.url}`)).toBeOnTheScreen();
  });
});
