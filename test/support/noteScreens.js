export async function openComposer(app) {
  await app.pressTab('Circle');
  await app.pressButton('Write a note');
}

export async function openConversationList(app) {
  await app.pressTab('Circle');
  await app.pressButton(/^Conversations/);
}

export async function openThread(app, displayName) {
  await openConversationList(app);
  await app.pressButton(new RegExp(`^${displayName}(, unread)?$`));
  await app.findByText('Only you two');
}

export async function submitMessage(app, body) {
  await app.enterText('Message', body);
  await app.pressButton('Send');
  await app.findByRole('button', { name: `You: ${body}` });
}
