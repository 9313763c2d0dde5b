const SCHEME = 'findling://';

export const CIRCLE_URL = `${SCHEME}circle`;
export const CONVERSATIONS_URL = `${SCHEME}conversations`;

export function buildProfileUrl(handle) {
  return `${SCHEME}u/${handle}`;
}

export function buildConversationUrl(conversationId) {
  return `${CONVERSATIONS_URL}/${conversationId}`;
}

/** Returns the `{ name, params }` of the route that `url` opens, or null. */
export function parseDeepLink(url) {
  const [, section, id] = url.match(/^findling:\/\/(\w+)(?:\/([\w-]+))?\/?(?:[?#]|$)/) ?? [];
  if (section === 'circle') return { name: 'Tabs', params: { screen: 'Circle' } };
  if (section === 'u' && id) return { name: 'PersonProfile', params: { handle: id.toLowerCase() } };
  if (section === 'conversations' && id) {
    return { name: 'Conversation', params: { conversationId: id } };
  }
  if (section === 'conversations') return { name: 'Conversations' };
  return null;
}
