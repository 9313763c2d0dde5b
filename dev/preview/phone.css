/* A phone draws no focus outlines, scrollbars or tap highlights. */
body:not(:has(.workbench)) * {
  outline: none;
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* env(safe-area-inset-*) is 0 on a desktop, and SafeAreaProvider prefers it to initialMetrics. */
[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* Focusing a field in a sheet that is still sliding in must not scroll its ancestors. */
div:has([role='dialog']) {
  overflow: clip !important;
}

/* A covered screen keeps its layout on a phone. Without one, a list measures 0 and mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
