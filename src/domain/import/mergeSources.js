import { buildItem, REPLACEMENT_CHARACTER } from './buildItem';
import { findDateOrder } from './dates';
import { RowError } from './errors';
import { splitCollection } from './splitCollection';
import { cleanText } from '../../../functions/shared/detection/titleNoise';
import {
  COMMENT_MAX_LENGTH,
  DESCRIPTION_MAX_LENGTH,
  TITLE_MAX_LENGTH,
} from '../../../functions/shared/limits';
import { collapseWhitespace, shortenText } from '../../../functions/shared/text';
import { getDuplicateKey } from '../duplicates';
import { forEachInSteps, mapInSteps, scaleProgress } from '../steps';

const SHORTENED_COMMENTS_NOTICE = `Reviews and notes over ${COMMENT_MAX_LENGTH} characters are shortened.`;

/** A column's own dates settle its order of day and month; failing that, the file's other dates. */
function findDateOrders(entries, chosenOrder) {
  const [createdOrder, doneOrder, otherOrder] = ['createdDate', 'doneDate', 'otherDate'].map(
    (field) => findDateOrder(entries.map((entry) => entry[field]).filter(Boolean)),
  );
  const fileOrder = createdOrder ?? doneOrder ?? otherOrder ?? chosenOrder;
  return { createdDate: fileOrder, doneDate: doneOrder ?? fileOrder };
}

function getEarlierTime(firstMs, secondMs) {
  return firstMs === null || secondMs === null
    ? (firstMs ?? secondMs)
    : Math.min(firstMs, secondMs);
}

/** Returns the draft of the item that `entry` is about. Several entries can share one. */
function findOrCreateDraft({ draftsByKey, draftsByMatchKey }, { entry, source, item }) {
  const key = getDuplicateKey(item) ?? `row:${draftsByKey.size}`;
  const matchKey = entry.matchKey && cleanText(entry.matchKey);
  const knownDraft =
    (source.isSupplement && draftsByMatchKey.get(matchKey)) || draftsByKey.get(key);
  if (knownDraft) return knownDraft;

  const draft = { id: String(draftsByKey.size), item, comments: [], source, entry };
  draftsByKey.set(key, draft);
  if (matchKey) draftsByMatchKey.set(matchKey, draft);
  return draft;
}

function mergeIntoDraft(draft, { entry, item }) {
  draft.item.createdAt = getEarlierTime(draft.item.createdAt, item.createdAt);
  draft.item.doneAt = getEarlierTime(draft.item.doneAt, item.doneAt);
  draft.item.isDone ||= item.isDone;
  for (const text of entry.comments ?? []) {
    const comment = text.trim();
    if (comment && !draft.comments.includes(comment)) draft.comments.push(comment);
  }
}

/** Returns whether the item is new to any of the entry's lists. */
function addToLists({ listsByTitle }, itemId, { entry, source }) {
  const lists = (entry.listTitles ?? []).map((title) => ({ title }));
  if (source.list) lists.push(source.list);

  let isAdded = false;
  for (const list of lists) {
    const title = collapseWhitespace(list.title);
    if (!title) continue;
    if (!listsByTitle.has(title)) listsByTitle.set(title, { ...list, title, itemIds: new Set() });
    const { itemIds } = listsByTitle.get(title);
    isAdded ||= !itemIds.has(itemId);
    itemIds.add(itemId);
  }
  return isAdded;
}

function addEntry(state, entry, source) {
  const row = { entry, source, item: buildItem(entry, source) };
  const draft = findOrCreateDraft(state, row);
  mergeIntoDraft(draft, row);
  const isAddedToList = addToLists(state, draft.id, row);

  const isRepeat = draft.source === source && draft.entry !== entry && !source.isSupplement;
  if (isRepeat && !isAddedToList) throw new RowError(`It repeats row ${draft.entry.rowNumber}.`);
}

function addOrSkipEntry(state, entry, source) {
  try {
    addEntry(state, entry, source);
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    state.skippedRows.push({
      fileName: source.fileName,
      rowNumber: entry.rowNumber,
      title: shortenText(collapseWhitespace(entry.title || entry.url || ''), TITLE_MAX_LENGTH),
      reason: error.message,
    });
  }
}

function finishItem(state, { id, item, comments }) {
  const comment = comments.join('\n');
  if (comment.length > COMMENT_MAX_LENGTH) state.notices.add(SHORTENED_COMMENTS_NOTICE);
  return { id, ...item, comment: shortenText(comment, COMMENT_MAX_LENGTH) || null };
}

function finishList(state, { title, description = '', itemIds }, index) {
  if (`${title}${description}`.includes(REPLACEMENT_CHARACTER)) {
    state.notices.add(
      `Some letters in the name or description of “${shortenText(title, TITLE_MAX_LENGTH)}” can’t be read.`,
    );
  }
  return splitCollection({
    listId: String(index),
    title,
    description: shortenText(description.trim(), DESCRIPTION_MAX_LENGTH) || null,
    visibility: 'private',
    itemIds: [...itemIds],
  });
}

/** Builds one item for each duplicate key in `sources`, and one collection for each list. */
export function* mergeSources(sources, chosenDateOrder) {
  const state = {
    draftsByKey: new Map(),
    draftsByMatchKey: new Map(),
    listsByTitle: new Map(),
    skippedRows: [],
    notices: new Set(sources.map((source) => source.notice).filter(Boolean)),
  };
  const orderedSources = [
    ...sources.filter((source) => !source.isSupplement),
    ...sources.filter((source) => source.isSupplement),
  ];
  const rows = orderedSources.flatMap(({ entries, ...fields }) => {
    const source = { ...fields, dateOrders: findDateOrders(entries, chosenDateOrder) };
    return entries.map((entry) => ({ entry, source }));
  });
  yield* forEachInSteps(rows, ({ entry, source }) => addOrSkipEntry(state, entry, source));

  const itemSteps = mapInSteps([...state.draftsByKey.values()], (draft) =>
    finishItem(state, draft),
  );
  return {
    items: yield* scaleProgress(itemSteps, 1, 1),
    collections: [...state.listsByTitle.values()].flatMap((list, index) =>
      finishList(state, list, index),
    ),
    skippedRows: state.skippedRows,
    notices: [...state.notices],
    sourceNames: [...new Set(sources.map((source) => source.sourceName))],
    isFindlingExport: false,
  };
}
