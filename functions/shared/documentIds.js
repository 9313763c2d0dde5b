/** Returns the id of a follow, block or conversation: two ids that contain no `_`, joined by one. */
export function joinIds(firstId, secondId) {
  return `${firstId}_${secondId}`;
}
