/** Returns a Map from each `getKey(value)` to its values. Hermes has no `Map.groupBy`. */
export function groupByKey(values, getKey) {
  const valuesByKey = new Map();
  for (const value of values) {
    const key = getKey(value);
    const group = valuesByKey.get(key);
    if (group) group.push(value);
    else valuesByKey.set(key, [value]);
  }
  return valuesByKey;
}
