/** A MediaStore that keeps its files in the document directory and returns `file://` URLs. */
export function createFileMediaStore(photos) {
  function toPath(fileUrl) {
    return fileUrl.replace(photos.documentDirectory, '');
  }

  return {
    async put(localUri) {
      const bytes = await photos.readBytes(toPath(localUri));
      return photos.getUri(await photos.storeBytes(bytes));
    },
    get: (url) => photos.readBytes(toPath(url)),
    async remove(url) {
      await photos.deletePhoto(toPath(url));
    },
  };
}
