export function getBaseName(path) {
  return path.split(/[/\\]/).pop();
}

/** Returns `path` without its directories, its extension and a download counter such as " (1)". */
export function getFileStem(path) {
  return getBaseName(path).replace(/( ?\(\d{1,2}\))?\.\w+$/, '');
}

export function hasTextExtension(path) {
  return /\.(csv|tsv|txt|json|geojson|html?)$/i.test(path);
}
