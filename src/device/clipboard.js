import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';

async function readText() {
  const text = await Clipboard.getStringAsync();
  if (text || Platform.OS !== 'ios') return text;
  // "Copy Link" in some iOS apps writes a URL without a text representation.
  return (await Clipboard.getUrlAsync()) ?? '';
}

async function writeText(text) {
  await Clipboard.setStringAsync(text);
}

export const clipboard = { readText, writeText };
