export async function openProfileRow({ tapControl }, rowName) {
  await tapControl('Profile');
  await tapControl(rowName);
}
