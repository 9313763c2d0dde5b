/** Opens the browser's file chooser, and resolves with the chosen files ([] when cancelled). */
export function chooseFiles(inputAttributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, inputAttributes);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}
