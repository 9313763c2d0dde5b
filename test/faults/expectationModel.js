/**
 * What the user may expect after a sequence of acknowledged actions, without knowing how sync merges:
 * a value ends as one phone last left it, and a title that a phone replaced never returns.
 */
export function createExpectationModel() {
  const lastValuesByKey = new Map();
  const initialValuesByKey = new Map();
  const uncertainKeys = new Set();

  return {
    savedItemIds: [],
    replacedTitles: new Set(),

    recordInitialValue: (key, value) => initialValuesByKey.set(key, value),

    recordChange(key, phone, value) {
      lastValuesByKey.set(key, new Map(lastValuesByKey.get(key)).set(phone, value));
    },

    /** For an action that failed between two storage writes, and so may or may not have applied. */
    recordUncertainty: (key) => uncertainKeys.add(key),

    isExpectedValue(key, value) {
      if (uncertainKeys.has(key)) return true;
      const lastValues = lastValuesByKey.get(key)?.values() ?? [initialValuesByKey.get(key)];
      return [...lastValues].includes(value);
    },
  };
}
