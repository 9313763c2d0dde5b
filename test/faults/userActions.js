// Each action runs the app's real store action and, once it is acknowledged, updates the model.
import {
  addToCollection,
  removeFromCollection,
  reorderCollection,
  updateCollection,
} from '../../src/store/collections';
import { deleteItems, saveItems, updateItems } from '../../src/store/items';

async function changeItemField({ phone, model, item }, field, value) {
  await updateItems(phone.account, [item.id], { [field]: value });
  model.recordChange(`${item.id}/${field}`, phone, value);
}

/** A deletion writes two shards, so a failure can leave it half applied. */
async function runDeletion({ model, item }, deleteItem) {
  try {
    await deleteItem();
  } catch (error) {
    model.recordUncertainty(`${item.id}/isDeleted`);
    model.recordUncertainty(`${item.id}/isEntry`);
    throw error;
  }
}

export const ITEM_ACTIONS = {
  async editTitle(step) {
    await changeItemField(step, 'title', step.uniqueText);
    step.model.replacedTitles.add(step.item.title);
  },

  editComment: (step) => changeItemField(step, 'comment', step.uniqueText),

  togglePrivacy: (step) => changeItemField(step, 'isPrivate', !step.item.isPrivate),

  async toggleEntry({ phone, model, item, collection }) {
    const isEntry = collection.itemIds.includes(item.id);
    await (isEntry ? removeFromCollection : addToCollection)(phone.account, collection.id, [
      item.id,
    ]);
    model.recordChange(`${item.id}/isEntry`, phone, !isEntry);
  },

  async deleteItem(step) {
    const { phone, model, item } = step;
    await runDeletion(step, () => deleteItems(phone.account, [item.id]));
    model.recordChange(`${item.id}/isDeleted`, phone, true);
  },

  async deleteAndUndo(step) {
    const { phone, model, item, collection } = step;
    await runDeletion(step, async () => {
      const undoDeletion = await deleteItems(phone.account, [item.id]);
      await undoDeletion();
    });
    if (collection.itemIds.includes(item.id)) model.recordChange(`${item.id}/isEntry`, phone, true);
  },
};

export const OTHER_ACTIONS = {
  async saveItem({ phone, model, argument, uniqueText }) {
    const fields = { title: uniqueText, comment: null, isPrivate: argument % 3 === 0 };
    const [{ id }] = await saveItems(phone.account, [
      { ...fields, kind: argument % 2 ? 'film' : 'place' },
    ]);
    model.savedItemIds.push(id);
    for (const [field, value] of Object.entries({ ...fields, isDeleted: false, isEntry: false })) {
      model.recordInitialValue(`${id}/${field}`, value);
    }
  },

  reverseEntries: ({ phone, collection }) =>
    reorderCollection(phone.account, collection.id, collection.itemIds.toReversed()),

  toggleVisibility({ phone, collection }) {
    const visibility = collection.visibility === 'private' ? 'followers' : 'private';
    return updateCollection(phone.account, collection.id, { visibility });
  },
};
