import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';

const styleSheetCaches = { dark: new WeakMap(), light: new WeakMap() };

function getStyleSheet(createStyles, theme) {
  const cache = styleSheetCaches[theme.name];
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(theme)));
  return cache.get(createStyles);
}

/** `createStyles(theme)` is a module-level function. It runs once per theme, not per instance. */
export function useStyles(createStyles) {
  return getStyleSheet(createStyles, useTheme());
}
