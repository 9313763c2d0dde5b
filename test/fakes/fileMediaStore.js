/** A MediaStore that keeps its files in the document directory and returns `file://` URLs. */
export function createFileMediaStore(photos) {
  function getPath(fileUrl) {
    return fileUrl.replace(photos.documentDirectory, '');
  }

  return {
    async put(localUri) {
      const bytes = await photos.readBytes(getPath(localUri));
      return photos.getUri(await photos.storeBytes(bytes));
    },
    get: (url) => photos.readBytes(getPath(url)),
    async remove(url) {
      await photos.deletePhoto(getPath(url));
    },
  };
}
