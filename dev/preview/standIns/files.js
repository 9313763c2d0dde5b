import { chooseFiles, readBlobBytes } from './fileInput';

/** Imports come from a file input, and sharing an export downloads it. */
export function createFiles(simulator) {
  const exportUrls = [];

  async function pickFile() {
    const [file] = await chooseFiles();
    if (!file) return null;
    return { fileName: file.name, sizeBytes: file.size, readBytes: () => readBlobBytes(file) };
  }

  function createExportFile(fileName) {
    const chunks = [];
    return {
      appendBytes(bytes) {
        simulator.assertDiskHasSpace();
        chunks.push(bytes.slice());
      },
      async shareFile({ mimeType }) {
        const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
        exportUrls.push(href);
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
      },
    };
  }

  async function deleteExportFiles() {
    for (const url of exportUrls.splice(0)) URL.revokeObjectURL(url);
  }

  return { pickFile, createExportFile, deleteExportFiles };
}
