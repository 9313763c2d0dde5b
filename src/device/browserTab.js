import { openBrowserAsync } from 'expo-web-browser';
import { PermissionsAndroid, Platform } from 'react-native';

/**
 * On Android, react-native-webview gives any page the camera without a prompt once the app holds that
 * permission, and has no option to refuse. A page in a Custom Tab has none of the app's permissions.
 * A release build's WebView also refuses an http:// `url`.
 */
async function isRequired(url) {
  if (Platform.OS !== 'android') return false;
  return /^http:/i.test(url) || PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.CAMERA);
}

export const browserTab = { isRequired, openUrl: openBrowserAsync };
