/** The picker returns `pickedFile`, a `{ fileName, bytes }`. Exports collect in `sharedFiles`. */
export function createFakeFiles() {
  const files = {
    pickedFile: null,
    sharedFiles: [],

    async pickFile() {
      if (!files.pickedFile) return null;
      const { fileName, bytes } = files.pickedFile;
      return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    createExportFile(fileName) {
      const chunks = [];
      return {
        appendBytes: (bytes) => chunks.push(Buffer.from(bytes)),
        shareFile: async ({ mimeType }) =>
          files.sharedFiles.push({
            fileName,
            mimeType,
            bytes: new Uint8Array(Buffer.concat(chunks)),
          }),
      };
    },
    async deleteExportFiles() {},
  };
  return files;
}
