/**
 * Returns `source` with `code` inserted above the line that contains `anchor`. It is idempotent,
 * and throws when an upgrade has removed the anchor.
 */
function insertCode({ source, anchor, code, fileName }) {
  if (source.includes(code)) return source;
  const lines = source.split('\n');
  const anchorIndex = lines.findIndex((line) => line.includes(anchor));
  if (anchorIndex === -1) throw new Error(`Anchor "${anchor}" not found in ${fileName}.`);
  return lines.toSpliced(anchorIndex, 0, code).join('\n');
}

module.exports = { insertCode };
