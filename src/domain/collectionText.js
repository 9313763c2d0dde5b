import { formatCount } from './formatCount';
import { formatItemShareText } from './itemText';
import { shortenText } from '../../functions/shared/text';

const QUOTED_TITLE_MAX_LENGTH = 40;
const VISIBILITY_LABELS = { private: 'Private', followers: 'Followers' };

/** Returns `title` in quotes, shortened so that the sentence around it fits a toast or a dialog. */
export function quoteTitle(title) {
  return `“${shortenText(title, QUOTED_TITLE_MAX_LENGTH)}”`;
}

/** Returns "“Heat” is private" or "3 saves are private". */
export function describePrivateItems(privateItems) {
  return privateItems.length === 1
    ? `${quoteTitle(privateItems[0].title)} is private`
    : `${formatCount(privateItems.length, 'save')} are private`;
}

/** Returns "12 saves · Followers". */
export function formatCollectionSummary({ visibility }, itemCount) {
  return `${formatCount(itemCount, 'save')} · ${VISIBILITY_LABELS[visibility]}`;
}

/** Returns "01" for `index` 0. */
export function formatEntryNumber(index) {
  return String(index + 1).padStart(2, '0');
}

/** Returns the title, the description and the numbered `items`, for sharing to another app. */
export function formatCollectionShareText({ title, description }, items) {
  const heading = description ? `${title}\n${description}` : title;
  const entries = items.map((item, index) => `${index + 1}. ${formatItemShareText(item)}`);
  return [heading, ...entries].join('\n\n');
}
