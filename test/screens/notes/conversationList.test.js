import { createFollowingPhones } from '../../support/circle';
import { createConversationPhones, pushNote } from '../../support/conversations';
import { openConversationList, openThread } from '../../support/noteScreens';
import { renderApp, renderTab } from '../../support/renderApp';

describe('unread dots', () => {
  test('mark the Circle tab, the header button and the row', async () => {
    const app = renderApp((await createConversationPhones()).noor);
    await app.findByRole('tab', { name: 'Circle', value: { text: 'Unread' } });

    await app.pressTab('Circle');
    await app.pressButton('Conversations, unread');

    expect(await app.findByRole('button', { name: 'Ana, unread' })).toBeOnTheScreen();
  });

  test('leave once the thread has been opened', async () => {
    const app = renderApp((await createConversationPhones()).noor);
    await openThread(app, 'Ana');

    await app.pressButton('Back');

    expect(await app.findByLabelText('Ana')).toBeOnTheScreen();
  });

  test('leave with Mark all as read', async () => {
    const app = renderApp((await createConversationPhones()).noor);
    await openConversationList(app);

    await app.pressButton('Mark all as read');

    expect(await app.findByLabelText('Ana')).toBeOnTheScreen();
  });
});

test('a conversation that was opened but left empty is not listed', async () => {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  await pushNote(noor);
  const app = await renderTab(ana, 'Circle');
  await app.pressButton('Reply');
  await app.pressButton('Back');

  await openConversationList(app);

  expect(await app.findByRole('heading', { name: 'No conversations yet.' })).toBeOnTheScreen();
});
