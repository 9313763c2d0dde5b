import { openBrowserAsync } from 'expo-web-browser';
import { PermissionsAndroid, Platform } from 'react-native';

/**
 * On Android, react-native-webview gives any page the camera without a prompt once the app holds that
 * permission, and has no option to refuse. A page in a Custom Tab has none of the app's permissions.
 */
async function isRequired() {
  return (
    Platform.OS === 'android' && PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.CAMERA)
  );
}

export const browserTab = { isRequired, openUrl: openBrowserAsync };
