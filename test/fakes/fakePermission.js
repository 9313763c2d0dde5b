/** A system permission. `promptResult` is what the user answers when the app asks for it. */
export function createFakePermission() {
  const permissionState = { status: 'askable', promptResult: 'granted', promptCount: 0 };
  return {
    permissionState,
    getPermission: async () => permissionState.status,
    async requestPermission() {
      if (permissionState.status === 'askable') {
        permissionState.promptCount += 1;
        permissionState.status = permissionState.promptResult;
      }
      return permissionState.status;
    },
  };
}
